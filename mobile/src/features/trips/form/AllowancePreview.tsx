import { calendarDate } from '@hourwell/domain/calendar';
import {
  type Measurement,
  mileageAllowance,
  mileageTerms,
  odometerDistance,
  parseKilometres,
} from '@hourwell/domain/trips';
import { useWatch } from 'react-hook-form';
import { useTexts } from '../../../i18n/useTexts';
import { useProfile } from '../../../providers/SessionContext';
import { KeyValue } from '../../../ui';
import { tripTexts } from '../tripTexts';
import { useTripWords } from '../useTripWords';
import type { TripFormControl } from './tripFormSchema';

export function AllowancePreview({
  control,
  measured,
}: {
  control: TripFormControl;
  measured: Measurement | null;
}) {
  const t = useTexts(tripTexts);
  const words = useTripWords();
  const terms = mileageTerms(useProfile().organisation);
  const [date, vehicle, typed, first, last] = useWatch({
    control,
    name: ['date', 'vehicle', 'distanceKm', 'odometerStart', 'odometerEnd'],
  });
  const distanceKm =
    parseKilometres(typed) ??
    measured?.distanceKm ??
    odometerDistance(parseKilometres(first), parseKilometres(last)) ??
    0;
  if (distanceKm <= 0) return null;
  const allowance = mileageAllowance({ distanceKm, vehicle, date: calendarDate(date) }, terms);
  return (
    <KeyValue
      label={t('fields.allowance')}
      hint={allowance && `${words.km(distanceKm)} × ${words.rate(allowance)}`}
      value={words.allowance(allowance)}
      color={allowance ? 'accent' : 'warning'}
    />
  );
}
