import { type Measurement, parseKilometres, TRIP_TEXT_LIMITS } from '@hourwell/domain/trips';
import { useWatch } from 'react-hook-form';
import { useTexts } from '../../../i18n/useTexts';
import { FormTextField, SideBySide } from '../../../ui';
import { tripTexts } from '../tripTexts';
import { useTripWords } from '../useTripWords';
import type { TripFormControl } from './tripFormSchema';

export function DistanceFields({
  control,
  measured,
}: {
  control: TripFormControl;
  measured: Measurement | null;
}) {
  const t = useTexts(tripTexts);
  const words = useTripWords();
  const typed = parseKilometres(useWatch({ control, name: 'distanceKm' }));
  return (
    <>
      <FormTextField
        control={control}
        name="distanceKm"
        kind="decimal"
        suffix="km"
        label={t('fields.distance')}
        hint={measured ? t('form.measuredHint', { km: words.km(measured.distanceKm) }) : t('form.manualHint')}
      />
      {measured && typed !== null && typed !== measured.distanceKm && (
        <FormTextField
          control={control}
          name="correctionReason"
          label={t('fields.correctionReason')}
          hint={t('form.reasonHint')}
          maxLength={TRIP_TEXT_LIMITS.reason}
        />
      )}
      <SideBySide>
        {(['odometerStart', 'odometerEnd'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            kind="decimal"
            label={t(`fields.${name}`)}
            placeholder={t('form.optional')}
          />
        ))}
      </SideBySide>
    </>
  );
}
