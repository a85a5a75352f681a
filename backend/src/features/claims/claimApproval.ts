import type { ClaimStatement } from '@hourwell/api/claims';
import { decidedClaim, reviewClaim } from '@hourwell/domain/claims';
import { taskRefusal } from '@hourwell/domain/tasks';
import { unlockTrip } from '@hourwell/domain/trips';
import type { Database } from '../../server';
import type { ApprovalHandler } from '../tasks/ApprovalHandler';
import { findClaimedTrips, putTrip } from '../trips/tripRepository';
import { gatherFacts } from './claimFacts';
import { findClaim, putClaim } from './claimRepository';

async function awaitingDecision(db: Database, id: string) {
  const claim = await findClaim(db, id);
  if (claim?.status !== 'submitted') throw taskRefusal('already-handled');
  return claim;
}

export const claimApproval: ApprovalHandler<ClaimStatement> = {
  kind: 'approve_claim',
  readAhead: ({ db }, refId) => findClaim(db, refId),

  async describe(ctx, { task: { refId } }) {
    const claim = await awaitingDecision(ctx.db, refId);
    const facts = await gatherFacts(ctx, claim);
    return {
      claim,
      totals: facts.totals,
      trips: facts.trips,
      warnings: reviewClaim(facts, ctx.organisation),
    };
  },

  async decide(_ctx, tx, { task: { refId }, decision }) {
    const claim = await awaitingDecision(tx, refId);
    putClaim(tx, decidedClaim(claim, decision));
    if (decision.outcome === 'rejected')
      for (const trip of await findClaimedTrips(tx, [claim])) putTrip(tx, unlockTrip(trip));
  },
};
