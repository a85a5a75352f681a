import moment from 'moment-timezone';
import { z } from 'zod';
import { twoDigits } from './twoDigits';

export const calendarDateSchema = z.iso
  .date()
  .regex(/^(19|20)/)
  .brand<'CalendarDate'>();

/** A day on the wall calendar, `YYYY-MM-DD`. It has no zone, and compares as text. */
export type CalendarDate = z.infer<typeof calendarDateSchema>;

export const calendarDate = (text: string) => calendarDateSchema.parse(text);

const MS_PER_DAY = 86_400_000;
const SHORTEST_MONTH = 28;

// Stepping through days is the ledger's inner loop, so it counts on UTC midnights without moment.
function atUtcMidnight(ms: number) {
  const day = new Date(ms);
  return `${day.getUTCFullYear()}-${twoDigits(day.getUTCMonth() + 1)}-${twoDigits(day.getUTCDate())}` as CalendarDate;
}

/** A month or day past its end rolls over, so day 0 is the last day of the month before. */
export const dateOf = (year: number, month: number, day: number) =>
  atUtcMidnight(Date.UTC(year, month - 1, day));

export function addDays(date: CalendarDate, days: number) {
  const day = Math.floor(dayOfMonth(date) + days);
  return day >= 1 && day <= SHORTEST_MONTH
    ? (`${date.slice(0, 8)}${twoDigits(day)}` as CalendarDate)
    : atUtcMidnight(Date.parse(date) + days * MS_PER_DAY);
}

/** Keeps within the month reached: a month after 31 January is the last of February. */
export const addMonths = (date: CalendarDate, months: number) =>
  atUtcMidnight(moment.utc(Date.parse(date)).add(months, 'months').valueOf());

/** How many days later `to` is than `from`. */
export const daysBetween = (from: CalendarDate, to: CalendarDate) =>
  (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;

/** Monday is 1 and Sunday 7. */
export const isoWeekday = (date: CalendarDate) => new Date(date).getUTCDay() || 7;

export const isoWeek = (date: CalendarDate) => moment.utc(Date.parse(date)).isoWeek();
export const yearOf = (date: CalendarDate) => Number(date.slice(0, 4));
export const monthOf = (date: CalendarDate) => Number(date.slice(5, 7));
/** `YYYY-MM` */
export const monthKey = (date: CalendarDate) => date.slice(0, 7);
export const dayOfMonth = (date: CalendarDate) => Number(date.slice(8));

export const earlierDate = (a: CalendarDate, b: CalendarDate) => (a < b ? a : b);
export const laterDate = (a: CalendarDate, b: CalendarDate) => (a > b ? a : b);
