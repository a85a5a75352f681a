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
import { findClaimedTrips } from '../trips/tripRepository';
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

async function countWaiting({ db, caller }: CallContext) {
  const [receipts, cards] = await Promise.all([
    countInboxReceipts(db, caller.id),
    countUnmatched(db, caller.id),
  ]);
  return { receipts, cards };
}

async function pageWithTotals(ctx: CallContext, cursor: string | null) {
  const page = await pageClaims(ctx.db, ctx.caller.id, cursor);
  const [rates, openTrips] = await Promise.all([
    ratesFor(ctx, page.items),
    findClaimedTrips(ctx.db, page.items.filter(isClaimOpen)),
  ]);

  const items = page.items.map((claim) => {
    const trips = openTrips.filter(({ claimId }) => claimId === claim.id);
    const { total, toBePaid, complete, tripCount } = totalsOf(ctx, claim, pricedInOrder(ctx, trips), rates);
    return { ...labelOf(claim), total, toBePaid, complete, tripCount, expenseCount: claim.expenses.length };
  });
  return { items, next: page.next };
}

export async function readClaimPage(
  ctx: CallContext,
  { cursor }: { cursor: string | null },
): Promise<ClaimPage> {
  const [page, waiting] = await Promise.all([pageWithTotals(ctx, cursor), cursor ? null : countWaiting(ctx)]);
  return { ...page, waiting };
}

export const readOpenClaims = async ({ db, caller }: CallContext) => ({
  claims: (await listNewestOpenClaims(db, caller.id)).map(labelOf),
});

export async function readClaim(ctx: CallContext, { id }: { id: string }): Promise<ClaimView> {
  const claim = await ownClaim(ctx, id);
  const facts = await gatherFacts(ctx, claim);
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
