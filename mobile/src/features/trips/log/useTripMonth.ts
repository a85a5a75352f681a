import { listTrips, type TripMonth } from '@hourwell/api/trips';
import type { CalendarDate } from '@hourwell/domain/calendar';
import { byTimeDriven, mileageTerms, type PricedTrip, priceTrip, tripTotals } from '@hourwell/domain/trips';
import { useMemo } from 'react';
import { useRead } from '../../../data/useRead';
import { useOutboxItems } from '../../../outbox/useOutboxItems';
import { useProfile } from '../../../providers/SessionContext';
import { tripOutbox } from '../tripOutbox';
import { logStatusOf } from '../TripPills';
import { replaceInMonth } from './replaceInMonth';

const NO_TRIPS: TripMonth = { drafts: [], trips: [] };

/** A month of the log: the server's list with what waits in the outbox laid over it. */
export function useTripMonth(month: CalendarDate) {
  const query = useRead(listTrips, { month });
  const unsent = useOutboxItems(tripOutbox);
  const { organisation } = useProfile();

  const log = useMemo(() => {
    const refused: PricedTrip[] = [];
    let list = query.data ?? NO_TRIPS;
    for (const { id, payload, refusal } of unsent) {
      const trip = priceTrip(payload.trip, mileageTerms(organisation));
      if (refusal) refused.push(trip);
      list = replaceInMonth(list, month, id, payload.deleted || refusal ? null : trip);
    }
    const linesOf = (trips: PricedTrip[]) =>
      [...trips]
        .sort((a, b) => byTimeDriven(b, a))
        .map((trip) => ({
          trip,
          status: logStatusOf(
            trip,
            unsent.find(({ id }) => id === trip.id),
          ),
        }));
    return {
      toFinish: linesOf([...refused, ...list.drafts]),
      logged: linesOf(list.trips),
      // Without the server's list, a total would leave trips out.
      totals: query.data ? tripTotals(list.trips, organisation.currency) : null,
    };
  }, [month, organisation, query.data, unsent]);

  return { query, ...log };
}
