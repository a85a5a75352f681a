import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { routeStretches } from '../routeStretches';
import { metresBetween } from './Fix';
import { TripMeter } from './TripMeter';

const T0 = Date.UTC(2026, 2, 2, 8);
const METRE = 1 / 111_195;

/** A fix so many metres east and north of where the equator meets the meridian. */
const fix = (second, east, north = 0, rest = {}) => ({
  t: T0 + second * 1000,
  lng: east * METRE,
  lat: north * METRE,
  accuracy: 5,
  speed: null,
  ...rest,
});
const during = (first, last, at) => Array.from({ length: last - first + 1 }, (_, n) => at(first + n));
const wobble = (second, metres) => metres * (Math.sin(second / 9) + Math.sin(second / 23)) * 0.5;
/** 2 km due east at 20 m/s. */
const road = during(0, 100, (s) => fix(s, 20 * s, 0, { speed: 20 }));
const withoutSpeeds = (fixes) => fixes.map((each) => ({ ...each, speed: null }));
const segment = (from, to) => ({ start: T0 + from * 1000, end: to === null ? null : T0 + to * 1000 });
const measure = (fixes) => new TripMeter([{ start: fixes[0].t, end: fixes.at(-1).t }], fixes).read();

test('a degree along the equator is 111.2 km, also across the date line', () => {
  expect(metresBetween({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
});

describe.each([
  ['with speeds', (fixes) => fixes],
  ['without speeds', withoutSpeeds],
  ['with 0 for unknown speeds', (fixes) => fixes.map((each) => ({ ...each, speed: 0 }))],
])('%s', (_, phone) => {
  const km = (fixes) => measure(phone(fixes)).distanceKm;
  const moveSome = (isMoved, north, rest = {}) =>
    road.map((each, s) => (isMoved(s) ? { ...each, lat: north * METRE, ...rest } : each));

  test.each([1, 2, 5, 10])('a straight road measures its length at a fix every %i s', (every) => {
    expect(measure(phone(road.filter((_, s) => s % every === 0)))).toMatchObject({ distanceKm: 2, gaps: 0 });
  });

  test('a fix worse than 50 m is dropped', () => {
    expect(km(moveSome((s) => s % 10 === 5, 70, { accuracy: 50.5 }))).toBe(2);
  });

  test.each([80, 500, 20_000])('jumps of %i m that claim good accuracy add nothing', (metres) => {
    expect(measure(phone(moveSome((s) => s % 30 > 25, metres)))).toMatchObject({ distanceKm: 2, gaps: 0 });
  });

  test('a jump in the very last fixes adds nothing', () => {
    expect(km(moveSome((s) => s > 96, 400))).toBe(1.92);
  });

  test('a jump that lasts is not paid for, and is pointed out', () => {
    expect(measure(phone(moveSome((s) => s > 30 && s < 70, 2000)))).toMatchObject({
      distanceKm: 1.96,
      gaps: 2,
    });
  });

  test.each([1, 300, 3600])('a stale first fix stamped %i s earlier adds nothing', (age) => {
    expect(km([fix(-age, -3000), ...road])).toBe(2);
  });

  test('half an hour of drift while parked adds nothing', () => {
    expect(
      km(during(0, 1800, (s) => fix(s, wobble(s, 25), wobble(s + 99, 25), { accuracy: 20, speed: 0.3 }))),
    ).toBe(0);
  });

  test.each([1, 30])('hops between two Wi-Fi places add nothing at a fix every %i s', (every) => {
    const indoors = during(0, 1800, (s) =>
      fix(s, 130 * (Math.floor(s / 120) % 2), wobble(s, 4), { accuracy: 18, speed: 0 }),
    );
    expect(measure(phone(indoors.filter((_, s) => s % every === 0)))).toMatchObject({
      distanceKm: 0,
      gaps: 0,
    });
  });

  test('a queue that creeps under walking pace counts', () => {
    expect(km(during(0, 1000, (s) => fix(s, 0.7 * s, wobble(s, 2), { speed: 0.7 })))).toBeCloseTo(0.7, 1);
  });

  test('the ramps of a garage count', () => {
    const ramps = during(0, 200, (s) =>
      fix(s, 12 * Math.cos(s / 4), 12 * Math.sin(s / 4), { speed: 3, accuracy: 10 }),
    );
    expect(km(ramps) / 0.6).toBeGreaterThan(0.9);
  });
});

describe('gaps', () => {
  const tunnel = road.filter((_, s) => s <= 30 || s >= 70);

  test('a tunnel counts as a straight line, and is drawn as a gap', () => {
    const meter = new TripMeter([segment(0, 100)], tunnel);
    expect(meter.read()).toMatchObject({ distanceKm: 2, gaps: 1 });
    expect(routeStretches(meter.route()).map(({ kind }) => kind)).toEqual(['drive', 'gap', 'drive']);
  });

  test('a short gap is pointed out also by a phone that reports no speed', () => {
    const slow = during(0, 200, (s) => fix(s, 3 * s)).filter((_, s) => s <= 70 || s >= 130);
    expect(measure(slow).gaps).toBe(1);
  });

  test('a phone that repeats its last position through a tunnel loses nothing', () => {
    const frozen = road.map((each, s) => (s > 30 && s < 70 ? { ...road[30], t: each.t } : each));
    expect(measure(frozen)).toMatchObject({ distanceKm: 2, gaps: 1 });
  });

  test('signal that comes late or ends early is pointed out', () => {
    expect(new TripMeter([segment(-60, 160)], road).read()).toMatchObject({ distanceKm: 2, gaps: 2 });
  });

  test('a trip with one point or none measures nothing', () => {
    expect(new TripMeter([segment(0, 5)], [fix(1, 0)]).read()).toMatchObject({ distanceKm: 0, gaps: 0 });
    expect(new TripMeter([segment(0, 600)]).read()).toMatchObject({ distanceKm: 0, gaps: 1 });
  });
});

test('what is driven during a pause does not count, even if its fixes arrive', () => {
  const meter = new TripMeter([segment(0, 30), segment(70, 100)], road);
  expect(meter.read()).toMatchObject({ distanceKm: 1.2, gaps: 0 });
  expect(meter.fixes()).toHaveLength(62);
  expect(routeStretches(meter.route()).map(({ kind }) => kind)).toEqual(['drive', 'drive']);
});

describe('on a winding road', () => {
  const winding = during(0, 300, (s) => fix(s, 12 * s, wobble(s, 120), { speed: 13 }));
  const whole = new TripMeter([segment(0, null)], winding);

  test('the distance is the haversine sum over the kept points', () => {
    const route = whole.route();
    const metres = route.slice(1).reduce((sum, point, index) => sum + metresBetween(route[index], point), 0);
    expect(whole.read().distanceKm).toBeCloseTo(metres / 1000, 2);
    for (const { lat, lng, t } of route)
      expect(winding).toContainEqual(expect.objectContaining({ lat, lng, t }));
  });

  test('fixes read live, late and twice give the same trip as all at once', () => {
    const deliveries = fc.shuffledSubarray([...winding, ...winding.slice(100, 140)], { minLength: 341 });
    fc.assert(
      fc.property(deliveries, (fixes) => {
        const live = new TripMeter([segment(0, null)]);
        fixes.forEach((each, index) => {
          live.add(each);
          if (index % 20 === 0) live.read();
        });
        expect([live.read(), live.route()]).toEqual([whole.read(), whole.route()]);
      }),
      { seed: 1, numRuns: 10 },
    );
  });
});
