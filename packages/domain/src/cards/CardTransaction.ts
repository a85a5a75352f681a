import type { CalendarDate } from '../calendar';
import type { Money } from '../money';

/** What an expense and a card transaction each say about one payment. */
export interface Payment {
  date: CalendarDate;
  merchant: string;
  /** Negative for a refund. */
  amount: Money;
}

/** A line on the company card's statement. `amount` is what the card was charged. */
export interface CardCharge extends Payment {
  /** The amount in the merchant's currency, where the statement gives it. */
  originalAmount: Money | null;
}

export interface CardTransaction extends CardCharge {
  id: string;
  userId: string;
  /** The card issuer's own, where the statement gives one. */
  reference: string | null;
  matchedExpenseId: string | null;
  /** The claim that holds the matched expense. */
  claimId: string | null;
}

export const isRefund = ({ amount }: Pick<Payment, 'amount'>) => amount.minor < 0;
