import { space, type Space } from '@hourwell/theme';
import { useState, type PropsWithChildren } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { FieldOrder } from '../fields/FieldOrder';
import { PinnedFooter } from './PinnedFooter';
import { useFrame, type FrameProps } from './useFrame';

export interface ScreenProps extends PropsWithChildren<FrameProps> {
  /** False when the content fills the screen and scrolls by itself, such as a map or a document. */
  scroll?: boolean;
  /** Keeps the field that is typed in above the keyboard. A screen opens faster without. */
  hasFields?: boolean;
  /** Centres the content vertically while it fits. */
  centered?: boolean;
  gap?: Space;
}

export function Screen({
  scroll = true,
  hasFields = true,
  centered,
  gap = 'md',
  children,
  ...props
}: ScreenProps) {
  const frame = useFrame(props);
  const [footerHeight, setFooterHeight] = useState(0);
  const content = [frame.content, { gap: space[gap] }, centered && styles.centered];
  const scrolling: ScrollViewProps = {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: frame.refreshControl,
    contentContainerStyle: styles.scrolled,
    children: <View style={content}>{children}</View>,
  };
  const scrollView = hasFields ? (
    <KeyboardAwareScrollView {...scrolling} bottomOffset={(props.footer ? footerHeight : 0) + space.xxl} />
  ) : (
    <ScrollView {...scrolling} />
  );
  return (
    <View style={frame.page}>
      <FieldOrder>{scroll ? scrollView : <View style={[content, styles.fixed]}>{children}</View>}</FieldOrder>
      {!!props.footer && (
        <PinnedFooter clearance={frame.clearance} onHeight={hasFields ? setFooterHeight : undefined}>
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
