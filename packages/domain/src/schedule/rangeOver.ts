import { type CalendarDate, type DateRange, earlierDate, laterDate } from '../calendar';

/** From the earliest of the dates to the latest. There must be at least one. */
export const rangeOver = (dates: readonly CalendarDate[]): DateRange => ({
  from: dates.reduce(earlierDate),
  to: dates.reduce(laterDate),
});
