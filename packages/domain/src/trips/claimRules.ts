import { commonRefusal } from '../refusal';
import { mileageAllowance, type MileageTerms } from './mileageAllowance';
import { isLocked, type Trip } from './Trip';
import { tripRefusal } from './tripRefusal';

/** A finished trip joins its driver's claim, and at most one. */
export function linkTrip(trip: Trip, claim: { id: string; userId: string }): Trip {
  if (trip.userId !== claim.userId) throw commonRefusal('not-found');
  if (trip.status === 'draft') throw tripRefusal('unfinished');
  if (trip.claimId !== null && trip.claimId !== claim.id) throw tripRefusal('in-another-claim');
  return { ...trip, claimId: claim.id };
}

export function unlinkTrip(trip: Trip): Trip {
  if (isLocked(trip)) throw tripRefusal('locked');
  return { ...trip, claimId: null };
}

/** At the claim's submission the allowance is frozen, so that a later rate cannot change it. */
export function lockTrip(trip: Trip, terms: MileageTerms): Trip {
  const lockedAllowance = mileageAllowance(trip, terms);
  if (!lockedAllowance) throw tripRefusal('no-rate', { date: trip.date, vehicle: trip.vehicle });
  return { ...trip, lockedAllowance };
}

/** A rejected claim keeps its trips, and they can be changed again. */
export const unlockTrip = (trip: Trip): Trip => ({ ...trip, lockedAllowance: null });
