import { applyEdit, NO_PROGRESS, timeRefusal } from '@hourwell/domain/time-report';
import { scheduleFeature } from '@hourwell/mobile/src/features/schedule';
import { timeReportFeature } from '@hourwell/mobile/src/features/time-report';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { emptySheet, punched } from '../../packages/domain/src/time-report/timesheet.fixture';
import { press } from './press';
import { renderApp } from './renderApp';

const MONDAY = 'Mon 2 Mar, Ordinary time';

/** A server that holds March's sheet and runs the real rules on it. */
function serverFor(mode) {
  const server = { sheet: emptySheet(mode, { month: '2026-03' }) };
  server.answers = {
    'time-report/get': () => ({
      sheet: server.sheet,
      progress: NO_PROGRESS,
      punch: null,
      balancesFrom: '2026-03-01',
      keepsFlex: true,
    }),
    'time-report/edit': ({ id, edit }) => (server.sheet = applyEdit(server.sheet, edit, id)).report,
    'time-report/submit': () => (server.sheet.report = { ...server.sheet.report, status: 'submitted' }),
  };
  return server;
}

const show = (answers, scene = {}) =>
  renderApp({ features: [timeReportFeature, scheduleFeature], open: ['TimeReport'], answers, ...scene });

async function typeInCell(text, { leave = true } = {}) {
  const cell = await screen.findByLabelText(MONDAY);
  await act(async () => fireEvent.changeText(cell, text));
  if (leave) await act(async () => fireEvent(cell, 'blur'));
}

test('a cell that was still being typed when the app closed is saved at the next start', async () => {
  const server = serverFor('period');
  const first = await show(server.answers);
  await typeInCell('7,5', { leave: false });
  first.unmount();
  await show(server.answers, { services: { storage: first.services.storage } });
  await waitFor(() => expect(server.sheet.report.rows).toMatchObject([{ date: '2026-03-02', minutes: 450 }]));
});

test('a cell that is not hours keeps its text, says why and holds up submitting', async () => {
  await show(serverFor('period').answers);
  await typeInCell('7;5');
  expect(await screen.findByText('“7;5” on 2 Mar is not saved')).toBeOnTheScreen();
  await press('Submit period');
  expect(screen.getByLabelText(MONDAY)).toHaveDisplayValue('7;5');
  expect(screen.queryByText('Submit')).toBeNull();
});

test('an edit that the server refuses stays in sight until it is repaired', async () => {
  const server = serverFor('period');
  const answers = {
    ...server.answers,
    'time-report/edit': () => Promise.reject(timeRefusal('unknown-code')),
  };
  await show(answers);
  await typeInCell('6');
  expect(await screen.findByText('Your change for 2 Mar was not accepted')).toBeOnTheScreen();

  Object.assign(answers, server.answers);
  await press('Edit');
  await press('Save');
  await waitFor(() => expect(server.sheet.report.rows).toMatchObject([{ minutes: 360 }]));
  await waitFor(() => expect(screen.getByLabelText(MONDAY)).toHaveDisplayValue('6:00'));
  expect(screen.queryByText(/was not accepted/)).toBeNull();
});

test('submitting stops when a punch has changed the report since it was reviewed', async () => {
  const server = serverFor('day');
  await show(server.answers, { open: ['TimeReportReview', { date: '2026-03-02' }] });
  expect(await screen.findByText(/takes 176:00 from your flex/)).toBeOnTheScreen();
  server.sheet = punched(server.sheet, '2026-03-02 06:00', '2026-03-02 09:00');
  await press('Submit');
  expect(await screen.findByText('21 scheduled days are not reported')).toBeOnTheScreen();
  expect(await screen.findByText(/has just changed/)).toBeOnTheScreen();
  expect(server.sheet.report.status).toBe('draft');
  await press('Submit');
  expect(await screen.findByText('Time report submitted')).toBeOnTheScreen();
});

test('submitting sends a queued punch first, and does not go ahead without it', async () => {
  const server = serverFor('day');
  const offline = await renderApp();
  await press('Punch in');
  await screen.findByText('1 punch waiting to be sent');
  offline.unmount();

  const scene = {
    open: ['TimeReportReview', { date: '2026-03-02' }],
    services: { storage: offline.services.storage },
  };
  const { calls } = await show(server.answers, scene);
  await press('Submit');
  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  server.answers['punch/sync'] = ({ punches: [punch] }) => ({
    answers: [{ id: punch.id, refusal: null }],
    state: punch,
  });
  await press('Submit');
  await screen.findByText('Time report submitted');
  expect(calls.map(({ path }) => path).filter((path) => /sync|submit/.test(path))).toEqual([
    'punch/sync',
    'time-report/submit',
  ]);
});
