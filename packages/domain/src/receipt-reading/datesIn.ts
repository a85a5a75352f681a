import { type CalendarDate, calendarDateSchema } from '../calendar';
import type { DateOrder } from './countries';
import { withDigitsRepaired } from './figures';
import { entriesOf } from './fold';
import type { Language } from './languages';
import { confidenceOf, type Row } from './Row';

export interface PrintedDate {
  /** The days that it can mean, the customary one first. */
  readings: CalendarDate[];
  confidence: number;
  /** `full` has a year of four digits or the month's name. `loose` lacks a separator, or has an odd one. */
  form: 'full' | 'short' | 'loose';
  /** Where it stands in its row. */
  start: number;
  end: number;
}

/** A time often stands before or after with no space between. */
const START = String.raw`(?:(?<!\d)|(?<=\d:\d\d))`;
const END = String.raw`(?=$|\D|\d\d?:\d\d|[0-2]\d[.h][0-5]\d(?!\d))`;
const YEAR = String.raw`(20\d\d|\d\d${END}(?!:\d))`;
/** After a month's name, this shows that a number before the name was no day: `#4 Mar 19 '26`. */
const DAY_AND_YEAR = String.raw`\d\d(?: ?[.,/'] ?\d\d|,? 20\d\d)(?![:.]?\d)`;
const SEPARATOR = ' ?[./-] ?';

const YEAR_FIRST = new RegExp(String.raw`${START}(20\d\d)${SEPARATOR}(\d\d?)${SEPARATOR}(\d\d?)${END}`, 'g');
const YEAR_LAST = new RegExp(String.raw`${START}(\d\d?) ?([./-]) ?(\d\d?) ?\2 ?${YEAR}`, 'g');
const DAY_THEN_NAME = new RegExp(
  String.raw`${START}(\d\d?)(?:st|nd|rd|th|er)?[\s./-]{0,2}(?:de )?([a-z]{3,11})[\s.,/'-]{0,3}(?:de )?(?!${DAY_AND_YEAR})${YEAR}`,
  'g',
);
const NAME_THEN_DAY = new RegExp(
  String.raw`(?<![a-z])([a-z]{3,9})[ ./-]{0,2}(\d\d?)(?:st|nd|rd|th)?(?: [\d:]{8}(?= 20))?[ .,/'-]{1,3}${YEAR}`,
  'g',
);
/** `Nov30'14 06:35PM`, with its apostrophe lost. */
const NAME_AND_DIGITS = /(?<![a-z])([a-z]{3})(?!20[123]\d)(\d\d)(\d\d)(?= \d\d?:\d\d)/g;
const LOOSE_YEAR_LAST = /(\d\d)[ .,/-]{0,2}(\d\d)[ .,/-]{0,2}(20\d\d)/g;
const LOOSE_YEAR_FIRST = /(?<!\d)(20\d\d)[ .,/-]?(\d\d)[ .,/-]?(\d\d)/g;
const SIX_DIGITS = /(?<![\w.,/-])(\d\d)( ?)(\d\d)( ?)(\d\d)(?=\s+\d\d:\d\d)/g;
const THREE_PAIRS = /(?<![\d:]|\b\d\d )(\d\d)[^\w\t:]{1,2}(\d\d)[^\w\t:]{1,2}(\d\d)(?![\d:])/g;

/** Six digits with no time beside them are a date only straight after a word for it. */
function sixDigitsLabelled(languages: readonly Language[]): RegExp {
  const labels = languages.flatMap(({ words }) => entriesOf(words.date)).join('|');
  return new RegExp(String.raw`(?<=\b(?:${labels})\W{0,3})(\d\d) ?(\d\d) ?(\d\d)${END}`, 'g');
}

export const TIME = /([01]?\d|2[0-3]) ?: ?[0-5]\d/;

/** A zero with a slash is often read as 6 or 8. These are the places in a date where neither can stand. */
const SLASHED_ZERO =
  /(?<!\d)[68](?=\d([./])\d\d\1(2[068])?\d\d)|(?<=\d\d[./])[68](?=\d[./]2[068]\d\d)|(?<=\d[./-]\d\d[./-]2)[68](?=\d\d(?!\d|:|[.h]\d))/g;

