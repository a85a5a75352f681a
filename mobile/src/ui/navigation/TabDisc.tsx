import { Icon } from '../foundation/Icon';
import type { IconName } from '../foundation/icons';
import { makeStyles } from '../foundation/makeStyles';
import { Tappable } from '../foundation/Tappable';
import { Text } from '../foundation/Text';
import { useHaptic } from '../foundation/useUi';
import { discSize } from './tabBarMetrics';

interface TabDiscProps {
  /** What a screen reader says. */
  label: string;
  icon: IconName;
  /** One short word or figure under the icon. */
  caption?: string;
  /** The disc wears a ring while something runs. */
  running?: boolean;
  onPress(): void;
}

export function TabDisc({ label, icon, caption, running, onPress }: TabDiscProps) {
  const styles = useStyles();
  const haptic = useHaptic();
  return (
    <Tappable
      aria-label={label}
      feedback="shrink"
      onPress={() => {
        haptic('tap');
        onPress();
      }}
      style={[styles.disc, running && styles.running]}
    >
      <Icon name={icon} size={caption ? 24 : 28} color="onAccent" bold />
      {!!caption && (
        <Text variant="tiny" color="onAccent" tabular numberOfLines={1} allowFontScaling={false}>
          {caption}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  disc: {
    width: discSize,
    height: discSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.accent,
    boxShadow: shadow.glow,
  },
  running: { boxShadow: `0 0 0 2px ${colors.accent}, ${shadow.glow}` },
}));
