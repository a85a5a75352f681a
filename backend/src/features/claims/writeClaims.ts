import type { InputOf } from '@hourwell/api';
import type { saveClaim, submitClaim } from '@hourwell/api/claims';
import { claimRefusal, isClaimOpen, newClaim, requireOpen, submittedClaim } from '@hourwell/domain/claims';
import { lockTrip, mileageTerms, unlinkTrip } from '@hourwell/domain/trips';
import { isEqual } from 'es-toolkit';
import type { CallContext } from '../../server';
import { closeTask, openTask } from '../tasks/taskWrites';
import { findClaimedTrips, putTrip } from '../trips/tripRepository';
import { ownClaim } from './claimAccess';
import { gatherFacts } from './claimFacts';
import { dropClaim, fileClaimByDates, findClaim, putClaim } from './claimRepository';
import { releaseExpense } from './expenses';

export const storeClaim = (ctx: CallContext, { id, heading }: InputOf<typeof saveClaim>) =>
  ctx.db.transaction(async (db) => {
    const claim = (await findClaim(db, id))
      ? { ...requireOpen(await ownClaim({ ...ctx, db }, id)), ...heading }
      : newClaim({ ...heading, id, userId: ctx.caller.id, createdAt: ctx.now });
    putClaim(db, claim);
    if (claim.tripIds.length > 0) await fileClaimByDates(db, claim);
    return { id };
  });

export const removeClaim = (ctx: CallContext, { id }: { id: string }) =>
  ctx.db.transaction(async (db) => {
    if (!(await findClaim(db, id))) return { id };
    const claim = requireOpen(await ownClaim({ ...ctx, db }, id));
    const [trips] = await Promise.all([
      findClaimedTrips(db, [claim]),
      ...claim.expenses.map((expense) => releaseExpense({ ...ctx, db }, expense)),
    ]);
    for (const trip of trips) putTrip(db, unlinkTrip(trip));
    closeTask(db, { kind: 'approve_claim', refId: id });
    dropClaim(db, id);
    return { id };
  });

export const handInClaim = (ctx: CallContext, { id, reviewedTotal }: InputOf<typeof submitClaim>) =>
  ctx.db.transaction(async (db) => {
    const claim = await ownClaim({ ...ctx, db }, id);
    if (!isClaimOpen(claim)) return { id };

    const facts = await gatherFacts({ ...ctx, db }, claim);
    const submitted = submittedClaim(facts, ctx.organisation, ctx.now);
    if (reviewedTotal && !isEqual(reviewedTotal, facts.totals.total)) throw claimRefusal('total-changed');

    putClaim(db, submitted);
    for (const { allowance, ...trip } of facts.trips)
      putTrip(db, lockTrip(trip, mileageTerms(ctx.organisation)));
    openTask(ctx, db, {
      kind: 'approve_claim',
      refId: id,
      employee: ctx.caller,
      dates: claim,
      title: claim.title,
    });
    return { id };
  });
