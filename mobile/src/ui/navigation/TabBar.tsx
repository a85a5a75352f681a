import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../foundation/makeStyles';
import { useLayout } from '../foundation/useLayout';
import { barBottom, barHeight, discRise, discSize } from './tabBarMetrics';
import { TabButton, type Tab } from './TabButton';

interface TabBarProps {
  /** Half stand on each side of the disc. */
  tabs: readonly Tab[];
  /** A `TabDisc`. */
  disc: ReactNode;
}

/** Floats over the screen. `Screen` and `List` keep their content clear of it. */
export function TabBar({ tabs, disc }: TabBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const buttons = tabs.map(({ key, ...tab }) => <TabButton key={key} {...tab} />);
  const half = Math.ceil(tabs.length / 2);
  return (
    <View style={[styles.dock, { paddingBottom: barBottom(insets.bottom) }]}>
      {!isTablet && <View style={styles.ground} />}
      <View role="tablist" style={styles.bar}>
        {buttons.slice(0, half)}
        <View style={styles.notch} />
        {buttons.slice(half)}
      </View>
      <View style={styles.disc}>{disc}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadow, space }) => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space.md,
    paddingTop: discRise,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Hides what has scrolled past the bar, which would show as a sliver under it.
  ground: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    top: discRise + barHeight / 2,
    backgroundColor: colors.page,
  },
  bar: {
    width: '100%',
    maxWidth: 520,
    height: barHeight,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
  notch: { width: discSize + space.xs },
  disc: { position: 'absolute', top: 0 },
}));
