import { type CalendarDate, calendarDateSchema } from '@hourwell/domain/calendar';

/** What the dates of one file say about `3/4/2027`: is it the day or the month that comes first? */
export type DateOrder = 'day-first' | 'month-first' | 'unknown';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'ma[yj]', 'jun', 'jul', 'aug', 'sep', 'o[ck]t', 'nov', 'dec'].map(
  (name) => new RegExp(`^${name}`),
);

const YEAR_FIRST = /^(\d{4})[-/. ](\d\d?)[-/. ](\d\d?)$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)[-/. ](\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(?<day>\d\d?)(?:st|nd|rd|th)?[-/. ]+(?<name>[a-z]+)[-/., ]+(?<year>\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^(?<name>[a-z]+)[. ]+(?<day>\d\d?)(?:st|nd|rd|th)?[, ]+(?<year>\d{4})$/;

/** Drops a leading weekday, and the midnight that Excel adds to a date. */
const bare = (text: string) =>
  text
    .toLowerCase()
    .replace(/^\p{L}+da[yg],? /u, '')
    .replace(/^den /, '')
    .replace(/[t ](?:0?0:00(?::00(?:\.0+)?)?z?|12:00(?::00)? am)$/, '');

/** Two digits mean what they mean to Excel, which has 2049 as the last year. */
const fullYear = (year: string) => (year.length > 2 ? year : `${year < '50' ? 20 : 19}${year}`);

const dateFrom = (year = '', month = '', day = '') =>
  calendarDateSchema.safeParse(`${fullYear(year)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data ??
  null;

export function dateOrderOf(cells: string[]): DateOrder {
  const dates = cells.map((cell) => YEAR_LAST.exec(bare(cell)));
  const dayFirst = dates.some((parts) => Number(parts?.[1]) > 12);
  const monthFirst = dates.some((parts) => Number(parts?.[3]) > 12);
  if (dayFirst === monthFirst) return 'unknown';
  return dayFirst ? 'day-first' : 'month-first';
}

export function parseDate(text: string, order: DateOrder): CalendarDate | 'ambiguous' | null {
  const typed = bare(text);

  const yearFirst = YEAR_FIRST.exec(typed);
  if (yearFirst) return dateFrom(...yearFirst.slice(1).filter(Boolean));

  const named = (DAY_THEN_NAME.exec(typed) ?? NAME_THEN_DAY.exec(typed))?.groups;
  if (named)
    return dateFrom(
      named.year,
      String(MONTHS.findIndex((month) => month.test(named.name ?? '')) + 1),
      named.day,
    );

  const [, first, separator, second, year] = YEAR_LAST.exec(typed) ?? [];
  // In Sweden 27-03-04 starts with the year.
  if (separator === '-' && year?.length === 2) return 'ambiguous';
  const [dayFirst, monthFirst] = [dateFrom(year, second, first), dateFrom(year, first, second)];
  if (separator === '.' || order === 'day-first' || dayFirst === monthFirst) return dayFirst;
  if (order === 'month-first') return monthFirst;
  return dayFirst && monthFirst ? 'ambiguous' : (dayFirst ?? monthFirst);
}
