import { monthKeysIn } from '@hourwell/domain/calendar';
import type { CardTransactionView, FlaggedTransaction } from '@hourwell/api/cards';
import { bookingWindow, type CardTransaction, resembles } from '@hourwell/domain/cards';
import {
  claimedExpenses,
  type ExpenseClaim,
  matchCandidates,
  reimbursedLookalike,
} from '@hourwell/domain/claims';
import type { Page } from '@hourwell/domain/input';
import { unionBy } from 'es-toolkit';
import type { Bearer, CallContext, Context, Database } from '../../server';
import { listClaimsInMonths, listNewestOpenClaims } from '../claims/claimRepository';
import { ratesFor } from '../claims/rateRepository';
import { ownTransaction } from './cardMatching';
import { pageUnmatched } from './cardRepository';

const MOST_CANDIDATES = 30;

const claimsAround = (db: Database, userId: string, transactions: CardTransaction[]) =>
  listClaimsInMonths(
    db,
    userId,
    monthKeysIn(transactions.map(({ date }) => bookingWindow({ from: date, to: date }))),
  );

/** One person's transactions. The flag is worked out on each reading, so it holds whichever came first. */
export async function flagLookalikes(
  ctx: Context,
  userId: string,
  transactions: CardTransaction[],
): Promise<FlaggedTransaction[]> {
  const expenses = claimedExpenses(await claimsAround(ctx.db, userId, transactions), {}, ctx.organisation);
  return transactions.map((transaction) => ({
    ...transaction,
    lookalike: reimbursedLookalike(transaction, expenses),
  }));
}

export const findUnmatched = ({ db, personId }: Bearer, { cursor }: { cursor: string | null }) =>
  pageUnmatched(db, personId, cursor);

export const withFlags = async (ctx: CallContext, { items, next }: Page<CardTransaction>) => ({
  items: await flagLookalikes(ctx, ctx.caller.id, items),
  next,
});

export function findWithClaims({ db, personId }: Bearer, { id }: { id: string }) {
  const transaction = ownTransaction(db, personId, id);
  const nearby = transaction.then((found) => claimsAround(db, personId, [found]));
  return Promise.all([transaction, nearby, listNewestOpenClaims(db, personId)]);
}

export async function withCandidates(
  ctx: CallContext,
  [transaction, nearby, openClaims]: [CardTransaction, ExpenseClaim[], ExpenseClaim[]],
): Promise<CardTransactionView> {
  const rates = await ratesFor(ctx, openClaims);
  const claims = unionBy(openClaims, nearby, (claim) => claim.id);
  const expenses = claimedExpenses(claims, rates, ctx.organisation);
  return {
    transaction: { ...transaction, lookalike: reimbursedLookalike(transaction, expenses) },
    candidates: matchCandidates(transaction, transaction.matchedExpenseId ? [] : expenses)
      .slice(0, MOST_CANDIDATES)
      .map((expense) => ({ ...expense, likely: resembles(transaction, expense) })),
  };
}
