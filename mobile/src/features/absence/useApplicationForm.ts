import { applyForAbsence } from '@hourwell/api/absence';
import { absenceRefusal } from '@hourwell/domain/absence';
import { useEffect } from 'react';
import { v4 as uuid } from 'uuid';
import { useShowError } from '../../data/useShowError';
import { useWrite } from '../../data/useWrite';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useProfile, useToday } from '../../providers/SessionContext';
import { useDraftForm } from '../../store/useDraftForm';
import { useToast } from '../../ui';
import { absenceTexts } from './absenceTexts';
import { applicationFormSchema } from './applicationFormSchema';
import { useLivePreview } from './useLivePreview';
import { useShowSaved } from './useShowSaved';

export function useApplicationForm() {
  const t = useTexts(absenceTexts);
  const toast = useToast();
  const showError = useShowError();
  const showSaved = useShowSaved();
  const navigation = useAppNavigation();
  const today = useToday();
  const types = useProfile().organisation.absence.types.filter(({ active }) => active);

  const { form, restored, discardDraft } = useDraftForm('absence/new', applicationFormSchema, {
    id: uuid(),
    typeId: types[0]?.id ?? '',
    from: today,
    to: today,
    withTimes: false,
    fromTime: '',
    toTime: '',
    comment: '',
    acceptsUnpaid: false,
  });
  const values = form.watch();
  const preview = useLivePreview(applicationFormSchema.safeParse(values).data);

  // Agreeing to unpaid days holds for the days that were shown, and no others.
  useEffect(
    () =>
      form.watch(({ acceptsUnpaid }, { name }) => {
        if (acceptsUnpaid && name && name !== 'acceptsUnpaid' && name !== 'comment')
          form.setValue('acceptsUnpaid', false);
      }).unsubscribe,
    [form],
  );

  const apply = useWrite(applyForAbsence, {
    onSuccess(absence) {
      discardDraft();
      showSaved(absence, preview.isCurrent ? preview.data?.effect : null);
      toast(t('form.sent'));
      if (navigation.isFocused()) navigation.replace('AbsenceDetail', { id: absence.id });
    },
    onError(error) {
      if (absenceRefusal.is(error, 'already-sent')) form.setValue('id', uuid());
      showError(error);
    },
  });

  return {
    form,
    values,
    types,
    preview,
    restored,
    discardDraft,
    sending: apply.isPending,
    send: form.submit(apply.mutate),
  };
}
