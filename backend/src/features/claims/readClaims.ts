import type { ClaimLabel, ClaimPage, ClaimView } from '@hourwell/api/claims';
import {
  blocksSubmission,
  type ExpenseClaim,
  isClaimOpen,
  reviewClaim,
  unmatchedTransactions,
} from '@hourwell/domain/claims';
import type { CallContext } from '../../server';
import { countUnmatched } from '../cards/cardRepository';
import { countInboxReceipts } from '../receipts/receiptRepository';
import { listTripsInClaims } from '../trips/tripRepository';
import { ownClaim } from './claimAccess';
import { gatherFacts, pricedInOrder, totalsOf } from './claimFacts';
import { listNewestOpenClaims, pageClaims } from './claimRepository';
import { ratesFor } from './rateRepository';

const labelOf = ({ id, title, from, to, destination, status }: ExpenseClaim): ClaimLabel => ({
  id,
  title,
  from,
  to,
  destination,
  status,
});

export async function readClaimPage(
  ctx: CallContext,
  { cursor }: { cursor: string | null },
): Promise<ClaimPage> {
  const { db, caller } = ctx;
  const [page, receipts, cardTransactions] = await Promise.all([
    pageClaims(db, caller.id, cursor),
    countInboxReceipts(db, caller.id),
    countUnmatched(db, caller.id),
  ]);
  const openIds = page.items.filter(isClaimOpen).map(({ id }) => id);
  const [rates, openTrips] = await Promise.all([ratesFor(ctx, page.items), listTripsInClaims(db, openIds)]);

  const items = page.items.map((claim) => {
    const trips = openTrips.filter(({ claimId }) => claimId === claim.id);
    const { total, toBePaid, complete, tripCount } = totalsOf(ctx, claim, pricedInOrder(ctx, trips), rates);
    return { ...labelOf(claim), total, toBePaid, complete, tripCount, expenseCount: claim.expenses.length };
  });
  return { items, next: page.next, waiting: { receipts, cardTransactions } };
}

export const readOpenClaims = async ({ db, caller }: CallContext) => ({
  claims: (await listNewestOpenClaims(db, caller.id)).map(labelOf),
});

export async function readClaim(ctx: CallContext, { id }: { id: string }): Promise<ClaimView> {
  const [claim, trips] = await Promise.all([ownClaim(ctx, id), listTripsInClaims(ctx.db, [id])]);
  const facts = await gatherFacts(ctx, claim, trips);
  const warnings = reviewClaim(facts, ctx.organisation);
  const edit = isClaimOpen(claim);
  return {
    claim,
    totals: facts.totals,
    trips: facts.trips,
    warnings,
    cards: unmatchedTransactions(facts),
    allowed: { edit, submit: edit && !warnings.some(blocksSubmission) },
  };
}
