import { syncPunches } from '@hourwell/api/punch';
import { getPunches } from '@hourwell/backend/features/punch/punchRepository';
import { timeAtAGlance } from '@hourwell/backend/features/time-report/timeAtAGlance';
import { expect, it } from 'vitest';
import { createOrganisation } from '../testing/createOrganisation';
import { punchAt, reportTime } from '../testing/reportTime';

const now = '2026-09-08 08:00';
const sync = (org, ...punches) => org.as('anna').call(syncPunches, { punches });
const verdicts = ({ answers }) => answers.map(({ refusal }) => refusal?.code ?? 'stored');
const stored = async (org, { id }) => (await getPunches((await org.context()).db, 'anna', [id]))[0];

it('stores a queued pair with its own times and when it arrived, once, and makes it a row', async () => {
  const org = await createOrganisation({ now });
  const pair = [punchAt('in', '2026-09-07 08:00'), punchAt('out', '2026-09-07 17:20')];
  await sync(org, pair[0]);
  await sync(org, ...pair);
  const again = await sync(org, ...pair);
  expect([verdicts(again), again.state]).toEqual([['stored', 'stored'], pair[1]]);
  expect(await stored(org, pair[0])).toMatchObject({ at: pair[0].at, receivedAt: org.now() });
  expect((await reportTime(org, 'anna').read()).rows).toMatchObject([
    { date: '2026-09-07', minutes: 500, breakMinutes: 60, source: 'punch' },
  ]);
});

it('answers each punch by itself, and takes a refused one once it is repaired', async () => {
  const org = await createOrganisation({ now });
  const morningAfter = punchAt('out', '2026-09-08 07:55');
  const queue = [
    punchAt('in', '2026-09-07 08:00'),
    punchAt('in', '2026-09-07 08:05'),
    punchAt('out', '2026-09-08 09:00'),
    morningAfter,
  ];
  expect(verdicts(await sync(org, ...queue))).toEqual([
    'stored',
    'punch/already-in',
    'punch/in-future',
    'punch/too-long',
  ]);
  expect((await reportTime(org, 'anna').read()).rows).toEqual([]);

  const stated = { ...punchAt('out', '2026-09-07 17:20'), id: morningAfter.id, stated: true };
  expect(verdicts(await sync(org, stated, punchAt('in', '2026-09-08 07:55')))).toEqual(['stored', 'stored']);
  expect((await reportTime(org, 'anna').read()).review.days[6].flexMinutes).toBe(20);
});

it('marks the row when either of its times was given afterwards', async () => {
  const org = await createOrganisation({ now });
  const at = (type, time, stated = false) => ({ ...punchAt(type, `2026-09-07 ${time}`), stated });
  await sync(org, at('in', '08:00', true));
  await sync(org, at('out', '10:00'), at('in', '11:00'), at('out', '12:00'));
  await sync(org, at('in', '13:00'), at('out', '17:00', true));
  const { rows } = await reportTime(org, 'anna').read();
  expect(rows.map(({ source }) => source)).toEqual(['stated', 'punch', 'stated']);
});

it('lets someone back from a long leave close the punch that they forgot before it', async () => {
  const org = await createOrganisation({ now });
  await sync(org, punchAt('in', now));
  org.setTime('2027-11-01 08:00');
  const left = { ...punchAt('out', '2026-09-08 17:00'), stated: true };
  expect(verdicts(await sync(org, left, punchAt('in', '2027-11-01 08:00')))).toEqual(['stored', 'stored']);
});

it('lets only one of two phones punch in at once', async () => {
  const org = await createOrganisation({ now });
  const answers = await Promise.all([sync(org, punchAt('in', now)), sync(org, punchAt('in', now))]);
  expect(answers.flatMap(verdicts).sort()).toEqual(['punch/already-in', 'stored']);
});

it('keeps a position only where the organisation has turned that on', async () => {
  const org = await createOrganisation({ now });
  const [first, second] = [punchAt('in', now), punchAt('out', now)].map((punch) => ({
    ...punch,
    lat: 59.3,
    lng: 18.1,
  }));
  await sync(org, first);
  await org.import({ settings: { punch: { position: true } } });
  await sync(org, second);
  expect([await stored(org, first), await stored(org, second)]).toMatchObject([
    { lat: null, lng: null },
    { lat: 59.3, lng: 18.1 },
  ]);
  expect((await reportTime(org, 'anna').read()).rows).toEqual([]);
});

it('puts both halves of a night shift across the month’s end on the month in which it starts', async () => {
  const night = {
    employeeNumber: 'rolf',
    date: '2026-09-30',
    start: '23:00',
    end: '07:00',
    break: 30,
    breakStart: '03:00',
  };
  const org = await createOrganisation({ now, files: { 'shifts.csv': [night] } });
  const september = reportTime(org, 'rolf');
  org.setTime('2026-10-01 03:00');
  await september.punch('2026-09-30 23:00', '2026-10-01 03:00');
  expect(await timeAtAGlance(await org.context('rolf'))).toMatchObject({
    shifts: [{ date: '2026-09-30' }],
    report: { period: { from: '2026-09-01' }, status: 'draft' },
  });
  org.setTime('2026-10-01 07:00');
  await september.punch('2026-10-01 03:30', '2026-10-01 07:00');
  expect((await september.read()).review).toMatchObject({ workedMinutes: 450, flexMinutes: 0 });
  expect((await reportTime(org, 'rolf').read()).rows).toEqual([]);
});
