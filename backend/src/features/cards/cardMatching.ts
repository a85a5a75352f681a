import type { InputOf } from '@hourwell/api';
import type { matchTransaction, setTransactionLink, unmatchTransaction } from '@hourwell/api/cards';
import { cardRefusal } from '@hourwell/domain/cards';
import { type ExpenseClaim, matchCard, unmatchCard } from '@hourwell/domain/claims';
import { commonRefusal } from '@hourwell/domain/refusal';
import type { CallContext, Database, Transaction } from '../../server';
import { changeClaim, ownClaim } from '../claims/claimAccess';
import { putClaim } from '../claims/claimRepository';
import { findCardTransaction, putCardTransaction, releaseCardTransaction } from './cardRepository';

export async function ownTransaction(db: Database, userId: string, id: string) {
  const transaction = await findCardTransaction(db, id);
  if (transaction?.userId !== userId) throw commonRefusal('not-found');
  return transaction;
}

/** The claim and the transaction are written together, so of two matches at once only one stands. */
export async function matchExpense(
  tx: Transaction,
  claim: ExpenseClaim,
  expenseId: string,
  cardTxId: string,
) {
  const matched = matchCard(claim, expenseId, await ownTransaction(tx, claim.userId, cardTxId));
  putCardTransaction(tx, matched.transaction);
  return matched.claim;
}

export async function match(ctx: CallContext, { id, claimId, expenseId }: InputOf<typeof matchTransaction>) {
  await ctx.db.transaction(async (db) => {
    const claim = await ownClaim({ ...ctx, db }, claimId);
    putClaim(db, await matchExpense(db, claim, expenseId, id));
  });
  return { id };
}

export async function unmatch(ctx: CallContext, { id, claimId }: InputOf<typeof unmatchTransaction>) {
  await changeClaim(ctx, claimId, async ({ db }, claim) => {
    const expense = claim.expenses.find(({ cardTxId }) => cardTxId === id);
    if (!expense) return claim;
    await releaseCardTransaction(db, id);
    return unmatchCard(claim, expense);
  });
  return { id };
}

export async function setLink(ctx: CallContext, { id, claimId, linked }: InputOf<typeof setTransactionLink>) {
  await changeClaim(ctx, claimId, async ({ db }, claim) => {
    const transaction = await ownTransaction(db, claim.userId, id);
    if (transaction.matchedExpenseId) throw cardRefusal('transaction-matched');
    const others = claim.takenOffCardTxIds.filter((other) => other !== id);
    return { ...claim, takenOffCardTxIds: linked ? others : [...others, id] };
  });
  return { id };
}
