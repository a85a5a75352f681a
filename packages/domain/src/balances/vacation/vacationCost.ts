import type { Terms } from '../../people';
import { type Amount, amountOf, ratio, times } from '../Amount';
import type { VacationPolicy } from '../Policy';
import type { Workday } from '../workdays';

/** The days that it costs to be away for `covered` of a date's scheduled minutes. */
export function vacationCost(day: Workday, covered: number, terms: Terms, policy: VacationPolicy): Amount {
  if (policy.counting === 'hours' && terms.minutesPerWeek > 0)
    return ratio(covered * 5, terms.minutesPerWeek);
  const wholeDay =
    policy.counting === 'gross' && terms.daysPerWeek > 0 ? ratio(5, amountOf(terms.daysPerWeek)) : 1;
  return times(wholeDay, ratio(covered, policy.partDays ? day.uncut : day.target));
}
