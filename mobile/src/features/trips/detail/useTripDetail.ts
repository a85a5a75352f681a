import { getTrip, getTripRoute, listTrips, type TripDetail, type TripMonth } from '@hourwell/api/trips';
import { isLocked, measureRecording, mileageTerms, priceTrip, type Trip } from '@hourwell/domain/trips';
import { useMemo } from 'react';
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

  const isOwn = data?.trip.userId === profile.id;
  const hasRoute = isOwn && data.trip.measured !== null;
  const recording = unsent?.payload.recording;
  const unsentRoute = useMemo(() => recording && measureRecording(recording).route, [recording]);
  const fetchesRoute = hasRoute && !recording;
  const route = useRead(getTripRoute, { id }, { enabled: fetchesRoute, offline: false, staleTime: Infinity });

  const query: Read<TripDetail> = {
    data,
    error: unsent ? null : served.error,
    dataUpdatedAt:
      served.dataUpdatedAt ||
      (queryClient.getQueryCache().find({ queryKey: [listTrips.path], exact: false })?.state.dataUpdatedAt ??
        0),
    refetch: () => Promise.all([!unsent && served.refetch(), fetchesRoute && route.refetch()]),
  };
  return {
    query,
    unsent,
    isOwn,
    /** `points` is undefined while they load, and null once they have been deleted. */
    route: hasRoute ? { points: unsentRoute ?? route.data?.points, failed: route.isError } : null,
  };
}
