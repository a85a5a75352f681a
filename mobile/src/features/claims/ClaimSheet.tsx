import { saveClaim } from '@hourwell/api/claims';
import { type CalendarDate, laterDate } from '@hourwell/domain/calendar';
import { claimHeadingSchema, type ExpenseClaim } from '@hourwell/domain/claims';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useWrite } from '../../data/useWrite';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/useTexts';
import { useToday } from '../../providers/SessionContext';
import { useDraftForm } from '../../store/useDraftForm';
import { Button, Form, FormDateField, FormTextField, Sheet, SideBySide } from '../../ui';
import { claimTexts } from './claimTexts';

interface ClaimSheetProps {
  /** The claim to change. Without one, a claim is made. */
  claim?: ExpenseClaim;
  /** The day that a new claim starts out with. */
  date?: CalendarDate | null;
  onSaved?(id: string): void;
  onClose(): void;
}

export function ClaimSheet({ claim, date, onSaved, onClose }: ClaimSheetProps) {
  const t = useTexts(claimTexts);
  const common = useTexts(commonTexts);
  const today = useToday();
  // The id stays out of the draft: a draft taken up later for another claim must not overwrite this one.
  const [id] = useState(() => claim?.id ?? uuid());
  const { title = '', from = date ?? today, to = from, destination = '', purpose = '' } = claim ?? {};
  const { form, discardDraft } = useDraftForm(`claim-${claim?.id ?? 'new'}`, claimHeadingSchema, {
    title,
    from,
    to,
    destination,
    purpose,
  });
  const saving = useWrite(saveClaim, {
    onSuccess() {
      discardDraft();
      onClose();
      onSaved?.(id);
    },
  });
  const { control } = form;

  function keepEndAfterStart() {
    const [start, end] = form.getValues(['from', 'to']) as [CalendarDate, CalendarDate];
    form.setValue('to', laterDate(start, end), { shouldValidate: true });
  }

  const errorText = (message: string, field: string) => {
    if (message === 'endsBeforeStart' || message === 'tooManyDays') return t(`form.${message}`);
    return field === 'title' ? t('form.titleMissing') : common('refusals.invalid-input');
  };

  return (
    <Sheet
      title={t(claim ? 'edit' : 'new')}
      onClose={onClose}
      footer={
        <Button
          label={claim ? common('save') : t('form.create')}
          loading={saving.isPending}
          onPress={form.submit((heading) => saving.mutate({ id, heading }))}
        />
      }
    >
      <Form errorText={errorText}>
        <FormTextField control={control} name="title" label={t('form.title')} maxLength={80} />
        <SideBySide>
          <FormDateField control={control} name="from" label={t('form.from')} onEdited={keepEndAfterStart} />
          <FormDateField control={control} name="to" label={t('form.to')} />
        </SideBySide>
        <FormTextField control={control} name="destination" label={t('form.destination')} maxLength={120} />
        <FormTextField control={control} name="purpose" label={t('form.purpose')} maxLength={500} multiline />
      </Form>
    </Sheet>
  );
}
