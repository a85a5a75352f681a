import { type CalendarDate, type DateRange, datesIn } from '@hourwell/domain/calendar';

/** The months, as `YYYY-MM`, in which the dates lie. */
export const monthsOf = (dates: readonly CalendarDate[]) => [
  ...new Set(dates.map((date) => date.slice(0, 7))),
];

export const monthsIn = (ranges: readonly DateRange[]) => monthsOf(ranges.flatMap(datesIn));
