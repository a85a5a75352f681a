import type { Instant } from '../calendar';
import { cardRefusal, type CardTransaction, isRefund, resembles } from '../cards';
import { commonRefusal } from '../refusal';
import type { Decision } from '../tasks';
import { claimRefusal } from './claimRefusal';
import { categoryOf, type ClaimTerms, payrollAmounts } from './claimTotals';
import type { Expense, ExpenseEntry } from './Expense';
import { type ClaimHeading, type ExpenseClaim, isClaimOpen, MAX_CLAIM_EXPENSES } from './ExpenseClaim';
import { blocksSubmission, type ClaimFacts, reviewClaim } from './reviewClaim';

export const newClaim = (
  start: ClaimHeading & Pick<ExpenseClaim, 'id' | 'userId' | 'createdAt'>,
): ExpenseClaim => ({
  ...start,
  status: 'draft',
  expenses: [],
  tripIds: [],
  takenOffCardTxIds: [],
  submission: null,
  decision: null,
  payrollExportId: null,
});

export function requireOpen(claim: ExpenseClaim): ExpenseClaim {
  if (!isClaimOpen(claim)) throw claimRefusal('closed');
  return claim;
}

export const expenseIn = (claim: ExpenseClaim, id: string) =>
  claim.expenses.find((expense) => expense.id === id) ?? null;

function withExpense(claim: ExpenseClaim, expense: Expense): ExpenseClaim {
  const expenses = expenseIn(claim, expense.id)
    ? claim.expenses.map((other) => (other.id === expense.id ? expense : other))
    : [...claim.expenses, expense];
  if (expenses.length > MAX_CLAIM_EXPENSES)
    throw claimRefusal('too-many-expenses', { limit: MAX_CLAIM_EXPENSES });
  return { ...claim, expenses: expenses.sort((a, b) => a.date.localeCompare(b.date)) };
}

/** Adds an expense, or changes one and keeps its card match. */
export function enterExpense(claim: ExpenseClaim, id: string, entry: ExpenseEntry, terms: ClaimTerms) {
  if (!categoryOf(entry, terms)) throw claimRefusal('unknown-category', { name: entry.merchant });
  const { cardTxId = null, cardCharge = null } = expenseIn(claim, id) ?? {};
  if (cardCharge && isRefund(cardCharge) !== isRefund(entry)) throw cardRefusal('refund-mismatch');
  return withExpense(claim, {
    ...entry,
    id,
    claimId: claim.id,
    cardTxId,
    cardCharge,
    paidBy: cardTxId ? 'company_card' : entry.paidBy,
    declaredPaidBy: entry.paidBy,
  });
}

export const withoutExpense = (claim: ExpenseClaim, id: string): ExpenseClaim => ({
  ...claim,
  expenses: claim.expenses.filter((expense) => expense.id !== id),
});

/** One transaction to one expense, which the card has then paid. Matching the same pair again changes nothing. */
export function matchCard(claim: ExpenseClaim, expenseId: string, transaction: CardTransaction) {
  const expense = expenseIn(claim, expenseId);
  if (!expense || transaction.userId !== claim.userId) throw commonRefusal('not-found');
  if (expense.cardTxId === transaction.id) return { claim, transaction };
  // On a claim that is handed in, a match must neither change what is paid out nor hide another purchase.
  const homeAmount = claim.submission?.totals.homeAmounts[expenseId]?.amount ?? null;
  if (expense.paidBy === 'employee' || !resembles(transaction, { ...expense, homeAmount }))
    requireOpen(claim);
  if (expense.cardTxId) throw cardRefusal('expense-matched');
  if (transaction.matchedExpenseId) throw cardRefusal('transaction-matched');
  if (isRefund(transaction) !== isRefund(expense)) throw cardRefusal('refund-mismatch');

  const { date, merchant, amount, originalAmount } = transaction;
  return {
    claim: withExpense(claim, {
      ...expense,
      paidBy: 'company_card',
      cardTxId: transaction.id,
      cardCharge: { date, merchant, amount, originalAmount },
    }),
    transaction: { ...transaction, matchedExpenseId: expense.id, claimId: claim.id },
  };
}

export const unmatchCard = (claim: ExpenseClaim, expense: Expense) =>
  withExpense(claim, { ...expense, paidBy: expense.declaredPaidBy, cardTxId: null, cardCharge: null });

/** Freezes the totals with their rates, or refuses for the first thing that blocks. */
export function submittedClaim(facts: ClaimFacts, terms: ClaimTerms, at: Instant): ExpenseClaim {
  const { claim, totals } = facts;
  const blocker = reviewClaim(facts, terms).find(blocksSubmission);
  if (blocker) {
    const { kind, item } = blocker;
    throw claimRefusal(
      kind,
      item ? { name: item.name, date: item.date, currency: item.amount?.currency ?? terms.currency } : {},
    );
  }
  const payroll = payrollAmounts(claim.expenses, totals, terms);
  return { ...claim, status: 'submitted', submission: { at, totals, payroll }, decision: null };
}

/** A rejection thaws the totals, since the claim can be changed again. */
export const decidedClaim = (claim: ExpenseClaim, decision: Decision): ExpenseClaim => ({
  ...claim,
  status: decision.outcome,
  decision,
  submission: decision.outcome === 'approved' ? claim.submission : null,
});
