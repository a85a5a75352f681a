import { ActivityIndicator } from 'react-native';
import { Icon } from '../foundation/Icon';
import type { IconName } from '../foundation/icons';
import { inkColor, type Ink } from '../foundation/ink';
import { makeStyles } from '../foundation/makeStyles';
import { Tappable, type TappableProps } from '../foundation/Tappable';
import { Text } from '../foundation/Text';
import { useTheme } from '../foundation/useTheme';
import { useHaptic } from '../foundation/useUi';

const inks = {
  filled: 'onAccent',
  tinted: 'accent',
  outlined: 'text',
  bare: 'accent',
  destructive: 'danger',
} satisfies Record<string, Ink>;

const labelVariants = { small: 'smallStrong', regular: 'section', hero: 'heading' } as const;

export interface ButtonProps extends Pick<TappableProps, 'aria-label' | 'style' | 'testID'> {
  label: string;
  onPress(): void;
  variant?: keyof typeof inks;
  /** `small` is as wide as its label; `hero` is the glowing pill of a live screen. */
  size?: keyof typeof labelVariants;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and takes no presses. */
  loading?: boolean;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'filled',
    size = 'regular',
    icon,
    disabled,
    loading,
    style,
    ...rest
  } = props;
  const styles = useStyles();
  const theme = useTheme();
  const haptic = useHaptic();
  const ink = inks[variant];
  const glows = size === 'hero' && variant === 'filled' && !disabled;
  return (
    <Tappable
      {...rest}
      feedback="shrink"
      disabled={disabled || loading}
      aria-busy={loading}
      onPress={() => {
        haptic('tap');
        onPress();
      }}
      style={[
        styles.button,
        styles[variant],
        styles[size],
        glows && styles.glow,
        loading && styles.busy,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={inkColor(theme, ink)} />
      ) : (
        icon && <Icon name={icon} color={ink} size={size === 'hero' ? 24 : 18} bold />
      )}
      <Text variant={labelVariants[size]} color={ink} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, shadow, size, space }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  small: { minHeight: size.touch, alignSelf: 'flex-start', maxWidth: '100%', borderRadius: radius.md },
  regular: { minHeight: 50 },
  hero: { minHeight: 68, borderRadius: radius.pill },
  filled: { backgroundColor: colors.accent },
  tinted: { backgroundColor: tones.accent.tint },
  outlined: { backgroundColor: colors.card, borderColor: colors.outline, borderWidth: 1 },
  bare: {},
  destructive: { backgroundColor: tones.danger.tint },
  glow: { boxShadow: shadow.glow },
  busy: { opacity: 0.8 },
}));
