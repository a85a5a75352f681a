import type { CalendarDate } from '../calendar';
import { type Amount, sumAmounts } from './Amount';
import type { Totals } from './Line';
import { type AbsenceTally, NO_ABSENCE } from './vacation/absenceTally';

/** One leave year's paid or unpaid days. */
export interface Lot {
  year: number;
  unpaid: boolean;
  granted: Amount;
  /** Below zero it is a debt, which the next days to come in repay. */
  left: Amount;
  /** The last day of its leave year. */
  ends: CalendarDate;
  /** The last day on which what was saved of it can be used. */
  expires: CalendarDate;
}

/** How the paid days in hand came about this leave year. The five add up to them, so `taken` is negative. */
export type YearSoFar = Record<'saved' | 'granted' | 'adjusted' | 'taken' | 'lapsed', Amount>;

/** Where the balances stand at the end of a date: all that the next day needs to know of the past. */
export interface Position {
  flex: Amount;
  comp: Amount;
  /** This calendar year's. */
  overtime: Amount;
  overtimeThisMonth: Amount;
  /** Oldest first. */
  lots: Lot[];
  /** The last leave year whose days have been given. */
  grantedYear: number | null;
  yearSoFar: YearSoFar;
  absent: AbsenceTally;
}

export const yearStartingWith = (saved: Amount): YearSoFar => ({
  saved,
  granted: 0,
  adjusted: 0,
  taken: 0,
  lapsed: 0,
});

export const emptyPosition = (): Position => ({
  flex: 0,
  comp: 0,
  overtime: 0,
  overtimeThisMonth: 0,
  lots: [],
  grantedYear: null,
  yearSoFar: yearStartingWith(0),
  absent: NO_ABSENCE,
});

export const copyOf = (position: Position): Position => ({
  ...position,
  lots: position.lots.map((lot) => ({ ...lot })),
  yearSoFar: { ...position.yearSoFar },
});

export const daysLeft = (lots: readonly Lot[], unpaid: boolean) =>
  sumAmounts(lots.filter((lot) => lot.unpaid === unpaid).map(({ left }) => left));

export const totalsOf = ({ flex, comp, overtime, lots }: Position): Totals => ({
  flex,
  vacation: daysLeft(lots, false),
  comp,
  overtime,
  unpaid: daysLeft(lots, true),
});
