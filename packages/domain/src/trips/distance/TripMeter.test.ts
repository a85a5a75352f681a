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

  test.each([
    ['back', (s) => s > 20 && s < 45, (s) => s >= 45 && s < 75],
    ['out', (s) => s >= 50 && s < 75, (s) => s > 20 && s < 50],
  ])('the way %s of a lasting jump is not paid for as a gap', (_, isMoved, isSilent) => {
    const fixes = moveSome(isMoved, 1200).filter((_, s) => !isSilent(s));
    expect(measure(phone(fixes))).toMatchObject({ distanceKm: 2, gaps: 1 });
  });

  test('40 seconds of scattered fixes add nothing', () => {
    const offset = fc.integer({ min: 150, max: 2000 });
    fc.assert(
      fc.property(fc.array(offset, { minLength: 40, maxLength: 40 }), (offsets) => {
        const scattered = road.map((each, s) => ({
          ...each,
          lat: (offsets[s - 30] ?? 0) * (-1) ** s * METRE,
        }));
        expect(km(scattered)).toBe(2);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  describe('on foot', () => {
    /** Legs of `[seconds, metres a second east, north]`, one after the other. */
    function journey(...legs) {
      let [second, east, north] = [0, 0, 0];
      const steps = legs.flatMap(([seconds, ...velocity]) => Array(seconds).fill(velocity));
      return [[0, 0], ...steps].map(([eastward, northward]) =>
        fix(second++, (east += eastward), (north += northward), { speed: Math.hypot(eastward, northward) }),
      );
    }
    const [drive, halt, walk, walkBack] = [
      [100, 20, 0],
      [20, 0, 0.01],
      [300, 0, 1.4],
      [300, 0, -1.4],
    ];

    test.each([
      ['from the car', [drive, halt, walk, halt, walk], 2],
      ['to the car', [walk, halt, drive], 2],
      ['on an errand', [drive, halt, walk, halt, walkBack, halt, drive], 4],
    ])('a walk %s is not paid for', (_, legs, driven) => {
      const { distanceKm, gaps } = measure(phone(journey(...legs)));
      expect(Math.abs(distanceKm - driven)).toBeLessThan(0.02);
      expect(gaps).toBe(0);
    });

    test.each([
      ['rolls at walking pace between two drives', [drive, walk, drive], 4.42],
      [
        'stops and goes up to the end',
        [
          drive,
          ...Array(10)
            .fill([halt, [30, 1.4, 0]])
            .flat(),
        ],
        2.42,
      ],
    ])('a queue that %s is not taken for a walk', (_, legs, driven) => {
      expect(km(journey(...legs))).toBeCloseTo(driven, 1);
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

  test('a tunnel that loops back is pointed out, and not taken for a walk', () => {
    const looped = during(0, 160, (s) => fix(s, 20 * s - (s > 50 ? 1140 : 0), 0, { speed: 20 }));
    expect(measure(looped.filter((_, s) => s <= 50 || s >= 111))).toMatchObject({
      distanceKm: 2.06,
      gaps: 1,
    });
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
