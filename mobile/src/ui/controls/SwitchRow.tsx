import { Platform, Pressable, Switch, View } from 'react-native';
import { RowContent, rowStyles } from '../display/RowContent';
import { makeStyles } from '../foundation/makeStyles';
import { useTheme } from '../foundation/useTheme';
import type { ToggleProps } from './ToggleRow';

/** The platform's switch. Its words toggle it too, but a screen reader meets only the switch. */
export function SwitchRow({ label, hint, icon, value, onChange, disabled, flush }: ToggleProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const materialOn = {
    thumbColor: colors.accent,
    activeThumbColor: colors.accent,
    trackColor: { true: `${colors.accent}66` },
  };
  return (
    <View style={[styles.row, !flush && styles.inset]}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[rowStyles.row, flush && rowStyles.flush, styles.words]}
      >
        <RowContent title={label} subtitle={hint} icon={icon} />
      </Pressable>
      <View>
        <Switch
          accessibilityLabel={label}
          accessibilityHint={hint}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.accent }}
          ios_backgroundColor={colors.outline}
          {...(Platform.OS !== 'ios' && value && materialOn)}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
  inset: { paddingHorizontal: space.md },
  words: { flex: 1, paddingHorizontal: 0 },
}));
