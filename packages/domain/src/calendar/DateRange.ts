import {
  addDays,
  type CalendarDate,
  dateOf,
  daysBetween,
  earlierDate,
  isoWeekday,
  laterDate,
  monthKey,
  monthOf,
  yearOf,
} from './CalendarDate';

/** Both ends are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export const dayCount = ({ from, to }: DateRange) => Math.max(0, daysBetween(from, to) + 1);

export function datesIn({ from, to }: DateRange) {
  const dates: CalendarDate[] = [];
  for (let date = from; date <= to; date = addDays(date, 1)) dates.push(date);
  return dates;
}

export const isWithin = (date: CalendarDate, { from, to }: DateRange) => from <= date && date <= to;

/** The dates that two ranges share, or null when they share none. */
export function sharedDates(a: DateRange, b: DateRange): DateRange | null {
  const shared = { from: laterDate(a.from, b.from), to: earlierDate(a.to, b.to) };
  return shared.from <= shared.to ? shared : null;
}

/** Monday to Sunday. */
export function weekAround(date: CalendarDate): DateRange {
  const from = addDays(date, 1 - isoWeekday(date));
  return { from, to: addDays(from, 6) };
}

export const monthAround = (date: CalendarDate): DateRange => ({
  from: dateOf(yearOf(date), monthOf(date), 1),
  to: dateOf(yearOf(date), monthOf(date) + 1, 0),
});

/** The whole months that the range touches. */
export function monthsIn({ from, to }: DateRange): DateRange[] {
  const month = monthAround(from);
  return from > to ? [] : [month, ...monthsIn({ from: addDays(month.to, 1), to })];
}

/** Each month that any of the ranges touches, once. */
export const monthKeysIn = (ranges: readonly DateRange[]) => [
  ...new Set(ranges.flatMap(monthsIn).map(({ from }) => monthKey(from))),
];
