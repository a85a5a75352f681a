import {
  type CalendarDate,
  dateAt,
  type DateRange,
  type Instant,
  monthKey,
  timeAt,
  yearOf,
} from '@hourwell/domain/calendar';
import { formatMinutes } from '@hourwell/domain/minutes';
import { decimalsOf, decimalText, majorUnits, type Money } from '@hourwell/domain/money';
import moment from 'moment';
import 'moment/locale/sv';
import type { Language } from './defineTexts';

const LOCALES: Record<Language, string> = { en: 'en-GB', sv: 'sv-SE' };

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Making a number format is slow on a phone, so each is made once. */
function numberFormat(language: Language, options: Intl.NumberFormatOptions) {
  const key = language + JSON.stringify(options);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(LOCALES[language], options);
  numberFormats.set(key, format);
  return format;
}

export const formatNumber = (language: Language, value: number, mostDecimals = 2, leastDecimals = 0) =>
  numberFormat(language, { maximumFractionDigits: mostDecimals, minimumFractionDigits: leastDecimals })
    .format(value)
    .replace('-', '−');

/** No line breaks between a day and its month. */
export const formatDate = (language: Language, date: CalendarDate, pattern = 'D MMM YYYY') =>
  moment.utc(Date.parse(date)).locale(language).format(pattern.replace('D M', 'D\u00a0M'));

/** A running time, `1:05:09`. */
export function formatStopwatch(ms: number) {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  return `${formatMinutes(Math.floor(seconds / 60))}:${String(seconds % 60).padStart(2, '0')}`;
}

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Dates and numbers in the reader's language. Instants are shown in the organisation's zone. */
export function createFormat(language: Language, zone: string, thisYear: number) {
  const spell = (date: CalendarDate, pattern: string) => capitalised(formatDate(language, date, pattern));
  const inSentence = (date: CalendarDate, pattern: string) =>
    formatDate(language, date, yearOf(date) === thisYear ? pattern : `${pattern} YYYY`);
  const dated = (date: CalendarDate, pattern: string) => capitalised(inSentence(date, pattern));
  const withDecimalMark = (text: string) => (language === 'sv' ? text.replace('.', ',') : text);

  return {
    /** `7 Jan`; here and below, with the year when it is not this one. */
    date: (date: CalendarDate) => dated(date, 'D MMM'),
    /** `Thu 7 Jan` */
    day: (date: CalendarDate) => dated(date, 'ddd D MMM'),
    /** `Thursday 7 January` */
    longDay: (date: CalendarDate) => dated(date, 'dddd D MMMM'),
    /** `Thu` */
    weekday: (date: CalendarDate) => spell(date, 'ddd'),
    /** `January 2027` */
    month: (date: CalendarDate) => spell(date, 'MMMM YYYY'),
    /** `Jan` */
    shortMonth: (date: CalendarDate) => spell(date, 'MMM'),
    /** `3–5 May`, `28 Apr – 2 May` */
    range({ from, to }: DateRange) {
      if (from === to) return dated(to, 'D MMM');
      if (monthKey(from) === monthKey(to)) return `${spell(from, 'D')}–${dated(to, 'D MMM')}`;
      if (yearOf(from) === yearOf(to)) return `${spell(from, 'D MMM')} – ${dated(to, 'D MMM')}`;
      return `${spell(from, 'D MMM YYYY')} – ${spell(to, 'D MMM YYYY')}`;
    },
    /** `08:05` */
    time: (at: Instant): string => timeAt(at, zone),
    /** `Thu 7 Jan 08:05` */
    dayAndTime: (at: Instant) => `${inSentence(dateAt(at, zone), 'ddd D MMM')} ${timeAt(at, zone)}`,
    /** `5 minutes ago`, `in 2 days` */
    relative: (at: Instant, now: Instant) => moment(at).locale(language).from(now),
    number: (value: number, mostDecimals?: number, leastDecimals?: number) =>
      formatNumber(language, value, mostDecimals, leastDecimals),
    /** `1 234,50 SEK`. The code, since `kr` could be any of four currencies. */
    money(amount: Money) {
      const decimals = decimalsOf(amount.currency);
      return `${formatNumber(language, majorUnits(amount), decimals, decimals)}\u00a0${amount.currency}`;
    },
    /** As a person would type it into a field: `1234,50`. */
    typedMoney: (amount: Money) => withDecimalMark(decimalText(amount)),
    typedNumber: (value: number) => withDecimalMark(String(value)),
  };
}

export type Format = ReturnType<typeof createFormat>;
