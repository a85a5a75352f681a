import type { CalendarDate } from '../calendar';
import type { Amount } from './Amount';
import type { Account } from './Line';

/** A figure from payroll. Only the import writes one. */
export interface Adjustment {
  id: string;
  balance: Account;
  /**
   * An opening stands on the morning of `balancesFrom`. A reconciliation is the difference to payroll's own
   * figure for the end of its date.
   */
  kind: 'opening' | 'correction' | 'payout' | 'reconciliation';
  date: CalendarDate;
  amount: Amount;
  /** The lot of vacation days. Without one, days are added to this year's, and taken in the policy's order. */
  year: number | null;
  /** For an opening, what the lot held when it was granted. */
  granted: Amount | null;
  /** The lot's last day, where it differs from the policy's. */
  expires: CalendarDate | null;
  reason: string;
  author: string;
}
