import type { PropsWithChildren } from 'react';
import { RowContent, rowStyles } from '../display/RowContent';
import type { IconName } from '../foundation/icons';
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

type ToggleRowProps = PropsWithChildren<ToggleProps & { role: 'switch' | 'checkbox' | 'radio' }>;

/** The whole row is the control; its child only shows the state. */
export function ToggleRow({
  role,
  label,
  hint,
  icon,
  value,
  onChange,
  disabled,
  flush,
  children,
}: ToggleRowProps) {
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
      <RowContent title={label} subtitle={hint} icon={icon} trailing={children} />
    </Tappable>
  );
}
