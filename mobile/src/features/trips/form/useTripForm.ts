import { type Instant, monthAround } from '@hourwell/domain/calendar';
import { logTrip, type Trip, type TripEntry } from '@hourwell/domain/trips';
import { useMemo, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useShowError } from '../../../data/useShowError';
import { useErrorText } from '../../../i18n/useErrorText';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useProfile, useSession, useToday } from '../../../providers/SessionContext';
import { useDraftForm } from '../../../store/useDraftForm';
import { useToast } from '../../../ui';
import { queueTrip } from '../tripOutbox';
import { tripTexts } from '../tripTexts';
import { useDrivingHabits } from '../useDrivingHabits';
import { tripFormSchema, type TripFormValues } from './tripFormSchema';

export interface TripFormParams {
  /** The trip to finish or change. Without it, the form makes a new one by hand. */
  trip?: Trip;
  /** An earlier trip, which is driven again today. */
  like?: Trip;
  /** The same way back. */
  reversed?: boolean;
}

export const formDraftKey = (subject: string) => `trips/form/${subject}`;

function useFirstValues({ trip, like, reversed }: TripFormParams): TripFormValues {
  const format = useFormat();
  const today = useToday();
  const { usualCar } = useDrivingHabits();
  const { from = '', to = '', purpose = '', dimensions = {}, distanceKm = null } = trip ?? like ?? {};
  const { vehicle, registration } = like ?? (trip?.status === 'logged' ? trip : usualCar);
  const time = (at: Instant | null = null) => (at === null ? '' : format.time(at));
  const number = (value: number | null = null) => (value === null ? '' : format.typedNumber(value));
  return {
    date: trip?.date ?? today,
    start: time(trip?.start),
    end: time(trip?.end),
    from: reversed ? to : from,
    to: reversed ? from : to,
    purpose,
    distanceKm: number(distanceKm),
    correctionReason: trip?.correctionReason ?? '',
    vehicle,
    registration,
    odometerStart: number(reversed ? like?.odometerEnd : trip?.odometerStart),
    odometerEnd: number(trip?.odometerEnd),
    dimensions,
  };
}

export function useTripForm(params: TripFormParams) {
  const { trip = null, like, reversed } = params;
  const t = useTexts(tripTexts);
  const errorText = useErrorText();
  const session = useSession();
  const { id: userId, organisation } = useProfile();
  const today = useToday();
  const navigation = useAppNavigation();
  const toast = useToast();
  const showError = useShowError();
  const [id] = useState(() => trip?.id ?? uuid());

  const firstValues = useFirstValues(params);
  const schema = useMemo(() => tripFormSchema(trip?.measured ?? null, t, errorText), [errorText, t, trip]);
  const copy = like && `${reversed ? 'return' : 'repeat'}/${like.id}`;
  const { form, restored, discardDraft } = useDraftForm(
    formDraftKey(trip?.id ?? copy ?? 'new'),
    schema,
    firstValues,
  );
  const [isRestored, setRestored] = useState(restored);

  async function save(entry: TripEntry) {
    const logged = logTrip({ id, userId }, trip, entry, { zone: organisation.zone, today });
    await queueTrip(session, logged, { entry });
    discardDraft();
    toast(t('form.saved'));
    if (trip?.status === 'logged') navigation.goBack();
    else navigation.popTo('Trips', { month: monthAround(logged.date).from });
  }

  function startOver() {
    form.reset(firstValues);
    discardDraft();
    setRestored(false);
  }

  return { form, isRestored, startOver, submit: form.submit((entry) => save(entry).catch(showError)) };
}
