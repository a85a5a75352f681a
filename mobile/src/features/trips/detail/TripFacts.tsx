import type { TripDetail } from '@hourwell/api/trips';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useProfile } from '../../../providers/SessionContext';
import { Card, KeyValue, Stack, Text } from '../../../ui';
import { type LogStatus, TripPills } from '../TripPills';
import { tripTexts } from '../tripTexts';
import { useTripWords } from '../useTripWords';

export function TripFacts({
  detail: { trip, dimensions },
  status,
}: {
  detail: TripDetail;
  status: LogStatus | null;
}) {
  const t = useTexts(tripTexts);
  const format = useFormat();
  const words = useTripWords();
  const { dimensionKinds } = useProfile().organisation;

  return (
    <Stack>
      <Card gap="ms">
        <Stack gap="xxs">
          <Text role="heading" variant="heading">
            {trip.status === 'draft' ? t('unnamed') : `${trip.from} → ${trip.to}`}
          </Text>
          {!!trip.purpose && <Text>{trip.purpose}</Text>}
          <Text variant="small" color="muted" tabular>
            {words.when(trip)}
          </Text>
        </Stack>
        <TripPills trip={trip} status={status} />
        {trip.measured && trip.correctionReason !== null && (
          <KeyValue label={t('fields.measured')} value={words.km(trip.measured.distanceKm)} />
        )}
        <KeyValue
          label={t('fields.distance')}
          hint={trip.correctionReason}
          value={words.km(trip.distanceKm)}
        />
        <KeyValue
          total
          label={t('fields.allowance')}
          hint={words.rate(trip.allowance)}
          value={words.allowance(trip.allowance)}
        />
      </Card>
      <Card gap="ms">
        <KeyValue label={t('fields.vehicle')} value={t(`vehicles.${trip.vehicle}`)} />
        {!!trip.registration && <KeyValue label={t('fields.registration')} value={trip.registration} />}
        {(['odometerStart', 'odometerEnd'] as const).map((name) => {
          const reading = trip[name];
          return (
            reading !== null && (
              <KeyValue key={name} label={t(`fields.${name}`)} value={`${format.number(reading)}\u00a0km`} />
            )
          );
        })}
        {dimensions.map(({ kind, code, name }) => (
          <KeyValue
            key={kind}
            label={dimensionKinds.find(({ id }) => id === kind)?.name ?? kind}
            value={name === code ? code : `${code} · ${name}`}
          />
        ))}
      </Card>
    </Stack>
  );
}
