import { TRIP_TEXT_LIMITS } from '@hourwell/domain/trips';
import { Controller } from 'react-hook-form';
import { DimensionFields } from '../../../components/DimensionFields';
import { useTexts } from '../../../i18n/useTexts';
import type { ScreenProps } from '../../../navigation/defineScreen';
import { useToday } from '../../../providers/SessionContext';
import {
  Banner,
  Button,
  Form,
  FormDateField,
  FormTextField,
  ListRow,
  RowGroup,
  Screen,
  SideBySide,
} from '../../../ui';
import { DeleteTripButton } from '../DeleteTripButton';
import { GapBanner } from '../GapBanner';
import { TripRoute } from '../route/TripRoute';
import { tripTexts } from '../tripTexts';
import { useDrivingHabits } from '../useDrivingHabits';
import { useTripWords } from '../useTripWords';
import { AllowancePreview } from './AllowancePreview';
import { DistanceFields } from './DistanceFields';
import { useTripForm } from './useTripForm';
import { VehicleFields } from './VehicleFields';

export function TripFormScreen({ route: { params = {} } }: ScreenProps<'TripForm'>) {
  const t = useTexts(tripTexts);
  const words = useTripWords();
  const today = useToday();
  const { places, purposes } = useDrivingHabits();
  const { form, isRestored, startOver, submit } = useTripForm(params);
  const { control } = form;
  const { trip } = params;
  const measured = trip?.measured ?? null;

  return (
    <Screen
      width="narrow"
      footer={
        <>
          <AllowancePreview control={control} measured={measured} />
          <Button label={t('form.save')} loading={form.formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      {isRestored && (
        <Banner message={t('form.restored')} action={{ label: t('form.startOver'), onPress: startOver }} />
      )}
      {trip && measured && (
        <RowGroup>
          <ListRow
            icon="route"
            title={t('unnamed')}
            subtitle={words.when(trip)}
            value={words.km(measured.distanceKm)}
          />
        </RowGroup>
      )}
      {trip?.status === 'draft' && <TripRoute small tripId={trip.id} />}
      <GapBanner gaps={measured?.gaps} />
      <Form>
        {!measured && (
          <>
            <FormDateField control={control} name="date" label={t('fields.date')} max={today} />
            <SideBySide>
              {(['start', 'end'] as const).map((name) => (
                <FormTextField
                  key={name}
                  control={control}
                  name={name}
                  kind="time"
                  label={t(`fields.${name}`)}
                  placeholder={t('form.optional')}
                />
              ))}
            </SideBySide>
          </>
        )}
        {(['from', 'to'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`fields.${name}`)}
            maxLength={TRIP_TEXT_LIMITS.place}
            suggestions={places}
          />
        ))}
        <FormTextField
          control={control}
          name="purpose"
          label={t('fields.purpose')}
          maxLength={TRIP_TEXT_LIMITS.purpose}
          suggestions={purposes}
        />
        <DistanceFields control={control} measured={measured} />
        <VehicleFields control={control} />
        <Controller
          control={control}
          name="dimensions"
          render={({ field }) => <DimensionFields value={field.value} onChange={field.onChange} />}
        />
      </Form>
      {trip?.status === 'draft' && <DeleteTripButton trip={trip} />}
    </Screen>
  );
}
