import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import {
  addMonths,
  calendarDateSchema,
  clockTimeSchema,
  dateAt,
  instantOf,
  minutesBetween,
  monthAround,
  parseClockTime,
  timeAt,
  weekAround,
} from '.';

test.each([
  ['8', '08:00'],
  ['17', '17:00'],
  ['830', '08:30'],
  ['0830', '08:30'],
  ['1730', '17:30'],
  ['8.30', '08:30'],
  [' 08:30:00 ', '08:30'],
  ['8:30 PM', '20:30'],
  ['12 am', '00:00'],
  ['24:00', '00:00'],
  ['24:01', null],
  ['8:5', null],
  ['13 pm', null],
  ['', null],
])('the typed time %j is %j', (text, time) => {
  expect(parseClockTime(text)).toBe(time);
});

test('any text gives a valid time or none', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0123456789:., apm') }),
      (text) => clockTimeSchema.nullable().safeParse(parseClockTime(text)).success,
    ),
    { seed: 1, numRuns: 3000 },
  );
});

test.each(['2026-02-29', '2026-13-01', '0001-01-01', '2026-1-1'])('%s is no date', (text) => {
  expect(calendarDateSchema.safeParse(text).success).toBe(false);
});

test('weeks and months end where the calendar does', () => {
  expect(weekAround('2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
  expect(monthAround('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('a night over the autumn clock change is an hour longer', () => {
  const zone = 'Europe/Stockholm';
  expect(minutesBetween(instantOf('2026-10-24', '23:00', zone), instantOf('2026-10-25', '07:00', zone))).toBe(
    540,
  );
});

test('wall-clock times agree with moment-timezone, around clock changes too', () => {
  const nearChange = fc.tuple(
    fc.constantFrom(Date.UTC(2026, 9, 25, 1), Date.UTC(2027, 2, 28, 1)),
    fc.integer({ min: -9e7, max: 9e7 }),
  );
  const zones = fc.constantFrom('Europe/Stockholm', 'Asia/Kolkata', 'America/Los_Angeles');
  fc.assert(
    fc.property(nearChange, zones, ([change, offset], zone) => {
      const at = change + offset;
      expect(`${dateAt(at, zone)} ${timeAt(at, zone)}`).toBe(moment.tz(at, zone).format('YYYY-MM-DD HH:mm'));
      const [date, time] = [dateAt(at, 'UTC'), timeAt(at, 'UTC')];
      expect(instantOf(date, time, zone)).toBe(moment.tz(`${date} ${time}`, zone).valueOf());
    }),
    { seed: 1, numRuns: 1000 },
  );
});
