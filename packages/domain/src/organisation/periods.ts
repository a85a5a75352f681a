import { z } from 'zod';
import {
  addDays,
  type CalendarDate,
  calendarDateSchema,
  type DateRange,
  dayOfMonth,
  daysBetween,
  monthAround,
  weekAround,
} from '../calendar';

export const periodsSchema = z.discriminatedUnion('every', [
  z.strictObject({ every: z.enum(['month', 'half-month', 'week']) }),
  z.strictObject({ every: z.literal('two-weeks'), from: calendarDateSchema }),
]);

/** How the calendar is cut into reporting periods. None is longer than 31 days. */
export type Periods = z.infer<typeof periodsSchema>;

export function periodAround(date: CalendarDate, periods: Periods): DateRange {
  switch (periods.every) {
    case 'month':
      return monthAround(date);
    case 'week':
      return weekAround(date);
    case 'half-month': {
      const { from, to } = monthAround(date);
      return dayOfMonth(date) <= 15 ? { from, to: addDays(from, 14) } : { from: addDays(from, 15), to };
    }
    case 'two-weeks': {
      const from = addDays(periods.from, Math.floor(daysBetween(periods.from, date) / 14) * 14);
      return { from, to: addDays(from, 13) };
    }
  }
}

export const periodBefore = (period: DateRange, periods: Periods) =>
  periodAround(addDays(period.from, -1), periods);
export const periodAfter = (period: DateRange, periods: Periods) =>
  periodAround(addDays(period.to, 1), periods);

/** The whole periods that hold any date of the range, in order. */
export function periodsIn({ from, to }: DateRange, periods: Periods): DateRange[] {
  const found: DateRange[] = [];
  for (let date = from; date <= to;) {
    const period = periodAround(date, periods);
    found.push(period);
    date = addDays(period.to, 1);
  }
  return found;
}
