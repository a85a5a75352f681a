import type { InputOf } from '@hourwell/api';
import type { addClaimTrips, removeClaimTrip } from '@hourwell/api/claims';
import { claimRefusal, MAX_CLAIM_TRIPS } from '@hourwell/domain/claims';
import { commonRefusal } from '@hourwell/domain/refusal';
import { linkTrip, unlinkTrip } from '@hourwell/domain/trips';
import { union, without } from 'es-toolkit';
import type { CallContext } from '../../server';
import { listLoggedTrips } from '../trips/logPageRepository';
import { findClaimedTrips, findTrip, findTrips, putTrip } from '../trips/tripRepository';
import { changeClaim, ownClaim } from './claimAccess';
import { pricedInOrder } from './claimFacts';
import { fileClaimByDates } from './claimRepository';

export async function readClaimableTrips(ctx: CallContext, { id }: { id: string }) {
  const claim = await ownClaim(ctx, id);
  const driven = await listLoggedTrips(ctx.db, claim.userId, claim);
  const unclaimed = driven.filter(({ claimId }) => claimId === null);
  return { trips: pricedInOrder(ctx, unclaimed) };
}

export async function addTrips(ctx: CallContext, { id, tripIds }: InputOf<typeof addClaimTrips>) {
  await changeClaim(ctx, id, async ({ db }, claim) => {
    const [held, added] = await Promise.all([
      findClaimedTrips(db, [claim]),
      findTrips(db, tripIds),
      fileClaimByDates(db, claim),
    ]);
    const all = union(
      held.map((trip) => trip.id),
      tripIds,
    );
    if (all.length > MAX_CLAIM_TRIPS) throw claimRefusal('too-many-trips', { limit: MAX_CLAIM_TRIPS });
    if (added.length < tripIds.length) throw commonRefusal('not-found');
    for (const trip of added) putTrip(db, linkTrip(trip, claim));
    return { ...claim, tripIds: all };
  });
  return { id };
}

export async function takeOffTrip(ctx: CallContext, { id, tripId }: InputOf<typeof removeClaimTrip>) {
  await changeClaim(ctx, id, async ({ db }, claim) => {
    const trip = await findTrip(db, tripId);
    if (trip?.claimId === id) putTrip(db, unlinkTrip(trip));
    return { ...claim, tripIds: without(claim.tripIds, tripId) };
  });
  return { id };
}
