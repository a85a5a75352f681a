import { getSchedule } from '@hourwell/api/schedule';
import { cancelShiftRequest, listOpenShifts, requestShift } from '@hourwell/api/shifts';
import { listTasks } from '@hourwell/api/tasks';
import { findRequest } from '@hourwell/backend/features/shifts/shiftRepository';
import { expect, it } from 'vitest';
import { applyFor } from '../testing/applyFor';
import { createOrganisation } from '../testing/createOrganisation';
import { decide } from '../testing/decide';

const TUE = '2026-09-08';
const EVENING = `,${TUE},18,22,Depot`;
const file = (...lines) => ({
  files: { 'shifts.csv': ['Employee number,Date,Start,End,Location', ...lines].join('\n') },
});

async function offering(...lines) {
  const org = await createOrganisation({ now: '2026-09-01 08:00', ...file(...lines) });
  const offers = async (person) => (await org.as(person).call(listOpenShifts, {})).items;
  const ids = (await offers('anna')).map(({ shift }) => ({ shiftId: shift.id }));
  return {
    org,
    offers,
    ask: (person, index = 0) => org.as(person).call(requestShift, ids[index]),
    cancel: (person) => org.as(person).call(cancelShiftRequest, ids[0]),
    answer: ({ id }, ...verdict) => decide(org.as('maria'), 'approve_shift', id, ...verdict),
    statusOf: async ({ id }) => (await findRequest((await org.context()).db, id)).status,
    waiting: async () => (await org.as('maria').call(listTasks, {})).items.length,
    hoursOf: async (person) =>
      (await org.as(person).call(getSchedule, { from: TUE, to: TUE })).days[0].targetMinutes / 60,
  };
}

it('gives the manager one task for a request, which cancelling takes away', async () => {
  const { ask, cancel, offers, waiting } = await offering(EVENING);
  await ask('anna');
  await ask('anna');
  expect([
    await waiting(),
    (await offers('anna'))[0].request.status,
    (await offers('bo'))[0].request,
  ]).toEqual([1, 'pending', null]);
  expect([(await cancel('anna')).status, await waiting()]).toEqual(['cancelled', 0]);
});

it('gives the shift to one of two people granted it at once, raises their target and denies the rest', async () => {
  const { ask, answer, cancel, offers, statusOf, waiting, hoursOf } = await offering(EVENING);
  const requests = [await ask('anna'), await ask('bo'), await ask('cia')];
  await Promise.allSettled([answer(requests[0]), answer(requests[1])]);
  const outcomes = await Promise.all(
    requests.map(async (request) => `${await statusOf(request)} ${await hoursOf(request.userId)}`),
  );
  expect(outcomes.sort()).toEqual(['denied 8', 'denied 8', 'granted 12']);
  expect([await waiting(), await offers('rolf')]).toEqual([0, []]);
  await expect(ask('rolf')).rejects.toThrow('shifts/taken');
  await expect(cancel('anna')).rejects.toThrow('shifts/already-decided');
});

it('leaves the shift open when a request is denied', async () => {
  const { ask, answer, offers } = await offering(EVENING);
  await answer(await ask('anna'), 'rejected', 'You need the rest');
  expect(await offers('anna')).toMatchObject([
    { request: { status: 'denied', comment: 'You need the rest' } },
  ]);
});

it('refuses a shift that clashes with the person’s own or with approved absence, or has started', async () => {
  const { org, ask, offers } = await offering(`,${TUE},16,20,Depot`, ',2026-09-09,18,22,Depot');
  await decide(
    org.as('maria'),
    'approve_absence',
    (await applyFor(org.as('anna'), '2026-09-09', '2026-09-09')).id,
  );
  expect((await offers('anna')).map(({ obstacle }) => obstacle.code)).toEqual([
    'shifts/clashes-with-shift',
    'shifts/clashes-with-absence',
  ]);
  await expect(ask('anna', 0)).rejects.toThrow('clashes-with-shift');
  await expect(ask('anna', 1)).rejects.toThrow('clashes-with-absence');
  org.setTime(`${TUE} 16:00`);
  await expect(ask('rolf', 0)).rejects.toThrow('shifts/started');
});

it('does not grant a shift after its start, which would charge hours that nobody knew to work', async () => {
  const { org, ask, answer, statusOf } = await offering(EVENING);
  const request = await ask('anna');
  org.setTime('2026-09-09 08:00');
  await expect(answer(request)).rejects.toThrow('shifts/started');
  await answer(request, 'rejected', 'Too late');
  expect(await statusOf(request)).toBe('denied');
});

it('does not grant a second shift at the same time as the first', async () => {
  const { ask, answer } = await offering(EVENING, EVENING);
  const [first, second] = [await ask('anna', 0), await ask('anna', 1)];
  await answer(first);
  await expect(answer(second)).rejects.toThrow('clashes-with-shift');
});

it('keeps a grant through later imports, and counts it once when the roster comes to list it', async () => {
  const { org, ask, answer, offers, hoursOf } = await offering(EVENING);
  await answer(await ask('rolf'));
  await org.import(file(EVENING, `rolf,${TUE},8,12,Depot`));
  expect([await offers('anna'), await hoursOf('rolf')]).toEqual([[], 8]);
  await org.import(file(`rolf${EVENING}`));
  expect(await hoursOf('rolf')).toBe(4);
});

it('does not let the roster’s copy of a granted shift replace the weekly pattern', async () => {
  const { org, ask, answer, hoursOf } = await offering(EVENING);
  await answer(await ask('anna'));
  await org.import(file(`anna${EVENING}`));
  expect(await hoursOf('anna')).toBe(12);
});

it('withdraws a shift that its location’s file no longer lists, and denies its requests', async () => {
  const { org, ask, offers, statusOf, waiting } = await offering(EVENING, `,${TUE},19,23,Shop`);
  const request = await ask('anna');
  await org.import(file(`,${TUE},,,depot`));
  expect([await statusOf(request), await waiting()]).toEqual(['denied', 0]);
  expect(await offers('anna')).toMatchObject([{ shift: { location: 'Shop' } }]);
});
