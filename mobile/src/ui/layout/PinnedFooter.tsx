import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { makeStyles } from '../foundation/makeStyles';

interface PinnedFooterProps {
  /** The room kept for the home bar or the tab bar, which an open keyboard covers. */
  clearance: number;
  onHeight?(height: number): void;
}

export function PinnedFooter({ clearance, onHeight, children }: PropsWithChildren<PinnedFooterProps>) {
  const styles = useStyles();
  return (
    <KeyboardStickyView offset={{ opened: clearance }}>
      <View style={[styles.bar, { paddingBottom: clearance }]}>
        <View style={styles.content} onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}>
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  bar: { backgroundColor: colors.page, borderTopColor: colors.hairline, borderTopWidth: 1 },
  content: {
    width: '100%',
    maxWidth: size.narrow,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
  },
}));