/** A date or a time in which a zero may have been read as the letter. */
const WITH_LETTER_O =
  /2[o0][\do]{2}([./-])[\do]{2}\1[\do]{2}|[\do]{1,2}([./-])[\do]{1,2}\2(2[o0])?[\do]{2}|\d[\do]?:[\do]{2}|2o[12]\d/g;

const B_FOR_EIGHT = /(?<=\b\d)b(?=[./-]\d)|(?<=\d[./-](20)?\d)b\b/g;

const MISREAD_MONTHS: Record<string, string> = {
  har: 'mar',
  hay: 'may',
  ju1: 'jul',
  '0ct': 'oct',
  n0v: 'nov',
};
const MISREAD_MONTH = new RegExp(`(?<![a-z])(${Object.keys(MISREAD_MONTHS).join('|')})`, 'g');

function existing(...candidates: [year: string, month: string | number, day: string][]): CalendarDate[] {
  const twoDigits = (part: string | number) => String(part).padStart(2, '0');
  const dates = candidates.map(
    ([year, month, day]) =>
      calendarDateSchema.safeParse(`${year.padStart(4, '20')}-${twoDigits(month)}-${twoDigits(day)}`).data,
  );
  return [...new Set(dates)].filter((date) => date !== undefined);
}

function inOrder(a: string, b: string, c: string, order: DateOrder, separator: string): CalendarDate[] {
  if (order === 'mdy') return existing([c, a, b], [c, b, a]);
  if (order === 'ymd' && a.length === 2 && c.length === 2) {
    return separator === '-' ? existing([a, b, c], [c, b, a]) : existing([c, b, a], [a, b, c]);
  }
  // Only tills that write the American way put the month first, and they use no stops.
  return separator === '.' ? existing([c, b, a]) : existing([c, b, a], [c, a, b]);
}

/** From 1 for January; 0 for a word that is no month. */
function monthNamed(word: string, languages: readonly Language[]): number {
  const begins = (forms: string) => forms.split(' ').some((name) => name.startsWith(word));
  return languages.map(({ months }) => entriesOf(months).findIndex(begins) + 1).find(Boolean) ?? 0;
}

/** The dates of a row, from left to right. */
export function datesIn(row: Row, order: DateOrder, languages: readonly Language[]): PrintedDate[] {
  let text = withDigitsRepaired(row.folded)
    .replace(WITH_LETTER_O, (found) => found.replaceAll('o', '0'))
    .replace(SLASHED_ZERO, '0')
    .replace(B_FOR_EIGHT, '8')
    .replace(MISREAD_MONTH, (month) => MISREAD_MONTHS[month] ?? month);
  const dates: PrintedDate[] = [];

  /** What one pattern has taken for a date is hidden from the patterns after it. */
  function take(pattern: RegExp, read: (...parts: string[]) => CalendarDate[], isLoose = false) {
    for (const match of text.matchAll(pattern)) {
      const readings = read(...match.slice(1));
      if (readings.length === 0) continue;
      const form = isLoose ? 'loose' : /\d{4}|[a-z]/.test(match[0]) ? 'full' : 'short';
      const [start, end] = [match.index, match.index + match[0].length];
      dates.push({ readings, confidence: confidenceOf(row, match), form, start, end });
      text = text.replace(match[0], '#'.repeat(match[0].length));
    }
  }

  take(YEAR_FIRST, (year, month, day) => existing([year, month, day]));
  take(YEAR_LAST, (a, separator, b, c) => inOrder(a, b, c, order, separator));
  take(DAY_THEN_NAME, (day, name, year) => existing([year, monthNamed(name, languages), day]));
  take(NAME_THEN_DAY, (name, day, year) => existing([year, monthNamed(name, languages), day]));
  take(NAME_AND_DIGITS, (name, day, year) => existing([year, monthNamed(name, languages), day]), true);
  take(LOOSE_YEAR_LAST, (a, b, year) => inOrder(a, b, year, order, '.'), true);
  take(LOOSE_YEAR_FIRST, (year, month, day) => existing([year, month, day]), true);
  take(SIX_DIGITS, (a, gap, b, otherGap, c) => inOrder(a, b, c, order, gap || otherGap || '-'), true);
  take(sixDigitsLabelled(languages), (a, b, c) => inOrder(a, b, c, order, '-'), true);
  if (TIME.test(text)) take(THREE_PAIRS, (a, b, c) => inOrder(a, b, c, order, ' '), true);
  return dates.sort((a, b) => a.start - b.start);
}
