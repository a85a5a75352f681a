import { useErrorText } from '../../../i18n/useErrorText';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { Banner, FormTextField, Segments, SideBySide, Stack, Text } from '../../../ui';
import { rowTexts } from './rowTexts';
import type { RowForm } from './useRowForm';

/** Hours, or start, end and break, with what they come to or why they cannot be saved. */
export function TimeFields({
  form,
  values,
  preview,
  refusal,
  correcting,
}: RowForm & { correcting: boolean }) {
  const t = useTexts(rowTexts);
  const format = useFormat();
  const errorText = useErrorText();
  const { control, formState } = form;
  // Half a clock time is often a valid one, so a refusal waits until a field has been left.
  const waited = formState.submitCount > 0 || Object.keys(formState.touchedFields).length > 0;
  const error = refusal && waited ? errorText(refusal) : null;
  const options = (['hours', 'clock'] as const).map((value) => ({ value, label: t(`by.${value}`) }));
  return (
    <>
      <Segments
        label={t('by.label')}
        options={options}
        value={values.by}
        onChange={(by) => form.setValue('by', by)}
      />
      <Stack>
        {values.by === 'hours' ? (
          <FormTextField
            control={control}
            name="hours"
            label={t('hours')}
            kind="time"
            maxLength={12}
            placeholder="7:30"
            error={error}
          />
        ) : (
          <>
            <SideBySide gap="sm">
              <FormTextField control={control} name="start" label={t('start')} kind="time" maxLength={8} />
              <FormTextField control={control} name="end" label={t('end')} kind="time" maxLength={8} />
              <FormTextField control={control} name="break" label={t('break')} kind="time" maxLength={8} />
            </SideBySide>
            {!!error && <Banner tone="danger" message={error} />}
          </>
        )}
        {preview && (
          <Text variant="small" color="muted">
            {t(correcting ? 'adds' : 'preview', {
              row: preview.row.minutes,
              total: preview.dayTotal,
              day: format.date(preview.row.date),
            })}
          </Text>
        )}
      </Stack>
    </>
  );
}
