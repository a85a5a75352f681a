import { isDeepStrictEqual } from 'node:util';
import type { InputOf } from '@hourwell/api';
import type { saveTrip } from '@hourwell/api/trips';
import { instant } from '@hourwell/domain/calendar';
import { commonRefusal } from '@hourwell/domain/refusal';
import {
  draftTrip,
  isLocked,
  logTrip,
  measureRecording,
  type Recording,
  rememberTrip,
  type Trip,
  tripRefusal,
} from '@hourwell/domain/trips';
import type { CallContext } from '../../server';
import { describeDimensions, requireDimensions } from '../dimensions/requireDimensions';
import { refileTrip } from './logPageRepository';
import { describeTrip } from './readTrips';
import { putRoute, removeRoute } from './routeRepository';
import { findHabits, findTrip, putHabits, putTrip, removeTrip } from './tripRepository';

function measure({ caller, organisation, now }: CallContext, id: string, recording: Recording) {
  const { measured, route: points } = measureRecording(recording);
  const trip = draftTrip({ id, userId: caller.id }, recording.segments, measured, organisation.zone);
  // A phone whose clock is years ahead must not keep its points for years.
  return { trip, route: { tripId: id, endedAt: instant(Math.min(trip.end ?? now, now)), points } };
}

/** A value that was closed after the driver chose it does not stop other changes. */
const newlyChosen = (trip: Trip, stored: Trip | null) =>
  Object.fromEntries(
    Object.entries(trip.dimensions).filter(([kind, code]) => stored?.dimensions[kind] !== code),
  );

export function storeTrip(ctx: CallContext, { id, recording, entry }: InputOf<typeof saveTrip>) {
  const userId = ctx.caller.id;
  const recorded = recording && measure(ctx, id, recording);

  return ctx.db.transaction(async (tx) => {
    const inTransaction = { ...ctx, db: tx };
    const [stored, habits] = await Promise.all([
      findTrip(tx, id),
      findHabits(tx, userId),
      // Read now, they cost no round trip of their own below.
      describeDimensions(inTransaction, [entry?.dimensions ?? {}]),
    ]);
    if (stored && stored.userId !== userId) throw commonRefusal('forbidden');

    const before = stored ?? recorded?.trip ?? null;
    const trip = entry
      ? logTrip({ id, userId }, before, entry, { zone: ctx.organisation.zone, today: ctx.today })
      : before;
    if (!trip) throw commonRefusal('not-found');

    if (!isDeepStrictEqual(trip, stored)) {
      if (isLocked(trip)) throw tripRefusal('locked');
      await requireDimensions(inTransaction, [newlyChosen(trip, stored)]);
      putTrip(tx, trip);
      await refileTrip(tx, stored, trip);
      if (entry) putHabits(tx, userId, rememberTrip(habits, trip));
      if (recorded && !stored) putRoute(tx, recorded.route);
    }
    return describeTrip(inTransaction, trip);
  });
}

export const eraseTrip = ({ db, caller }: CallContext, { id }: { id: string }) =>
  db.transaction(async (tx) => {
    const trip = await findTrip(tx, id);
    if (!trip) return null;
    if (trip.userId !== caller.id) throw commonRefusal('forbidden');
    if (isLocked(trip)) throw tripRefusal('locked');
    removeTrip(tx, id);
    removeRoute(tx, id);
    await refileTrip(tx, trip, null);
    return null;
  });
