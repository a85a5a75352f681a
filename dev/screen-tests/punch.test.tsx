import { punchRefusal } from '@hourwell/domain/punch';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press } from './press';
import { NOW, renderApp } from './renderApp';

const HOUR = 3600_000;
const accept = ({ punches: [punch] }) => ({ answers: [{ id: punch.id, refusal: null }], state: punch });
const sent = (calls) =>
  calls.filter(({ path }) => path === 'punch/sync').flatMap(({ input }) => input.punches);

test('a punch made offline shows at once, outlasts a restart and is sent with its own time', async () => {
  const first = await renderApp();
  await press('Punch in');
  expect(await screen.findByText('1 punch waiting to be sent')).toBeVisible();
  first.unmount();

  const { calls } = await renderApp({
    services: { storage: first.services.storage, now: () => NOW + HOUR },
    answers: { 'punch/sync': accept },
  });
  expect(await screen.findByText('1:00:00')).toBeVisible();
  expect(sent(calls)).toMatchObject([{ type: 'in', at: NOW }]);
  expect(screen.queryByText(/waiting to be sent/)).toBeNull();
});

test('a double tap makes one punch', async () => {
  await renderApp();
  await press('Punch in');
  await press('Punch out');
  expect(await screen.findByText('1 punch waiting to be sent')).toBeVisible();
});

test('a punch that goes straight through is never shown as waiting', async () => {
  const { calls } = await renderApp({ answers: { 'punch/sync': accept } });
  await press('Punch in');
  await screen.findByText('In');
  expect(screen.queryByText(/waiting to be sent/)).toBeNull();
  await waitFor(() => expect(sent(calls)).toHaveLength(1));
});

test('a punch that the disk cannot take is not shown as made', async () => {
  const { disk } = await renderApp();
  await screen.findByText('Out');
  disk.full = true;
  await press('Punch in');
  expect(await screen.findByText(/could not be saved on the phone/)).toBeOnTheScreen();
  expect(screen.getByText('Out')).toBeVisible();
});

test('a punch refused as already in is repaired by sending the missing punch out before it', async () => {
  let state = { id: 'other-phone', type: 'in', at: NOW - 3 * HOUR };
  const sync = ({ punches: [punch] }) => {
    const refusal = punch.type === state.type ? punchRefusal('already-in').toJSON() : null;
    if (!refusal) state = punch;
    return { answers: [{ id: punch.id, refusal }], state };
  };
  const { calls } = await renderApp({ answers: { 'punch/sync': sync } });
  await press('Punch in');
  await press('Add the punch out');
  fireEvent.changeText(await screen.findByLabelText('Time'), '9.30');
  await press('Save');
  expect(await screen.findByText('It must be before Mon 2 Mar 09:00.')).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Time'), '8');
  await press('Save');
  await waitFor(() => expect(sent(calls)).toHaveLength(3));
  expect(sent(calls).slice(1)).toMatchObject([{ type: 'out', at: NOW - HOUR, stated: true }, sent(calls)[0]]);
  await waitFor(() => expect(screen.queryByText(/was not accepted/)).toBeNull());
});

test('the next person on the phone neither sees nor sends the last one’s punch', async () => {
  const answers = {};
  const { services, calls } = await renderApp({ answers });
  await press('Punch in');
  await screen.findByText('In');

  await act(() => services.accounts.signIn('bo'));
  answers['punch/sync'] = accept;
  expect(await screen.findByText('Out')).toBeVisible();
  await press('Punch in');
  await waitFor(() => expect(sent(calls)).toHaveLength(1));

  await act(() => services.accounts.signIn('anna'));
  await waitFor(() => expect(sent(calls)).toHaveLength(2));
  expect(calls.filter(({ path }) => path === 'punch/sync').map(({ token }) => token)).toEqual([
    'Bearer bo',
    'Bearer anna',
  ]);
});

test.each([
  [true, { lat: 59.3, lng: 18.1 }],
  [false, { lat: null, lng: null }],
])(
  'with positions turned on: %s, a punch shows before the position comes and carries %j',
  async (wanted, carried) => {
    let found;
    const position = jest.fn(() => new Promise((resolve) => (found = resolve)));
    const location = { position, access: async () => ({ permission: 'while-in-use' }) };
    const { calls } = await renderApp({
      settings: { punch: { position: wanted } },
      services: { location },
      answers: { 'punch/sync': accept },
    });
    await press('Punch in');
    expect(await screen.findByText('In')).toBeVisible();
    await act(async () => found?.({ lat: 59.3, lng: 18.1 }));
    await waitFor(() => expect(sent(calls)).toMatchObject([carried]));
    expect(position).toHaveBeenCalledTimes(Number(wanted));
  },
);
