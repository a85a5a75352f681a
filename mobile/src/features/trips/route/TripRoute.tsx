import { getTripRoute } from '@hourwell/api/trips';
import { useMemo } from 'react';
import { useRead } from '../../../data/useRead';
import { useTexts } from '../../../i18n/useTexts';
import { useProfile, useSession } from '../../../providers/SessionContext';
import { Stack, Text } from '../../../ui';
import { measureOnce } from '../recording/measureOnce';
import { waitingChange } from '../tripOutbox';
import { tripTexts } from '../tripTexts';
import { RouteCard } from './RouteCard';

/** The route of one of the driver's own recorded trips, from the outbox if it has not been sent. */
export function TripRoute({ tripId, small = false }: { tripId: string; small?: boolean }) {
  const t = useTexts(tripTexts);
  const session = useSession();
  const count = useProfile().organisation.trips.keepRouteDays;
  const unsent = useMemo(() => {
    const recording = waitingChange(session, tripId)?.recording;
    return recording && measureOnce(recording).route;
  }, [session, tripId]);
  const served = useRead(
    getTripRoute,
    { id: tripId },
    { enabled: !unsent, offline: false, staleTime: Infinity },
  );
  const points = unsent ?? served.data?.points;

  function absence() {
    if (points) return t('detail.noRoute');
    if (points === null) return t('detail.routeDeleted', { count });
    return served.isError ? t('detail.routeOffline') : null;
  }

  return (
    <Stack>
      <RouteCard size={small ? 'small' : 'full'} points={points} absent={absence()} />
      {!small && points !== null && (
        <Text variant="small" color="muted" align="center">
          {t('detail.onlyYou', { count })}
        </Text>
      )}
    </Stack>
  );
}
