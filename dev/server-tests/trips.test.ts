import {
  deleteTrip,
  exportTrips,
  getDrivingHabits,
  getTrip,
  getTripRoute,
  listTrips,
  saveTrip,
} from '@hourwell/api/trips';
import { findTrip, putTrip } from '@hourwell/backend/features/trips/tripRepository';
import { lockTrip, mileageTerms, MOST_FIXES } from '@hourwell/domain/trips';
import { beforeEach, expect, test } from 'vitest';
import { driveFaults } from '../stand-ins/trips/driveFaults';
import { createOrganisation } from '../testing/createOrganisation';
import { DEPOT, moved, recordingOf, simulateDrive } from '../testing/simulateDrive';

const id = 'trip';
const start = Date.UTC(2026, 2, 2, 6);
const drive = simulateDrive({ km: 2, start });
const recording = recordingOf(drive);
const entry = { from: 'Office', to: 'Plant', purpose: 'Service', vehicle: 'private_car' };
const ratesOf = (perKm) => ({
  trips: { mileageRates: [{ vehicle: 'private_car', from: '2020-01-01', perKm }] },
});

let org, anna;
beforeEach(async () => {
  org = await createOrganisation({ now: '2026-03-02 20:00', settings: ratesOf(2.5) });
  anna = org.as('anna');
});

async function submitInClaim() {
  const { db, organisation } = await org.context('anna');
  await db.transaction(async (tx) =>
    putTrip(tx, lockTrip(await findTrip(tx, id), mileageTerms(organisation))),
  );
}

test('the server measures a recording, keeps it as a draft, and pays it once it is filled in', async () => {
  await anna.call(saveTrip, { id, recording });
  expect(await anna.call(listTrips, { month: '2026-04-01' })).toMatchObject({ drafts: [{ id }], trips: [] });

  const { trip } = await anna.call(saveTrip, { id, entry });
  expect(trip.distanceKm).toBeCloseTo(2, 1);
  expect(trip.allowance.amount.minor).toBe(Math.round(Math.round(trip.distanceKm * 100) * 2.5));
  expect(await anna.call(listTrips, { month: '2026-03-01' })).toEqual({ drafts: [], trips: [trip] });
  expect(await anna.call(getDrivingHabits, {})).toMatchObject({ places: ['Plant', 'Office'] });
});

test('a trip moves to its new month, and leaves the log when it is deleted', async () => {
  const countsOf = (...months) =>
    Promise.all(months.map(async (month) => (await anna.call(listTrips, { month })).trips.length));
  for (const date of ['2026-03-01', '2026-02-28', '2026-02-01'])
    await anna.call(saveTrip, { id, entry: { ...entry, distanceKm: 5, when: { date } } });
  expect(await countsOf('2026-02-15', '2026-03-01')).toEqual([1, 0]);

  await anna.call(deleteTrip, { id });
  await org.as('bo').call(saveTrip, { id, entry: { ...entry, distanceKm: 5, when: { date: '2026-02-01' } } });
  expect(await countsOf('2026-02-15')).toEqual([0]);
});

test('a recording sent again changes neither the trip nor its measurement', async () => {
  const first = await anna.call(saveTrip, { id, recording, entry });
  expect(await anna.call(saveTrip, { id, recording: recordingOf(simulateDrive({ km: 9, start })) })).toEqual(
    first,
  );
});

test('a pause ends a segment on the server too', async () => {
  const [paused, resumed] = [drive[50].t, drive[100].t];
  const segments = [
    { start, end: paused },
    { start: resumed, end: drive.at(-1).t },
  ];
  const skippedKm = drive.slice(51, 101).reduce((sum, fix) => sum + fix.speed, 0) / 1000;
  const { trip } = await anna.call(saveTrip, { id, recording: { ...recording, segments } });
  expect(trip.distanceKm).toBeCloseTo(2 - skippedKm, 1);
  expect((await anna.call(getTripRoute, { id })).points.filter(({ t }) => t > paused && t < resumed)).toEqual(
    [],
  );
});

test('a trip with no points is kept as a draft', async () => {
  const empty = { ...recordingOf([]), segments: recording.segments };
  expect((await anna.call(saveTrip, { id, recording: empty })).trip).toMatchObject({
    status: 'draft',
    distanceKm: 0,
    measured: { gaps: 1 },
  });
});

test('a 12-hour drive at a fix a second saves and opens, and the list holds none of its points', async () => {
  const long = simulateDrive({ km: 1200, start }).slice(0, 12 * 3600);
  const drivenKm = long.reduce((sum, fix) => sum + fix.speed, 0) / 1000;
  const { trip } = await anna.call(saveTrip, { id, recording: recordingOf(long), entry });
  expect(trip.end - trip.start).toBe(12 * 3600_000 - 1000);
  expect(trip.distanceKm / drivenKm).toBeCloseTo(1, 2);
  expect((await anna.call(getTripRoute, { id })).points.at(-1).t).toBe(trip.end);
  expect(JSON.stringify(await anna.call(listTrips, { month: '2026-03-01' })).length).toBeLessThan(1000);
});

