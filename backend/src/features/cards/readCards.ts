import type { CardTransactionView, FlaggedTransaction } from '@hourwell/api/cards';
import { bookingWindow, type CardTransaction, resembles } from '@hourwell/domain/cards';
import { claimedExpenses, matchCandidates, reimbursedLookalike } from '@hourwell/domain/claims';
import type { CallContext, Context } from '../../server';
import { listClaimsInMonths, listNewestOpenClaims } from '../claims/claimRepository';
import { monthsIn } from '../claims/monthsOf';
import { ratesFor } from '../claims/rateRepository';
import { ownTransaction } from './cardMatching';
import { pageUnmatched } from './cardRepository';

const MOST_CANDIDATES = 30;

/** One person's transactions. The flag is worked out on each reading, so it holds whichever came first. */
export async function flagLookalikes(
  { db, organisation }: Context,
  userId: string,
  transactions: CardTransaction[],
): Promise<FlaggedTransaction[]> {
  const months = monthsIn(transactions.map(({ date }) => bookingWindow({ from: date, to: date })));
  const expenses = claimedExpenses(await listClaimsInMonths(db, userId, months), {}, organisation);
  return transactions.map((transaction) => ({
    ...transaction,
    lookalike: reimbursedLookalike(transaction, expenses),
  }));
}

export async function readUnmatched(ctx: CallContext, { cursor }: { cursor: string | null }) {
  const { items, next } = await pageUnmatched(ctx.db, ctx.caller.id, cursor);
  return { items: await flagLookalikes(ctx, ctx.caller.id, items), next };
}

export async function readTransaction(
  ctx: CallContext,
  { id }: { id: string },
): Promise<CardTransactionView> {
  const [transaction, openClaims] = await Promise.all([
    ownTransaction(ctx.db, ctx.caller.id, id),
    listNewestOpenClaims(ctx.db, ctx.caller.id),
  ]);
  const [[flagged], rates] = await Promise.all([
    flagLookalikes(ctx, ctx.caller.id, [transaction]),
    ratesFor(ctx, openClaims),
  ]);
  const unmatched = transaction.matchedExpenseId ? [] : claimedExpenses(openClaims, rates, ctx.organisation);
  return {
    transaction: { ...transaction, lookalike: flagged?.lookalike ?? null },
    candidates: matchCandidates(transaction, unmatched)
      .slice(0, MOST_CANDIDATES)
      .map((expense) => ({ ...expense, likely: resembles(transaction, expense) })),
  };
}
