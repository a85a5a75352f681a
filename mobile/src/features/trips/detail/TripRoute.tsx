import type { RoutePoint } from '@hourwell/domain/trips';
import { useTexts } from '../../../i18n/useTexts';
import { useProfile } from '../../../providers/SessionContext';
import { Icon, Row, Stack, Text } from '../../../ui';
import { RouteCard } from '../route/RouteCard';
import { tripTexts } from '../tripTexts';

export function TripRoute({ points, failed }: { points: RoutePoint[] | null | undefined; failed: boolean }) {
  const t = useTexts(tripTexts);
  const count = useProfile().organisation.trips.keepRouteDays;

  function absence() {
    if (points) return t('detail.noRoute');
    if (points === null) return t('detail.routeDeleted', { count });
    return failed ? t('detail.routeOffline') : null;
  }

  return (
    <Stack>
      <RouteCard points={points} absent={absence()} />
      {points !== null && (
        <Row gap="xs" justify="center">
          <Icon name="lock" size={14} color="muted" />
          <Text variant="small" color="muted">
            {t('detail.onlyYou', { count })}
          </Text>
        </Row>
      )}
    </Stack>
  );
}
