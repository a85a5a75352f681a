import { type CalendarDate, type DateRange, datesIn } from '@hourwell/domain/calendar';

/** `YYYY-MM` */
export const monthKey = (date: CalendarDate) => date.slice(0, 7);

export const monthsOf = (dates: readonly CalendarDate[]) => [...new Set(dates.map(monthKey))];

export const monthsIn = (ranges: readonly DateRange[]) => monthsOf(ranges.flatMap(datesIn));
