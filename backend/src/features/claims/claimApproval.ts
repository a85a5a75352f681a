import type { ClaimStatement } from '@hourwell/api/claims';
import { monthKeysIn } from '@hourwell/domain/calendar';
import { bookingWindow } from '@hourwell/domain/cards';
import { decidedClaim, reviewClaim } from '@hourwell/domain/claims';
import { taskRefusal } from '@hourwell/domain/tasks';
import { unlockTrip } from '@hourwell/domain/trips';
import type { Database } from '../../server';
import type { ApprovalHandler } from '../tasks/ApprovalHandler';
import { findClaimedTrips, putTrip } from '../trips/tripRepository';
import { gatherFacts } from './claimFacts';
import { claimIdsInMonths, findClaim, putClaim } from './claimRepository';

async function awaitingDecision(db: Database, id: string) {
  const claim = await findClaim(db, id);
  if (claim?.status !== 'submitted') throw taskRefusal('already-handled');
  return claim;
}

export const claimApproval: ApprovalHandler<ClaimStatement> = {
  kind: 'approve_claim',

  async describe(ctx, { refId, employeeId, dates }) {
    const [claim] = await Promise.all([
      awaitingDecision(ctx.db, refId),
      // Remembered for `gatherFacts`, which then needs a round trip less.
      claimIdsInMonths(ctx.db, employeeId, monthKeysIn([bookingWindow(dates)])),
    ]);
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
