import type { PricedTrip } from '@hourwell/domain/trips';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n/useTexts';
import { Card, Row, Stack, Text } from '../../ui';
import { type LogStatus, TripPills } from './TripPills';
import { tripTexts } from './tripTexts';
import { useTripWords } from './useTripWords';

interface TripCardProps {
  trip: PricedTrip;
  status?: LogStatus | null;
  onPress?(): void;
  /** A button here needs a card without `onPress`. */
  trailing?: ReactNode;
}

export function TripCard({ trip, status, onPress, trailing }: TripCardProps) {
  const t = useTexts(tripTexts);
  const words = useTripWords();
  const draft = trip.status === 'draft';
  return (
    <Card onPress={onPress} gap="sm">
      <Row align="flex-start" gap="ms">
        <Stack grow gap="xxs">
          <Text variant="strong">{draft ? t('unnamed') : `${trip.from} → ${trip.to}`}</Text>
          <Text variant="small" color={draft ? 'accent' : 'muted'}>
            {draft ? t('finishHint') : trip.purpose}
          </Text>
          <Text variant="small" color="muted" tabular>
            {words.when(trip)}
          </Text>
        </Stack>
        <Stack align="flex-end" gap="xxs">
          <Text variant="strong" tabular>
            {words.km(trip.distanceKm)}
          </Text>
          {!draft && (
            <Text variant="small" color={trip.allowance ? 'muted' : 'warning'} tabular>
              {words.allowance(trip.allowance)}
            </Text>
          )}
        </Stack>
        {trailing}
      </Row>
      <TripPills trip={trip} status={status} />
    </Card>
  );
}
