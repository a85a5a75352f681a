import { radius, size, space } from '@hourwell/theme';
import { useState, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, type View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../foundation/Icon';
import type { IconName } from '../foundation/icons';
import { Tappable } from '../foundation/Tappable';
import { Text } from '../foundation/Text';
import { useUi } from '../foundation/useUi';
import { Field, type FieldProps } from './Field';

export interface PickedFieldProps extends FieldProps {
  placeholder?: string;
  /** Makes the value optional: a chosen one gets a button that clears it. */
  onClear?(): void;
  /** Called when the picker closes. */
  onBlur?(): void;
  ref?: Ref<View>;
}

interface PickerFieldProps extends PickedFieldProps {
  /** The chosen value in words. */
  text: string | null;
  icon?: IconName;
  renderPicker(close: () => void): ReactNode;
}

/** A field whose value is chosen in a sheet or a system dialog. */
export function PickerField(props: PickerFieldProps) {
  const { text, placeholder, icon = 'chevron-down', onClear, onBlur, renderPicker, ref, ...field } = props;
  const { labels } = useUi();
  const [open, setOpen] = useState(false);
  const clearable = onClear && text !== null && !field.disabled;
  const shown = text ?? placeholder ?? labels.choose;
  return (
    <>
      <Field {...field} focused={open}>
        <Tappable
          ref={ref}
          aria-label={field.label}
          accessibilityValue={{ text: shown }}
          accessibilityHint={field.error || field.warning || field.hint || undefined}
          disabled={field.disabled}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(true);
          }}
          style={[styles.target, clearable && styles.beforeClear]}
        >
          <Text color={text === null ? 'muted' : 'text'} grow style={styles.value}>
            {shown}
          </Text>
          {!clearable && !field.disabled && <Icon name={icon} size={18} color="muted" />}
        </Tappable>
        {clearable && (
          <IconButton icon="x" color="muted" label={`${labels.clear}: ${text}`} onPress={onClear} />
        )}
      </Field>
      {open &&
        renderPicker(() => {
          setOpen(false);
          onBlur?.();
        })}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: 14,
    paddingRight: space.ms,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    // A value that cannot be changed must still be read.
    opacity: 1,
  },
  beforeClear: { paddingRight: 0 },
  value: { fontSize: 16 },
});
