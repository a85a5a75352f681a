import { View } from 'react-native';
import { Badge } from '../display/Badge';
import { Icon } from '../foundation/Icon';
import type { IconName } from '../foundation/icons';
import type { Ink } from '../foundation/ink';
import { makeStyles } from '../foundation/makeStyles';
import { Tappable } from '../foundation/Tappable';

const inks = { bare: 'text', card: 'text', tinted: 'accent', filled: 'onAccent' } satisfies Record<
  string,
  Ink
>;

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  variant?: keyof typeof inks;
  color?: Ink;
  badge?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'bare',
  color,
  badge,
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={badge ? `${label}, ${badge}` : label}
      feedback={variant === 'bare' ? 'highlight' : 'dim'}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={22} color={color ?? inks[variant]} />
      {!!badge && (
        <View aria-hidden style={styles.badge}>
          <Badge count={badge} />
        </View>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, size }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bare: {},
  card: { backgroundColor: colors.card, borderColor: colors.hairline, borderWidth: 1 },
  tinted: { backgroundColor: tones.accent.tint },
  filled: { backgroundColor: colors.accent },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
