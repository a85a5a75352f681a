import type { DateRange } from '@hourwell/domain/calendar';
import { periodAfter, periodAround, type Periods } from '@hourwell/domain/organisation';

/** Every period that holds a date of the range, oldest first. */
export function periodsIn({ from, to }: DateRange, periods: Periods): DateRange[] {
  const found: DateRange[] = [];
  for (
    let period = periodAround(from, periods);
    period.from <= to && from <= to;
    period = periodAfter(period, periods)
  )
    found.push(period);
  return found;
}
