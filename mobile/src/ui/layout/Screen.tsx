import { space, type Space } from '@hourwell/theme';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { FieldOrder } from '../fields/FieldOrder';
import { PinnedFooter } from './PinnedFooter';
import { useFrame, type FrameProps } from './useFrame';

export interface ScreenProps extends PropsWithChildren<FrameProps> {
  /** False when the content fills the screen and scrolls by itself, such as a map or a document. */
  scroll?: boolean;
  /** Centres the content vertically while it fits. */
  centered?: boolean;
  gap?: Space;
}

export function Screen({ scroll = true, centered, gap = 'md', children, ...props }: ScreenProps) {
  const frame = useFrame(props);
  const [footerHeight, setFooterHeight] = useState(0);
  const content = [frame.content, { gap: space[gap] }, centered && styles.centered];
  return (
    <View style={frame.page}>
      <FieldOrder>
        {scroll ? (
          <KeyboardAwareScrollView
            tabIndex={0}
            bottomOffset={(props.footer ? footerHeight : 0) + space.xxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={frame.refreshControl}
            contentContainerStyle={styles.scrolled}
          >
            <View style={content}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[content, styles.fixed]}>{children}</View>
        )}
      </FieldOrder>
      {!!props.footer && (
        <PinnedFooter clearance={frame.clearance} onHeight={setFooterHeight}>
          {props.footer}
        </PinnedFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrolled: { flexGrow: 1 },
  fixed: { flexShrink: 1, flexBasis: 0 },
  centered: { justifyContent: 'center' },
});
