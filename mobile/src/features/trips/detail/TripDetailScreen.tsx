import { ReadScreen } from '../../../components/ReadScreen';
import { useTexts } from '../../../i18n/useTexts';
import type { ScreenProps } from '../../../navigation/defineScreen';
import { Banner, Button, Columns, SideBySide, Stack } from '../../../ui';
import { DeleteTripButton } from '../DeleteTripButton';
import type { TripFormParams } from '../form/useTripForm';
import { GapBanner } from '../GapBanner';
import { TripRoute } from '../route/TripRoute';
import { logStatusOf } from '../TripPills';
import { tripTexts } from '../tripTexts';
import { RefusedBanner } from './RefusedBanner';
import { TripFacts } from './TripFacts';
import { useTripDetail } from './useTripDetail';

export function TripDetailScreen({ navigation, route: { params } }: ScreenProps<'TripDetail'>) {
  const t = useTexts(tripTexts);
  const { query, unsent, isOwn } = useTripDetail(params.tripId);
  const hasRoute = isOwn && !!query.data?.trip.measured;
  const openForm = (subject: TripFormParams) => () => navigation.navigate('TripForm', subject);

  return (
    <ReadScreen
      query={query}
      width={hasRoute ? 'wide' : 'narrow'}
      footer={({ trip, canChange }) =>
        canChange && <Button icon="pencil" label={t('detail.edit')} onPress={openForm({ trip })} />
      }
    >
      {(detail) => {
        const { trip, canChange } = detail;
        return (
          <>
            {unsent?.refusal && <RefusedBanner tripId={trip.id} refusal={unsent.refusal} />}
            <Columns>
              {hasRoute && <TripRoute tripId={trip.id} />}
              <Stack gap="md">
                {trip.correctionReason === null && (
                  <GapBanner
                    gaps={trip.measured?.gaps}
                    action={canChange ? { label: t('gaps.correct'), onPress: openForm({ trip }) } : undefined}
                  />
                )}
                <TripFacts detail={detail} status={isOwn ? logStatusOf(trip, unsent) : null} />
                {isOwn && !canChange && <Banner tone="neutral" icon="lock" message={t('refusals.locked')} />}
                {isOwn && trip.status === 'logged' && (
                  <SideBySide>
                    <Button
                      variant="tinted"
                      icon="undo-2"
                      label={t('detail.returnTrip')}
                      onPress={openForm({ like: trip, reversed: true })}
                    />
                    <Button
                      variant="tinted"
                      icon="repeat"
                      label={t('detail.repeat')}
                      onPress={openForm({ like: trip })}
                    />
                  </SideBySide>
                )}
                {canChange && <DeleteTripButton trip={trip} />}
              </Stack>
            </Columns>
          </>
        );
      }}
    </ReadScreen>
  );
}
