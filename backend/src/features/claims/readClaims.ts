import type { ClaimLabel, ClaimPage, ClaimView } from '@hourwell/api/claims';
import {
  blocksSubmission,
  type ExpenseClaim,
  isClaimOpen,
  reviewClaim,
  unmatchedTransactions,
} from '@hourwell/domain/claims';
import type { Page } from '@hourwell/domain/input';
import type { Bearer, CallContext } from '../../server';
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

async function countWaiting({ db, personId }: Bearer) {
  const [receipts, cards] = await Promise.all([
    countInboxReceipts(db, personId),
    countUnmatched(db, personId),
  ]);
  return { receipts, cards };
}

export async function findClaimPage(bearer: Bearer, { cursor }: { cursor: string | null }) {
  const [page, waiting] = await Promise.all([
    pageClaims(bearer.db, bearer.personId, cursor),
    cursor ? null : countWaiting(bearer),
  ]);
  return { ...page, waiting };
}

export async function withTotals(
  ctx: CallContext,
  page: Page<ExpenseClaim> & Pick<ClaimPage, 'waiting'>,
): Promise<ClaimPage> {
  const [rates, openTrips] = await Promise.all([
    ratesFor(ctx, page.items),
    findClaimedTrips(ctx.db, page.items.filter(isClaimOpen)),
  ]);

  const items = page.items.map((claim) => {
    const trips = openTrips.filter(({ claimId }) => claimId === claim.id);
    const { total, toBePaid, complete, tripCount } = totalsOf(ctx, claim, pricedInOrder(ctx, trips), rates);
    return { ...labelOf(claim), total, toBePaid, complete, tripCount, expenseCount: claim.expenses.length };
  });
  return { ...page, items };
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
