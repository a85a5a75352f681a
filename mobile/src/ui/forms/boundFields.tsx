import { useContext } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../controls/SwitchRow';
import type { ToggleProps } from '../controls/ToggleRow';
import { DateField, type DateFieldProps } from '../fields/DateField';
import { SelectField, type SelectFieldProps } from '../fields/SelectField';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { ErrorTextContext } from './Form';

interface Binding<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** Called after the user has changed the value. */
  onEdited?(): void;
  /** An error that the schema does not know of, such as the server's. */
  error?: string | null;
}

type Bound<Props, Values extends FieldValues, Parsed> = Binding<Values, Parsed> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'onClear' | 'ref'>;

/** A clearable field sets its value to null. */
type Clearable = { clearable?: boolean };

function useBinding<Values extends FieldValues, Parsed>({
  control,
  name,
  onEdited,
  error,
}: Binding<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  const errorText = useContext(ErrorTextContext);
  return {
    ref: field.ref,
    value: field.value,
    onBlur: field.onBlur,
    error: fieldState.error ? errorText(fieldState.error.message ?? '', name) : error,
    onChange(value: unknown) {
      field.onChange(value);
      onEdited?.();
    },
  };
}

export function FormTextField<Values extends FieldValues, Parsed>(
  props: Bound<TextFieldProps, Values, Parsed>,
) {
  const { control, name, onEdited, ...rest } = props;
  const { value, onChange, ...binding } = useBinding(props);
  return <TextField {...rest} {...binding} value={value ?? ''} onChangeText={onChange} />;
}

export function FormSelectField<Values extends FieldValues, Parsed>(
  props: Bound<SelectFieldProps<string> & Clearable, Values, Parsed>,
) {
  const { control, name, onEdited, clearable, ...rest } = props;
  const binding = useBinding(props);
  return (
    <SelectField {...rest} {...binding} onClear={clearable ? () => binding.onChange(null) : undefined} />
  );
}

export function FormDateField<Values extends FieldValues, Parsed>(
  props: Bound<DateFieldProps<string> & Clearable, Values, Parsed>,
) {
  const { control, name, onEdited, clearable, ...rest } = props;
  const binding = useBinding(props);
  return <DateField {...rest} {...binding} onClear={clearable ? () => binding.onChange(null) : undefined} />;
}

export function FormSwitchRow<Values extends FieldValues, Parsed>(props: Bound<ToggleProps, Values, Parsed>) {
  const { control, name, onEdited, error, ...rest } = props;
  const { value, onChange } = useBinding(props);
  return <SwitchRow flush {...rest} value={value} onChange={onChange} />;
}
