import type { CalendarDate } from '../calendar';
import { minus, plus } from './Amount';
import type { Ledger } from './ledger';
import { isUnapprovedOn, type Line, linesOf, sumLines, type Totals, totalsBy } from './Line';
import type { Settlement } from './Settlement';

/** The balances at the end of a date. */
export interface BalancesOnDate {
  date: CalendarDate;
  basis: 'approved' | 'reported' | 'forecast';
  totals: Totals;
  /** The part of each total that waits for a decision: unapproved days, and in a forecast pending applications too. */
  undecided: Totals;
}

const sumsOf = (lines: readonly Line[]) => totalsBy((balance) => sumLines(linesOf(lines, balance)));

/** For a date of that settlement's period: the figures as they were approved. */
export function settledBalancesOn(date: CalendarDate, { totals, lines }: Settlement): BalancesOnDate {
  const since = sumsOf(lines.filter((line) => line.date > date));
  return {
    date,
    basis: 'approved',
    totals: totalsBy((balance) => minus(totals[balance], since[balance])),
    undecided: sumsOf([]),
  };
}

/** For a date after the last settlement, within the ledger's forecast. */
export function balancesOn(
  date: CalendarDate,
  { asOf, broughtForward, lines, forecast }: Ledger,
): BalancesOnDate {
  const counted = [...lines, ...(date > asOf ? forecast : [])].filter((line) => line.date <= date);
  const sums = sumsOf(counted);
  return {
    date,
    basis: date > asOf ? 'forecast' : 'reported',
    totals: totalsBy((balance) => plus(broughtForward[balance], sums[balance])),
    undecided: sumsOf(counted.filter((line) => line.state === 'pending' || isUnapprovedOn(date, line))),
  };
}
