import type { CalendarDate } from '../calendar';
import type { Money } from '../money';

/** What a receipt, an expense and a card transaction each say about one payment. */
export interface Purchase {
  date: CalendarDate;
  merchant: string;
  /** Negative for a refund. */
  amount: Money;
}

/** A line on the company card's statement. `amount` is what the card was charged. */
export interface CardTransaction extends Purchase {
  id: string;
  userId: string;
  /** The amount in the merchant's currency, where the statement gives it. */
  originalAmount: Money | null;
  matchedExpenseId: string | null;
  /** The claim that holds the matched expense. */
  claimId: string | null;
}
