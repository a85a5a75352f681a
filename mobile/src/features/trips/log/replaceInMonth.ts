import type { TripMonth } from '@hourwell/api/trips';
import { type CalendarDate, isWithin, monthAround } from '@hourwell/domain/calendar';
import type { PricedTrip } from '@hourwell/domain/trips';

/** A month's list as it is after a trip was saved, or with null, deleted. */
export function replaceInMonth(
  list: TripMonth,
  month: CalendarDate,
  id: string,
  trip: PricedTrip | null,
): TripMonth {
  const drafts = list.drafts.filter((other) => other.id !== id);
  const trips = list.trips.filter((other) => other.id !== id);
  if (trip?.status === 'draft') drafts.unshift(trip);
  else if (trip && isWithin(trip.date, monthAround(month))) trips.unshift(trip);
  return { drafts, trips };
}
