import { size, space } from '@hourwell/theme';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Text } from '../foundation/Text';
import { Field, type FieldProps } from './Field';
import { useAdvance } from './FieldOrder';
import { Input, type InputProps } from './Input';
import { Suggestions } from './Suggestions';

export interface TextFieldProps
  extends FieldProps, Omit<InputProps, 'style' | 'editable' | 'onChange' | 'ref'> {
  value: string;
  onChangeText(text: string): void;
  /** A unit after the value, such as "km". */
  suffix?: string;
  suggestions?: readonly string[];
  ref?: Ref<{ focus(): void }>;
}

/** The return key moves on to the next field, unless `onSubmitEditing` is given. */
export function TextField({
  label,
  hint,
  warning,
  error,
  disabled,
  suffix,
  suggestions,
  ref,
  ...rest
}: TextFieldProps) {
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const advance = useAdvance(input, !disabled);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  const advances = !rest.multiline && !rest.onSubmitEditing;
  const below = suggestions && !disabled && (
    <Suggestions options={suggestions} typed={rest.value} onPick={rest.onChangeText} />
  );
  return (
    <Field {...{ label, hint, warning, error, disabled, focused, below }}>
      <Input
        aria-label={label}
        accessibilityHint={error || warning || hint || suffix}
        {...rest}
        {...(advances && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: advance })}
        ref={input}
        editable={!disabled}
        onFocus={(event) => {
          setFocused(true);
          rest.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          rest.onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline]}
      />
      {!!suffix && (
        <Text aria-hidden color="muted" style={styles.suffix}>
          {suffix}
        </Text>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: size.field, paddingHorizontal: 14, paddingVertical: space.ms },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  suffix: { flexShrink: 0, marginLeft: -space.sm, paddingRight: 14 },
});
