import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatSignedMinutes, parseDuration } from '.';

test.each(['7,5', '7.5', '7:30', ' 7,50 h ', '7h30', '7 h 30 min', '450 min', '07:30:00', '+7:30'])(
  '%j is seven and a half hours',
  (text) => {
    expect(parseDuration(text)).toBe(450);
  },
);

test.each(['', 'seven', '7:5', '7:60', '7,5,5', '--1', '1e3', ':'])('%j is no duration', (text) => {
  expect(parseDuration(text)).toBeNull();
});

test('a shown duration reads back as itself', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -99_999, max: 99_999 }),
      (value) => parseDuration(formatSignedMinutes(value)) === value,
    ),
    { seed: 1 },
  );
});

test('any text gives whole minutes or none', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789:.,- hmin') }), (text) =>
      Number.isSafeInteger(parseDuration(text) ?? 0),
    ),
    { seed: 1, numRuns: 3000 },
  );
});
