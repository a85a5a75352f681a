import { getExpenseHints } from '@hourwell/api/claims';
import { useDebounced } from '../../../data/useDebounced';
import { useRead } from '../../../data/useRead';
import { amountOf, type ExpenseValues } from './expenseValues';

/** The usual category for the merchant, and any expense that this one repeats. */
export function useExpenseHints(id: string, { claimId, date, currency, refund, ...typed }: ExpenseValues) {
  const merchant = useDebounced(typed.merchant.trim());
  const amount = amountOf({ amount: useDebounced(typed.amount), currency, refund });
  return useRead(
    getExpenseHints,
    { id, claimId, merchant, date, amount },
    { enabled: merchant !== '', offline: false },
  ).data;
}
