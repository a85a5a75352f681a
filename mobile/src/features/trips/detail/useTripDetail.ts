import { getTrip, listTrips, type TripDetail, type TripMonth } from '@hourwell/api/trips';
import { isLocked, mileageTerms, priceTrip, type Trip } from '@hourwell/domain/trips';
import type { Read } from '../../../components/Loaded';
import { useRead } from '../../../data/useRead';
import { useOutboxItems } from '../../../outbox/useOutboxItems';
import { useProfile, useSession } from '../../../providers/SessionContext';
import { tripOutbox } from '../tripOutbox';

/** A trip from wherever its newest version is: the outbox, the server, or until that answers, a list. */
export function useTripDetail(id: string) {
  const { queryClient } = useSession();
  const profile = useProfile();
  const unsent = useOutboxItems(tripOutbox).find((item) => item.id === id);
  const served = useRead(getTrip, { id }, { enabled: !unsent });

  const detailOf = (trip: Trip | undefined): TripDetail | undefined =>
    trip && {
      trip: priceTrip(trip, mileageTerms(profile.organisation)),
      dimensions: Object.entries(trip.dimensions).map(([kind, code]) => ({ kind, code, name: code })),
      canChange: !isLocked(trip),
    };
  const listed = () =>
    queryClient
      .getQueriesData<TripMonth>({ queryKey: [listTrips.path] })
      .flatMap(([, month]) => month?.trips ?? [])
      .find((trip) => trip.id === id);
  const data = detailOf(unsent?.payload.trip) ?? served.data ?? detailOf(listed());

  const query: Read<TripDetail> = {
    data,
    error: unsent ? null : served.error,
    dataUpdatedAt:
      served.dataUpdatedAt ||
      (queryClient.getQueryCache().find({ queryKey: [listTrips.path], exact: false })?.state.dataUpdatedAt ??
        0),
    refetch: async () => !unsent && served.refetch(),
  };
  return { query, unsent, isOwn: data?.trip.userId === profile.id };
}
