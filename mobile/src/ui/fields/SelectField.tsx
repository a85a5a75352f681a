import { OptionSheet, type Option } from './OptionSheet';
import { PickerField, type PickedFieldProps } from './PickerField';

export interface SelectFieldProps<Value extends string> extends PickedFieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>) {
  return (
    <PickerField
      {...field}
      text={options.find((option) => option.value === value)?.label ?? (value || null)}
      renderPicker={(close) => (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onClose={close}
          onPick={(picked) => {
            onChange(picked);
            close();
          }}
        />
      )}
    />
  );
}
