import type { CalendarDate } from '../calendar';
import type { Amount } from './Amount';
import type { VacationPolicy } from './Policy';
import type { LeaveYearOutlook } from './vacation/outlook';
import type { BalanceWarning } from './warnings';

/** In minutes. */
export interface TimeSummary {
  value: number;
  /** The part of the value that no approved report holds yet. */
  unapproved: number;
  /** Approved and requested leave that is still to be charged; zero or below. */
  booked: number;
  pending: number;
  max: number | null;
  min: number | null;
}

/** In minutes. The value is this calendar year's. */
export interface OvertimeSummary {
  value: number;
  unapproved: number;
  thisMonth: number;
  monthLimit: number | null;
  yearLimit: number | null;
}

/** In days. */
export interface VacationSummary {
  /** Paid days in hand today, booked ones included. */
  value: Amount;
  thisYear: LeaveYearOutlook;
  /** Null for someone who leaves before it. */
  nextYear: LeaveYearOutlook | null;
  /** The days in hand by leave year, oldest first. Days that have been saved have a last day. */
  lots: { year: number; left: Amount; unbooked: Amount; lastDay: CalendarDate | null }[];
  unpaidToBook: Amount;
  /** Where days are earned a year ahead: those earned so far, which cannot be spent yet. */
  earnedForNextYear: Amount | null;
  policy: VacationPolicy;
}

export interface BalanceSummary {
  asOf: CalendarDate;
  /** The first date for which there are balances. */
  from: CalendarDate;
  approvedThrough: CalendarDate | null;
  /** Flex and vacation are null where the policy does not keep them. */
  flex: TimeSummary | null;
  vacation: VacationSummary | null;
  comp: TimeSummary;
  overtime: OvertimeSummary;
  /** A workday that has time on it, but does not count until it is over. */
  underway: { worked: number; target: number } | null;
  warnings: BalanceWarning[];
}
