import {
  addDays,
  addMonths,
  type DateRange,
  dayCount,
  earlierDate,
  isWithin,
  monthAround,
  monthOf,
  sharedDates,
  yearOf,
} from '../../calendar';
import type { Terms } from '../../people';
import { type Amount, amountOf, numberOf, plus, ratio, sumAmounts, times } from '../Amount';
import type { Employment } from '../Facts';
import type { VacationPolicy } from '../Policy';

/** A grant and its arithmetic. */
export interface Entitlement {
  /** A whole year's days, weighted over the terms that held. */
  annual: Amount;
  /** The share of the earning year in employment. */
  served: number;
  of: number;
  unit: 'days' | 'months';
  /** Calendar days that earned nothing. */
  absent: number;
  exact: Amount;
  days: Amount;
}

/** Each day is its share of its own month. */
function monthsIn({ from, to }: DateRange): Amount {
  if (from > to) return 0;
  const month = monthAround(from);
  const share = ratio(dayCount({ from, to: earlierDate(to, month.to) }), dayCount(month));
  return plus(share, monthsIn({ from: addDays(month.to, 1), to }));
}

function germanTwelfths({ hired }: Employment, employed: DateRange, year: DateRange) {
  if (addMonths(hired, 6) <= employed.to && addMonths(year.from, 6) <= employed.to) return 12;
  const monthsBefore = (yearOf(employed.from) - yearOf(hired)) * 12 + monthOf(employed.from) - monthOf(hired);
  const monthEnds = Array.from({ length: 14 }, (_, month) =>
    addDays(addMonths(hired, monthsBefore + month), -1),
  );
  return monthEnds.filter((end) => isWithin(end, employed)).length;
}

function annualDays(terms: Terms, policy: VacationPolicy) {
  const days = amountOf(policy.enabled ? (terms.annualDays ?? policy.annualDays) : 0);
  return policy.counting === 'net' ? times(days, ratio(amountOf(Math.min(terms.daysPerWeek, 5)), 5)) : days;
}

function rounded(exact: Amount, { rounding }: VacationPolicy): Amount {
  const days = numberOf(exact);
  return rounding === 'up' || (rounding === 'upFromHalf' && days % 1 >= 0.5) ? Math.ceil(days) : exact;
}

interface EarningYear {
  dates: DateRange;
  notEarning: number;
  policy: VacationPolicy;
  policyOf(terms: Terms): VacationPolicy;
}

/** The days that an earning year gives. Employment is taken to go on unless `left` is set. */
export function entitlement(
  person: Employment,
  { dates, notEarning, policy, policyOf }: EarningYear,
): Entitlement {
  const byMonths = policy.proRata === 'germanTwelfths';
  const [of, unit] = byMonths ? [12, 'months' as const] : [dayCount(dates), 'days' as const];
  const employed = sharedDates(dates, { from: person.hired, to: person.left ?? dates.to });
  if (!employed) return { annual: 0, served: 0, of, unit, absent: 0, exact: 0, days: 0 };

  const measure = byMonths ? monthsIn : dayCount;
  const weighted = person.terms.map((terms, index) => {
    const next = person.terms[index + 1];
    const stretch = sharedDates(employed, {
      from: index === 0 ? employed.from : terms.from,
      to: next ? addDays(next.from, -1) : employed.to,
    });
    return stretch ? times(annualDays(terms, policyOf(terms)), measure(stretch)) : 0;
  });
  const annual = ratio(sumAmounts(weighted), measure(employed));
  const served = byMonths ? germanTwelfths(person, employed, dates) : dayCount(employed);
  const absent = Math.min(notEarning, dayCount(employed));
  const exact = times(
    times(annual, ratio(served, of)),
    ratio(dayCount(employed) - absent, dayCount(employed)),
  );
  return { annual, served, of, unit, absent, exact, days: rounded(exact, policy) };
}
