import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { makeStyles } from '../foundation/makeStyles';
import { Text } from '../foundation/Text';

export interface FieldProps {
  label: string;
  hint?: string | null;
  /** Marks a value to check, without blocking the form. */
  warning?: string | null;
  error?: string | null;
  disabled?: boolean;
}

type FrameProps = PropsWithChildren<FieldProps & { focused?: boolean; below?: ReactNode }>;

/** The label, box and message that all fields share. The control inside carries the label for screen readers. */
export function Field({ label, hint, warning, error, disabled, focused, below, children }: FrameProps) {
  const styles = useStyles();
  const message = error || warning || hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" color="muted" style={styles.inset}>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          !!warning && styles.unsure,
          focused && styles.focused,
          !!error && styles.invalid,
          disabled && styles.disabled,
        ]}
      >
        {children}
      </View>
      {!!message && (
        <Text
          variant="small"
          role={error ? 'alert' : undefined}
          color={error ? 'danger' : warning ? 'warning' : 'muted'}
          style={styles.inset}
        >
          {message}
        </Text>
      )}
      {below}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space }) => ({
  field: { gap: 6 },
  inset: { paddingHorizontal: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  unsure: { borderColor: tones.warning.solid, backgroundColor: tones.warning.tint },
  invalid: { borderColor: tones.danger.solid, boxShadow: `0 0 0 1px ${tones.danger.solid}` },
  disabled: { borderColor: colors.hairline, backgroundColor: colors.recess },
}));
