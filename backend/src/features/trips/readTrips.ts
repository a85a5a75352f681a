import type { InputOf } from '@hourwell/api';
import type { exportTrips, TripDetail, TripMonth } from '@hourwell/api/trips';
import { addDays, addMonths, type CalendarDate, monthAround, sharedDates } from '@hourwell/domain/calendar';
import { mayApprove } from '@hourwell/domain/people';
import { commonRefusal } from '@hourwell/domain/refusal';
import { isLocked, mileageTerms, priceTrip, type Trip } from '@hourwell/domain/trips';
import type { CallContext } from '../../server';
import { describeDimensions } from '../dimensions/requireDimensions';
import { listDraftTrips, listLoggedTrips } from './logPageRepository';
import { findRoute } from './routeRepository';
import { oldestKeptRoute } from './routeRetention';
import { findTrip } from './tripRepository';

const MONTHS_PER_EXPORT_PAGE = 12;

const priced = ({ organisation }: CallContext, trips: Trip[]) =>
  trips.map((trip) => priceTrip(trip, mileageTerms(organisation)));

export async function readMonth(ctx: CallContext, { month }: { month: CalendarDate }): Promise<TripMonth> {
  const [drafts, trips] = await Promise.all([
    listDraftTrips(ctx.db, ctx.caller.id),
    listLoggedTrips(ctx.db, ctx.caller.id, monthAround(month)),
  ]);
  return { drafts: priced(ctx, drafts), trips: priced(ctx, trips) };
}

export async function readForExport(ctx: CallContext, { cursor, ...range }: InputOf<typeof exportTrips>) {
  const first = monthAround(cursor ?? range.from).from;
  const next = addMonths(first, MONTHS_PER_EXPORT_PAGE);
  const dates = sharedDates(range, { from: first, to: addDays(next, -1) });
  const trips = dates ? await listLoggedTrips(ctx.db, ctx.caller.id, dates) : [];
  return { items: priced(ctx, trips), next: next <= range.to ? next : null };
}

export const describeTrip = async (ctx: CallContext, trip: Trip): Promise<TripDetail> => ({
  trip: priceTrip(trip, mileageTerms(ctx.organisation)),
  dimensions: await describeDimensions(ctx, [trip.dimensions]),
  canChange: trip.userId === ctx.caller.id && !isLocked(trip),
});

export async function readTrip(ctx: CallContext, { id }: { id: string }) {
  const trip = await findTrip(ctx.db, id);
  const isShown =
    trip && (trip.userId === ctx.caller.id || (isLocked(trip) && mayApprove(ctx.caller, trip.userId)));
  if (!isShown) throw commonRefusal('not-found');
  return describeTrip(ctx, trip);
}

export async function readRoute(ctx: CallContext, { id }: { id: string }) {
  const [trip, route] = await Promise.all([findTrip(ctx.db, id), findRoute(ctx.db, id)]);
  if (trip?.userId !== ctx.caller.id) throw commonRefusal('not-found');
  return { points: route && route.endedAt >= oldestKeptRoute(ctx) ? route.points : null };
}
