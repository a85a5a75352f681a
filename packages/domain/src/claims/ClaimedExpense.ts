import { type CardCharge, likeliestFirst, type Payment, resembles, type ValuedPayment } from '../cards';
import { isSamePurchase } from '../receipts';
import { type ClaimTerms, homeAmountOf } from './claimTotals';
import type { RateTable } from './exchangeRates';
import type { Expense } from './Expense';
import { type ClaimStatus, type ExpenseClaim, isClaimOpen } from './ExpenseClaim';

/** An expense as it is named outside its own claim. */
export interface ClaimedExpense
  extends ValuedPayment, Pick<Expense, 'id' | 'paidBy' | 'cardTxId' | 'cardCharge'> {
  claim: { id: string; title: string; status: ClaimStatus };
}

export const claimedExpenses = (
  claims: ExpenseClaim[],
  rates: RateTable,
  terms: ClaimTerms,
): ClaimedExpense[] =>
  claims.flatMap(({ submission, expenses, ...claim }) =>
    expenses.map(({ id, date, merchant, amount, paidBy, cardTxId, cardCharge }) => {
      const home = submission?.totals.homeAmounts[id] ?? homeAmountOf({ amount, date }, rates, terms);
      return {
        id,
        date,
        merchant,
        amount,
        paidBy,
        cardTxId,
        cardCharge,
        homeAmount: home?.amount ?? null,
        claim: { id: claim.id, title: claim.title, status: claim.status },
      };
    }),
  );

const asPurchase = ({ merchant, date, amount }: Payment) => ({ merchant, date, total: amount });

/** Another expense with the same merchant, date and amount. Two card transactions prove two purchases. */
export const duplicateOf = (
  expense: Payment & Pick<Expense, 'id' | 'cardTxId'> & { claimId: string | null },
  others: ClaimedExpense[],
): ClaimedExpense | null =>
  others.find(
    (other) =>
      (other.id !== expense.id || other.claim.id !== expense.claimId) &&
      other.date === expense.date &&
      !(other.cardTxId && expense.cardTxId) &&
      isSamePurchase(asPurchase(other), asPurchase(expense)),
  ) ?? null;

/** An expense that was handed in as paid by the employee, although the card seems to have paid it. */
export function reimbursedLookalike(charge: CardCharge, expenses: ClaimedExpense[]): ClaimedExpense | null {
  const lookalikes = expenses.filter(
    (expense) => expense.paidBy === 'employee' && !isClaimOpen(expense.claim) && resembles(charge, expense),
  );
  return likeliestFirst(charge, lookalikes)[0] ?? null;
}

/**
 * The expenses that a transaction can still be matched to, likeliest first. A statement may come after the
 * claim was handed in, and then finds the card expense that it resembles.
 */
export const matchCandidates = (charge: CardCharge, expenses: ClaimedExpense[]) =>
  likeliestFirst(
    charge,
    expenses.filter(
      (expense) =>
        expense.cardTxId === null &&
        (isClaimOpen(expense.claim) || (expense.paidBy === 'company_card' && resembles(charge, expense))),
    ),
  );
