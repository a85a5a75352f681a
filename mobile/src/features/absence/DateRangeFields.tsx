import { useFormContext, useWatch } from 'react-hook-form';
import { useTexts } from '../../i18n/useTexts';
import { FormDateField, SideBySide } from '../../ui';
import { absenceTexts } from './absenceTexts';

/** The surrounding form's first and last day. Moving the first past the last takes the last along. */
export function DateRangeFields({ min, max }: { min?: string; max?: string }) {
  const t = useTexts(absenceTexts);
  const { control, getValues, setValue } = useFormContext<{ from: string; to: string }>();
  const first = useWatch({ control, name: 'from' });

  function keepInOrder() {
    const { from, to } = getValues();
    setValue('to', to < from ? from : to, { shouldValidate: true });
  }

  return (
    <SideBySide>
      <FormDateField
        control={control}
        name="from"
        label={t('form.from')}
        min={min}
        max={max}
        onEdited={keepInOrder}
      />
      <FormDateField control={control} name="to" label={t('form.to')} min={first} max={max} />
    </SideBySide>
  );
}
