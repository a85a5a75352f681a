import { requestAbsenceChange } from '@hourwell/api/absence';
import {
  type Absence,
  type AbsenceChange,
  absenceCommentSchema,
  changeRequestSchema,
} from '@hourwell/domain/absence';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { useWrite } from '../../data/useWrite';
import { useErrorText } from '../../i18n/useErrorText';
import { useTexts } from '../../i18n/useTexts';
import { useDraftForm } from '../../store/useDraftForm';
import { Banner, Button, Form, FormTextField, Sheet, Text, useToast } from '../../ui';
import { absenceTexts } from './absenceTexts';
import { DateRangeFields } from './DateRangeFields';
import { useShowSaved } from './useShowSaved';

const formSchema = changeRequestSchema.omit({ id: true, kind: true });

interface ChangeSheetProps {
  absence: Absence;
  kind: AbsenceChange['kind'];
  onClose(): void;
}

export function ChangeSheet({ absence, kind, onClose }: ChangeSheetProps) {
  const t = useTexts(absenceTexts);
  const toast = useToast();
  const errorText = useErrorText();
  const showSaved = useShowSaved();
  const [id] = useState(() => uuid());
  const { from, to } = absence;
  const { form, discardDraft } = useDraftForm(`absence/${kind}/${absence.id}`, formSchema, {
    from,
    to,
    comment: '',
  });
  const request = useWrite(requestAbsenceChange, {
    onSuccess(saved) {
      discardDraft();
      showSaved(saved);
      onClose();
      toast(t('form.sent'));
    },
    onError: (error) => form.setError('root', { message: errorText(error) }),
  });
  const refused = form.formState.errors.root?.message;
  const send = form.submit((dates) => request.mutate({ ...dates, id, kind, absenceId: absence.id }));

  return (
    <Sheet
      title={t(`change.ask.${kind}`)}
      onClose={onClose}
      footer={<Button label={t('change.send')} loading={request.isPending} onPress={send} />}
    >
      <FormProvider {...form}>
        <Form>
          <Text color="muted">{t(`change.explain.${kind}`)}</Text>
          <DateRangeFields min={from} max={to} />
          {!!refused && <Banner tone="danger" message={refused} />}
          <FormTextField
            multiline
            control={form.control}
            name="comment"
            label={t('form.comment')}
            hint={t(kind === 'sick' ? 'form.sickHint' : 'form.commentHint')}
            maxLength={absenceCommentSchema.maxLength ?? undefined}
          />
        </Form>
      </FormProvider>
    </Sheet>
  );
}
