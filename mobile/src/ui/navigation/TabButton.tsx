import { View } from 'react-native';
import { Badge } from '../display/Badge';
import { Icon } from '../foundation/Icon';
import type { IconName } from '../foundation/icons';
import { makeStyles } from '../foundation/makeStyles';
import { Tappable } from '../foundation/Tappable';
import { Text } from '../foundation/Text';

export interface Tab {
  key: string;
  label: string;
  icon: IconName;
  selected: boolean;
  badge?: number;
  onPress(): void;
}

export function TabButton({ label, icon, selected, badge, onPress }: Omit<Tab, 'key'>) {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-label={badge ? `${label}, ${badge}` : label}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onPress()}
      style={styles.tab}
    >
      <Icon name={icon} size={22} color={ink} bold={selected} />
      <Text variant="tiny" color={ink} numberOfLines={1} allowFontScaling={false}>
        {label}
      </Text>
      <View style={[styles.dash, selected && styles.selectedDash]} />
      {!!badge && (
        <View style={styles.badge}>
          <Badge count={badge} />
        </View>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingTop: space.xs,
    borderRadius: radius.xl,
  },
  dash: { width: 14, height: 3, borderRadius: radius.pill },
  selectedDash: { backgroundColor: colors.accent },
  badge: { position: 'absolute', top: space.xs, left: '55%' },
}));
