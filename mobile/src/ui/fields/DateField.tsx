import { useUi } from '../foundation/useUi';
import { DatePicker } from './DatePicker';
import { PickerField, type PickedFieldProps } from './PickerField';

/** All dates are 'YYYY-MM-DD'. */
export interface DateFieldProps<Day extends string> extends PickedFieldProps {
  value: Day | null;
  onChange(date: NoInfer<Day>): void;
  min?: string;
  max?: string;
}

export function DateField<Day extends string>({ value, onChange, min, max, ...field }: DateFieldProps<Day>) {
  const { formatDate } = useUi();
  return (
    <PickerField
      {...field}
      icon="calendar"
      text={value ? formatDate(value) : null}
      renderPicker={(close) => (
        <DatePicker
          title={field.label}
          value={value}
          min={min}
          max={max}
          onDismiss={close}
          onPick={(date) => {
            onChange(date);
            close();
          }}
        />
      )}
    />
  );
}
