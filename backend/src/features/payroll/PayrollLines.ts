import type { PayrollLine } from '@hourwell/domain/balances';
import type { CalendarDate, DateRange } from '@hourwell/domain/calendar';
import type { PaidBy } from '@hourwell/domain/claims';
import type { Money } from '@hourwell/domain/money';
import type { Dimensions } from '@hourwell/domain/organisation';

/** A correction belongs to a period that was approved earlier. Negative minutes take back what was exported. */
export interface TimeLine {
  date: CalendarDate;
  payrollCode: string;
  dimensions: Dimensions;
  minutes: number;
  correction: boolean;
}

export interface AbsenceLine {
  date: CalendarDate;
  payrollCode: string;
  minutes: number;
  scheduledMinutes: number;
  /** 1, or -1 for a date that is taken back; 0 for the night shift in which an absence begins. */
  days: number;
  correction: boolean;
}

export interface ClaimLine {
  claimId: string;
  title: string;
  payrollCode: string;
  amount: Money;
}

/** An expense or a trip, for the books. `amount` is in the home currency. */
export interface CostLine {
  claimId: string;
  date: CalendarDate;
  category: string;
  text: string;
  paidBy: PaidBy;
  amount: Money;
  original: Money;
  vat: Money | null;
  kilometres: number | null;
  dimensions: Dimensions;
}

export interface UnreportedLine extends DateRange {
  status: 'not submitted' | 'rejected' | 'waiting for approval';
  manager: string;
}

/** Time or a claim that a deactivated person entered and can no longer submit. */
export interface LockedOutLine {
  date: CalendarDate;
  time: Pick<TimeLine, 'payrollCode' | 'minutes'> | null;
  claim: Pick<ClaimLine, 'title' | 'amount'> | null;
}

export interface PayrollLines {
  time: TimeLine[];
  absence: AbsenceLine[];
  balances: PayrollLine[];
  claims: ClaimLine[];
  costs: CostLine[];
  unreported: UnreportedLine[];
  lockedOut: LockedOutLine[];
}
