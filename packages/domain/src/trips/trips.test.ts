import { describe, expect, test } from 'vitest';
import {
  draftTrip,
  linkTrip,
  lockTrip,
  logTrip,
  mileageAllowance,
  NO_HABITS,
  parseKilometres,
  priceTrip,
  rememberTrip,
  tripEntrySchema,
  tripMarks,
  tripsCsv,
  tripSettingsSchema,
  tripTotals,
  unlinkTrip,
} from '.';

const zone = 'Europe/Stockholm';
const owner = { id: 'trip', userId: 'anna' };
const log = (before, changes) =>
  logTrip(
    owner,
    before,
    tripEntrySchema.parse({
      from: 'Office',
      to: 'Plant',
      purpose: 'Service',
      vehicle: 'private_car',
      ...changes,
    }),
    { zone, today: '2026-04-01' },
  );
const byHand = (changes) => log(null, { when: { date: '2026-03-02' }, ...changes });
const recorded = draftTrip(
  owner,
  [{ start: Date.UTC(2026, 1, 28, 23, 30), end: Date.UTC(2026, 2, 1, 0, 10) }],
  { distanceKm: 12.34, gaps: 1, faked: false },
  zone,
);
const terms = {
  currency: 'SEK',
  mileageRates: [
    { vehicle: 'private_car', from: '2026-03-02', perKm: 2.5 },
    { vehicle: 'private_car', from: '2020-01-01', perKm: 1.85 },
  ],
};

describe('a recorded trip', () => {
  test('is dated in the zone of the organisation, and keeps its own times', () => {
    expect(log(recorded, { when: { date: '2026-01-01' } })).toMatchObject({
      date: '2026-03-01',
      start: recorded.start,
      distanceKm: 12.34,
      status: 'logged',
    });
  });

  test('is corrected only with a reason, and keeps the measured figure', () => {
    expect(() => log(recorded, { distanceKm: 14 })).toThrow('trips/reason-needed');
    const corrected = log(recorded, { distanceKm: 14, correctionReason: 'Tunnel' });
    expect(corrected).toMatchObject({ distanceKm: 14, measured: { distanceKm: 12.34 } });
    expect(tripMarks(corrected)).toEqual(['corrected', 'gaps']);
    expect(log(corrected, { distanceKm: 12.34, correctionReason: 'Tunnel' }).correctionReason).toBeNull();
  });

  test('is not changed by its odometer readings', () => {
    expect(log(recorded, { odometerStart: 100, odometerEnd: 150 }).distanceKm).toBe(12.34);
  });
});

describe('a trip entered by hand', () => {
  test('takes a distance or two readings, and is marked', () => {
    expect(tripMarks(byHand({ distanceKm: 7.5 }))).toEqual(['manual']);
    expect(byHand({ odometerStart: 48_210.1, odometerEnd: 48_252.4 }).distanceKm).toBe(42.3);
  });

  test('that ends before it starts ends the next day, also when the clocks change', () => {
    const { start, end } = byHand({
      distanceKm: 5,
      when: { date: '2026-03-28', start: '23:00', end: '04:00' },
    });
    expect(end - start).toBe(4 * 3600_000);
  });

  test.each([
    ['distance-needed', { odometerStart: 100 }],
    ['odometer-backwards', { odometerStart: 100, odometerEnd: 90 }],
    ['odometer-disagrees', { distanceKm: 30, odometerStart: 100, odometerEnd: 120 }],
    ['too-far', { odometerStart: 4821, odometerEnd: 48_252 }],
    ['in-future', { distanceKm: 5, when: { date: '2026-04-02' } }],
  ])('is refused as %s', (reason, changes) => {
    expect(() => byHand(changes)).toThrow(`trips/${reason}`);
  });
});

describe('the allowance', () => {
  test('is the distance at the rate for that vehicle on that day, rounded once', () => {
    expect(mileageAllowance(log(recorded, {}), terms)).toEqual({
      perKm: 1.85,
      amount: { minor: 2283, currency: 'SEK' },
    });
    expect(mileageAllowance(byHand({ distanceKm: 2.01 }), terms).amount.minor).toBe(503);
  });

  test('is missing, not guessed, without a rate', () => {
    const trip = byHand({ distanceKm: 10, vehicle: 'company_car' });
    const month = [trip, byHand({ distanceKm: 2 }), recorded].map((each) => priceTrip(each, terms));
    expect(tripTotals(month, 'SEK')).toEqual({
      count: 2,
      distanceKm: 12,
      allowance: { minor: 500, currency: 'SEK' },
      withoutRate: 1,
    });
    expect(() => lockTrip(trip, terms)).toThrow('trips/no-rate');
  });

  test('is frozen once the trip is locked', () => {
    const locked = lockTrip(byHand({ distanceKm: 2 }), terms);
    expect(priceTrip(locked, { ...terms, mileageRates: [] }).allowance.amount.minor).toBe(500);
    expect(() => unlinkTrip(locked)).toThrow('trips/locked');
  });

  test('cannot have two rates from one day', () => {
    expect(
      tripSettingsSchema.safeParse({ mileageRates: [terms.mileageRates[0], terms.mileageRates[0]] }).success,
    ).toBe(false);
  });
});

test('only a finished trip joins a claim: one, and its driver’s own', () => {
  const claim = { id: 'claim', userId: 'anna' };
  const linked = linkTrip(byHand({ distanceKm: 2 }), claim);
  expect(linked.claimId).toBe('claim');
  expect(() => linkTrip(recorded, claim)).toThrow('trips/unfinished');
  expect(() => linkTrip(linked, { ...claim, id: 'other' })).toThrow('trips/in-another-claim');
  expect(() => linkTrip(linked, { ...claim, userId: 'bo' })).toThrow('common/not-found');
});

test('places and cars are remembered once each, the latest first', () => {
  const trips = [
    byHand({ distanceKm: 1, registration: 'abc 123' }),
    byHand({ distanceKm: 1, from: 'plant', to: 'Home', registration: 'ABC123' }),
  ];
  expect(trips.reduce(rememberTrip, NO_HABITS)).toEqual({
    places: ['Home', 'plant', 'Office'],
    purposes: ['Service'],
    cars: [{ vehicle: 'private_car', registration: 'ABC123' }],
  });
});

test.each([
  ['12,5', 12.5],
  [' 12.5 KM ', 12.5],
  ['48 210', 48_210],
  ['48,210', null],
  ['-3', null],
  ['1e3', null],
  ['', null],
])('the kilometres %j are %j', (text, km) => {
  expect(parseKilometres(text)).toBe(km);
});

test('the CSV file opens in a Swedish spreadsheet, oldest first, with text kept as text', () => {
  const trips = [
    byHand({ odometerStart: 100, odometerEnd: 107.5, from: '=cmd|x\ny', to: 'Å; "B"' }),
    log(recorded, {}),
    recorded,
  ];
  const style = { zone, decimalComma: true, heading: String, vehicle: String };
  expect(
    tripsCsv(
      trips.map((trip) => priceTrip(trip, terms)),
      style,
    ).split('\r\n'),
  ).toEqual([
    '\ufeffdate;start;end;vehicle;registration;odometerStart;odometerEnd;from;to;purpose;distance;measured;correctionReason;allowance;currency',
    '2026-03-01;00:30;01:10;private_car;;;;Office;Plant;Service;12,34;12,34;;22,83;SEK',
    `2026-03-02;;;private_car;;100;107,5;"'=cmd|x\ny";"Å; ""B""";Service;7,5;;;18,75;SEK`,
    '',
  ]);
});
