import { deleteTrip, getTrip, listTrips, saveTrip, type TripMonth } from '@hourwell/api/trips';
import type { CalendarDate } from '@hourwell/domain/calendar';
import type { PricedTrip, Recording, Trip, TripEntry } from '@hourwell/domain/trips';
import { queryKeyOf } from '../../data/queryKeyOf';
import type { OutboxKind } from '../../outbox/OutboxKind';
import type { Session } from '../../store/Session';
import { replaceInMonth } from './log/replaceInMonth';

/** All that the server has yet to hear about one trip. */
export interface TripChange {
  /** As it shows until the server has it. */
  trip: Trip;
  recording: Recording | null;
  entry: TripEntry | null;
  deleted: boolean;
}

/** The lists get the server's answer before the item leaves, so that the trip is never missing from them. */
function updateLists({ queryClient }: Session, id: string, trip: PricedTrip | null) {
  for (const [key, list] of queryClient.getQueriesData<TripMonth>({ queryKey: [listTrips.path] })) {
    const { month } = key[1] as { month: CalendarDate };
    if (list) queryClient.setQueryData(key, replaceInMonth(list, month, id, trip));
  }
}

export const tripOutbox: OutboxKind<TripChange> = {
  name: 'trip',
  ordered: false,
  async send({ trip: { id }, recording, entry, deleted }, session, onProgress) {
    const saved = deleted
      ? await session.client.call(deleteTrip, { id })
      : await session.client.call(saveTrip, { id, recording, entry }, { onProgress });
    if (saved) session.queryClient.setQueryData(queryKeyOf(getTrip, { id }), saved);
    updateLists(session, id, saved?.trip ?? null);
  },
};

export const waitingChange = ({ outbox }: Pick<Session, 'outbox'>, id: string) =>
  outbox.itemsOf(tripOutbox).find((item) => item.id === id)?.payload;

/** Replaces what waits for the same trip, except a recording that has not been sent. */
export const queueTrip = (
  session: Pick<Session, 'outbox'>,
  trip: Trip,
  change: Partial<Omit<TripChange, 'trip'>>,
) =>
  session.outbox.add(tripOutbox, trip.id, {
    trip,
    recording: waitingChange(session, trip.id)?.recording ?? null,
    entry: null,
    deleted: false,
    ...change,
  });
