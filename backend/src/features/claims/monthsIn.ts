import { type CalendarDate, type DateRange, datesIn } from '@hourwell/domain/calendar';

/** `YYYY-MM` */
export const monthKey = (date: CalendarDate) => date.slice(0, 7);

export const monthsIn = (ranges: readonly DateRange[]) => [...new Set(ranges.flatMap(datesIn).map(monthKey))];
