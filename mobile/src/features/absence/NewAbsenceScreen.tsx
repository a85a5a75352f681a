import { absenceCommentSchema } from '@hourwell/domain/absence';
import { numberOf } from '@hourwell/domain/balances';
import { useReducer } from 'react';
import { FormProvider } from 'react-hook-form';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import {
  Banner,
  Button,
  Form,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
  Screen,
  SideBySide,
} from '../../ui';
import { iconOf } from './absenceLooks';
import { absenceTexts } from './absenceTexts';
import { ApplicationCost } from './ApplicationCost';
import type { AbsenceTextKey } from './applicationFormSchema';
import { DateRangeFields } from './DateRangeFields';
import { useApplicationForm } from './useApplicationForm';

function ApplicationForm({ onStartOver }: { onStartOver(): void }) {
  const t = useTexts(absenceTexts);
  const language = useLanguage();
  const { form, values, types, preview, restored, discardDraft, sending, send } = useApplicationForm();
  const { control } = form;
  const type = types.find(({ id }) => id === values.typeId);
  const hasUnpaidDays = numberOf(preview.data?.effect?.unpaid ?? 0) > 0;

  function startOver() {
    discardDraft();
    onStartOver();
  }

  return (
    <Screen
      width="narrow"
      footer={<Button icon="send" label={t('form.send')} loading={sending} onPress={send} />}
    >
      {restored && (
        <Banner message={t('form.restored')} action={{ label: t('form.startOver'), onPress: startOver }} />
      )}
      <FormProvider {...form}>
        <Form errorText={(message) => t(message as AbsenceTextKey)}>
          <FormSelectField
            control={control}
            name="typeId"
            label={t('form.type')}
            options={types.map((one) => ({ value: one.id, label: one.name[language], icon: iconOf(one) }))}
          />
          <DateRangeFields />
          <FormSwitchRow
            control={control}
            name="withTimes"
            label={t('form.withTimes')}
            hint={t('form.withTimesHint')}
          />
          {values.withTimes && (
            <SideBySide>
              <FormTextField
                control={control}
                name="fromTime"
                kind="time"
                label={t('form.fromTime')}
                placeholder={t('form.dayStart')}
              />
              <FormTextField
                control={control}
                name="toTime"
                kind="time"
                label={t('form.toTime')}
                placeholder={t('form.dayEnd')}
              />
            </SideBySide>
          )}
          <ApplicationCost preview={preview} drawsBalance={type?.draws !== 'none'} />
          {hasUnpaidDays && (
            <FormSwitchRow
              control={control}
              name="acceptsUnpaid"
              label={t('form.acceptsUnpaid')}
              hint={t('form.acceptsUnpaidHint')}
            />
          )}
          <FormTextField
            multiline
            control={control}
            name="comment"
            label={t('form.comment')}
            hint={t(type?.kind === 'sick' ? 'form.sickHint' : 'form.commentHint')}
            maxLength={absenceCommentSchema.maxLength ?? undefined}
          />
        </Form>
      </FormProvider>
    </Screen>
  );
}

export function NewAbsenceScreen() {
  const [attempt, startOver] = useReducer((count: number) => count + 1, 0);
  return <ApplicationForm key={attempt} onStartOver={startOver} />;
}
