import { View } from 'react-native';
import { RowContent, rowStyles } from '../display/RowContent';
import { Icon } from '../foundation/Icon';
import type { IconName } from '../foundation/icons';
import { makeStyles } from '../foundation/makeStyles';
import { Tappable } from '../foundation/Tappable';
import { useHaptic } from '../foundation/useUi';

export interface ToggleProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  /** No side padding: for a row among a form's fields rather than in a `RowGroup`. */
  flush?: boolean;
}

/** The whole row is the control; its mark only shows the state. */
export function ToggleRow(props: ToggleProps & { role: 'checkbox' | 'radio' }) {
  const { role, label, hint, icon, value, onChange, disabled, flush } = props;
  const styles = useStyles();
  const haptic = useHaptic();
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      feedback={flush ? 'dim' : 'highlight'}
      disabled={disabled}
      onPress={() => {
        haptic('select');
        onChange(!value);
      }}
      style={[rowStyles.row, flush && rowStyles.flush]}
    >
      <RowContent title={label} subtitle={hint} icon={icon} />
      <View style={[styles.mark, styles[role], value && styles.checked]}>
        {value && <Icon name="check" size={16} color="onAccent" bold />}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checkbox: { borderRadius: radius.xs },
  radio: { borderRadius: radius.pill },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
