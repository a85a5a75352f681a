import {
  calendarDateSchema,
  dateAt,
  earlierDate,
  instantOf,
  parseClockTime,
} from '@hourwell/domain/calendar';
import { checkPunch } from '@hourwell/domain/punch';
import { useState } from 'react';
import { z } from 'zod';
import { useShowError } from '../../data/useShowError';
import { useErrorText } from '../../i18n/useErrorText';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useProfile, useSession, useToday } from '../../providers/SessionContext';
import { useZodForm } from '../../ui';
import { punchTexts } from './punchTexts';
import { newPunch } from './recordPunch';
import { askedType, statePunch } from './repairPunch';
import { usePunchState } from './usePunchState';

/** Asks for a punch's time, and holds it to the rules that the server will apply. */
export function usePunchTimeForm(refusedId: string | undefined, onSaved: () => void) {
  const t = useTexts(punchTexts);
  const format = useFormat();
  const errorText = useErrorText();
  const showError = useShowError();
  const today = useToday();
  const { zone } = useProfile().organisation;
  const { outbox, services } = useSession();
  const punches = usePunchState();
  const [refused] = useState(() => punches.refused.find(({ id }) => id === refusedId));
  const { state } = punches;
  const [type] = useState(() => askedType(refused, state));
  const following = refused && refused.payload.type !== type ? refused.payload : null;

  const schema = z
    .object({ date: calendarDateSchema, time: z.string() })
    .transform(({ date, time }, context) => {
      const reject = (message: string) => {
        context.addIssue({ code: 'custom', path: ['time'], message });
        return z.NEVER;
      };
      const clock = parseClockTime(time);
      if (!clock) return reject(t('time.invalid'));
      const at = instantOf(date, clock, zone);
      if (following && at > following.at)
        return reject(t('time.notBefore', { time: format.dayAndTime(following.at) }));
      const refusal = checkPunch(state, { type, at, stated: true }, services.now());
      return refusal ? reject(errorText(refusal)) : at;
    });

  const likelyAt = type === 'out' ? state?.at : following?.at;
  const form = useZodForm(schema, {
    date: likelyAt ? earlierDate(dateAt(likelyAt, zone), today) : today,
    time: '',
  });
  const save = form.submit((at) =>
    statePunch(outbox, newPunch(type, at, true), refused).then(onSaved, showError),
  );
  return { form, type, state, save };
}
