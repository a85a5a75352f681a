import { monthKeysIn } from '@hourwell/domain/calendar';
import type { CardTransactionView, FlaggedTransaction } from '@hourwell/api/cards';
import { bookingWindow, type CardTransaction, resembles } from '@hourwell/domain/cards';
import { claimedExpenses, matchCandidates, reimbursedLookalike } from '@hourwell/domain/claims';
import { unionBy } from 'es-toolkit';
import type { CallContext, Context } from '../../server';
import { listClaimsInMonths, listNewestOpenClaims } from '../claims/claimRepository';
import { ratesFor } from '../claims/rateRepository';
import { ownTransaction } from './cardMatching';
import { pageUnmatched } from './cardRepository';

const MOST_CANDIDATES = 30;

const claimsAround = ({ db }: Context, userId: string, transactions: CardTransaction[]) =>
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
  const expenses = claimedExpenses(await claimsAround(ctx, userId, transactions), {}, ctx.organisation);
  return transactions.map((transaction) => ({
    ...transaction,
    lookalike: reimbursedLookalike(transaction, expenses),
  }));
}

export async function readUnmatched(ctx: CallContext, { cursor }: { cursor: string | null }) {
  const { items, next } = await pageUnmatched(ctx.db, ctx.caller.id, cursor);
  return { items: await flagLookalikes(ctx, ctx.caller.id, items), next };
}

async function transactionWithNearbyClaims(ctx: CallContext, id: string) {
  const transaction = await ownTransaction(ctx.db, ctx.caller.id, id);
  return { transaction, nearby: await claimsAround(ctx, ctx.caller.id, [transaction]) };
}

async function openClaimsWithRates(ctx: CallContext) {
  const openClaims = await listNewestOpenClaims(ctx.db, ctx.caller.id);
  return { openClaims, rates: await ratesFor(ctx, openClaims) };
}

export async function readTransaction(
  ctx: CallContext,
  { id }: { id: string },
): Promise<CardTransactionView> {
  const [{ transaction, nearby }, { openClaims, rates }] = await Promise.all([
    transactionWithNearbyClaims(ctx, id),
    openClaimsWithRates(ctx),
  ]);
  const claims = unionBy(openClaims, nearby, (claim) => claim.id);
  const expenses = claimedExpenses(claims, rates, ctx.organisation);
  return {
    transaction: { ...transaction, lookalike: reimbursedLookalike(transaction, expenses) },
    candidates: matchCandidates(transaction, transaction.matchedExpenseId ? [] : expenses)
      .slice(0, MOST_CANDIDATES)
      .map((expense) => ({ ...expense, likely: resembles(transaction, expense) })),
  };
}
