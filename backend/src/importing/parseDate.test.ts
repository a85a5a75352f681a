import { calendarDateSchema } from '@hourwell/domain/calendar';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { dateOrderOf, parseDate } from './parseDate';

const SPELLINGS = [
  'YYYY-MM-DD',
  'YYYY/M/D',
  'YYYYMMDD',
  'YYYY-MM-DD 00:00:00',
  'D.M.YYYY',
  'D MMMM YYYY',
  'DD-MMM-YY',
  'dddd, MMMM Do, YYYY',
];
const anyDate = fc
  .date({ min: new Date('1950-01-01'), max: new Date('2049-12-31'), noInvalidDate: true })
  .map((date) => moment.utc(date));

test('every unambiguous spelling gives the date', () =>
  fc.assert(
    fc.property(anyDate, fc.constantFrom(...SPELLINGS), (date, spelling) => {
      expect(parseDate(date.format(spelling), 'unknown')).toBe(date.format('YYYY-MM-DD'));
    }),
    { seed: 1, numRuns: 500 },
  ));

test('a file of dates with slashes is read right or called ambiguous, and never misread', () =>
  fc.assert(
    fc.property(
      fc.array(anyDate, { maxLength: 4 }),
      fc.constantFrom('D/M/YYYY', 'M/D/YYYY', 'MM/DD/YY', 'YY-MM-DD'),
      (dates, spelling) => {
        const order = dateOrderOf(dates.map((date) => date.format(spelling)));
        for (const date of dates)
          expect([date.format('YYYY-MM-DD'), 'ambiguous']).toContain(parseDate(date.format(spelling), order));
      },
    ),
    { seed: 2, numRuns: 500 },
  ));

test('any text gives a real date or none', () =>
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.stringMatching(/^\d{1,4}[-/. ]\d{1,2}[-/. ]\d{1,4}$/)), (text) => {
      const date = parseDate(text, 'day-first');
      expect(date === null || date === 'ambiguous' || calendarDateSchema.safeParse(date).success).toBe(true);
    }),
    { seed: 3, numRuns: 1000 },
  ));

test.each([
  ['den 4 maj 2027', '2027-05-04'],
  ['måndag 4 okt. 2027', '2027-10-04'],
  ['31/3 2027', '2027-03-31'],
  ['2027-02-29', null],
  ['2027-03-04 08:00', null],
  ['46450', null],
])('“%s” is %s', (text, date) => expect(parseDate(text, 'unknown')).toBe(date));
