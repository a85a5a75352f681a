import { size, space } from '@hourwell/theme';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { RefreshControl, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../foundation/useTheme';
import { tabBarClearance } from '../navigation/tabBarMetrics';

export interface FrameProps {
  /** Pinned under the content and above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** Turns on pull to refresh. The spinner shows until the promise settles. */
  onRefresh?(): unknown;
  /** How far the content grows on a tablet: `narrow` for forms and single columns. */
  width?: 'narrow' | 'wide';
  /** For a screen with no header above it. */
  safeTop?: boolean;
}

/** What `Screen` and `List` share: staying clear of the system's bars and the tab bar, and refreshing. */
export function useFrame({ footer, onRefresh, width = 'wide', safeTop }: FrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const [refreshing, setRefreshing] = useState(false);
  const clearance = inTabs ? tabBarClearance(insets.bottom) : insets.bottom;

  async function refresh() {
    setRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setRefreshing(false);
    }
  }

  const page: ViewStyle = {
    flex: 1,
    backgroundColor: colors.page,
    paddingTop: safeTop ? insets.top : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const content: ViewStyle = {
    flexGrow: 1,
    width: '100%',
    maxWidth: size[width],
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.md + (footer ? 0 : clearance),
  };
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
  return { page, content, clearance, refreshControl };
}