test('the largest recording fits one document even if every point is kept', async () => {
  const zigzag = Array.from({ length: MOST_FIXES }, (_, n) => ({
    ...moved(DEPOT, 300 * (n % 2) + 150 * Math.sin(n * n), 150 * Math.sin(3 * n * n)),
    t: start + n * 15_000 + Math.round(900 * Math.sin(7 * n * n)),
    accuracy: 5,
    speed: 60,
  }));
  await anna.call(saveTrip, { id, recording: recordingOf(zigzag) });
  expect((await anna.call(getTripRoute, { id })).points.length).toBeGreaterThan(0.99 * MOST_FIXES);
});

test('impossible coordinates and too many points are refused by name, and nothing is stored', async () => {
  const offEarth = recordingOf(drive.map((fix, index) => (index === 9 ? { ...fix, lat: 91 } : fix)));
  const column = Array(MOST_FIXES + 1).fill(1);
  const tooMany = {
    ...recording,
    fixes: { t: column, lat: column, lng: column, accuracy: column, speed: column },
  };
  await expect(anna.call(saveTrip, { id, recording: offEarth })).rejects.toThrow(
    'trips/impossible-coordinates',
  );
  await expect(anna.call(saveTrip, { id, recording: tooMany })).rejects.toThrow('trips/too-many-points');
  await expect(
    anna.call(saveTrip, { id, recording, entry: { ...entry, dimensions: { project: 'none' } } }),
  ).rejects.toThrow('dimensions/unknown');
  await expect(anna.call(getTrip, { id })).rejects.toThrow('common/not-found');
});

test('the approver sees the marks and both distances of a submitted trip, and never its route', async () => {
  const faked = { ...recordingOf(driveFaults.Tunnel(drive)), faked: true };
  await anna.call(saveTrip, {
    id,
    recording: faked,
    entry: { ...entry, distanceKm: 3, correctionReason: 'Tunnel' },
  });
  await expect(org.as('maria').call(getTrip, { id })).rejects.toThrow('common/not-found');

  await submitInClaim();
  expect(await org.as('maria').call(getTrip, { id })).toMatchObject({
    canChange: false,
    trip: {
      distanceKm: 3,
      correctionReason: 'Tunnel',
      measured: { distanceKm: expect.closeTo(2, 0), gaps: 1, faked: true },
    },
  });
  await expect(org.as('maria').call(getTripRoute, { id })).rejects.toThrow('common/not-found');
  await expect(org.as('olof').call(getTrip, { id })).rejects.toThrow('common/not-found');
});

test('a submitted trip keeps its allowance and cannot change, though a resend succeeds', async () => {
  const byHand = { ...entry, distanceKm: 10, when: { date: '2026-03-01' } };
  await anna.call(saveTrip, { id, entry: byHand });
  await submitInClaim();
  await org.import({ settings: ratesOf(3) });
  expect((await anna.call(saveTrip, { id, entry: byHand })).trip.allowance.amount.minor).toBe(2500);
  await expect(anna.call(saveTrip, { id, entry: { ...byHand, distanceKm: 11 } })).rejects.toThrow(
    'trips/locked',
  );
  await expect(anna.call(deleteTrip, { id })).rejects.toThrow('trips/locked');
});

test('deleting a trip deletes its route, and is safe to repeat', async () => {
  await anna.call(saveTrip, { id, recording });
  await anna.call(deleteTrip, { id });
  await anna.call(deleteTrip, { id });
  await expect(anna.call(saveTrip, { id, entry })).rejects.toThrow('common/not-found');
  await anna.call(saveTrip, { id, entry: { ...entry, distanceKm: 1, when: { date: '2026-03-01' } } });
  expect(await anna.call(getTripRoute, { id })).toEqual({ points: null });
});

test('points are deleted a year after the drive, and the trip stays', async () => {
  const saved = await anna.call(saveTrip, { id, recording, entry });
  org.setTime('2027-03-01 12:00');
  await org.runScheduled();
  expect((await anna.call(getTripRoute, { id })).points).not.toBeNull();

  org.setTime('2027-03-02 12:00');
  await org.runScheduled();
  org.setTime('2027-03-01 12:00');
  expect(await anna.call(getTripRoute, { id })).toEqual({ points: null });
  expect(await anna.call(getTrip, { id })).toEqual(saved);
});

test('an export holds the finished trips of its dates', async () => {
  await anna.call(saveTrip, { id, recording });
  for (const date of ['2025-12-31', '2026-01-01', '2026-03-01', '2026-03-02'])
    await anna.call(saveTrip, { id: date, entry: { ...entry, distanceKm: 5, when: { date } } });
  const dates = { from: '2025-02-10', to: '2026-03-01' };
  const { items, next } = await anna.call(exportTrips, dates);
  expect(items.map((trip) => trip.id)).toEqual(['2025-12-31', '2026-01-01']);
  expect(await anna.call(exportTrips, { ...dates, cursor: next })).toMatchObject({
    items: [{ id: '2026-03-01' }],
    next: null,
  });
});
