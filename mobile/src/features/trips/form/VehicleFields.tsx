import { TRIP_TEXT_LIMITS, type Vehicle, VEHICLES } from '@hourwell/domain/trips';
import { useController } from 'react-hook-form';
import { useTexts } from '../../../i18n/useTexts';
import { FormTextField, Segments } from '../../../ui';
import { tripTexts } from '../tripTexts';
import { useDrivingHabits } from '../useDrivingHabits';
import type { TripFormControl } from './tripFormSchema';

export function VehicleFields({ control }: { control: TripFormControl }) {
  const t = useTexts(tripTexts);
  const { cars } = useDrivingHabits();
  const vehicle = useController({ control, name: 'vehicle' }).field;
  const registration = useController({ control, name: 'registration' }).field;
  const registrationsOf = (kind: Vehicle) =>
    cars.flatMap((car) => (car.vehicle === kind && car.registration) || []);

  /** A registration number that belongs to the other kind of car does not follow along. */
  function choose(kind: Vehicle) {
    if (['', ...registrationsOf(vehicle.value)].includes(registration.value))
      registration.onChange(registrationsOf(kind)[0] ?? '');
    vehicle.onChange(kind);
  }

  return (
    <>
      <Segments
        label={t('fields.vehicle')}
        options={VEHICLES.map((value) => ({ value, label: t(`vehicles.${value}`) }))}
        value={vehicle.value}
        onChange={choose}
      />
      <FormTextField
        control={control}
        name="registration"
        label={t('fields.registration')}
        placeholder={t('form.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={TRIP_TEXT_LIMITS.registration}
        suggestions={registrationsOf(vehicle.value)}
      />
    </>
  );
}
