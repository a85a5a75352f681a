import { useEffect, useId, type PropsWithChildren, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldOrder } from '../fields/FieldOrder';
import { makeStyles } from '../foundation/makeStyles';
import { useLayout } from '../foundation/useLayout';
import { OverlayHost } from './OverlayHost';
import { useOverlays } from './overlayStore';
import { SheetHeader } from './SheetHeader';
import { SheetScroll } from './SheetScroll';
import { useEntrance } from './useEntrance';

export interface SheetProps extends PropsWithChildren {
  /** The content is mounted only while the sheet is open. */
  open?: boolean;
  title: string;
  /** Asked for by the close button, the scrim, a drag down or the system's back. */
  onClose(): void;
  footer?: ReactNode;
  /** False for content that is its own list: the sheet then has a fixed height and no padding. */
  scroll?: boolean;
}

/** Rises from the bottom of a phone, and stands in the middle of a tablet. */
export function Sheet({ open = true, ...props }: SheetProps) {
  return open ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, footer, scroll = true, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const entrance = useEntrance(isTablet ? 24 : 320);
  const id = useId();
  const addSheet = useOverlays((overlays) => overlays.addSheet);
  useEffect(() => addSheet(id), [addSheet, id]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.stage, isTablet && styles.tabletStage, { marginTop: insets.top }]}>
            <Pressable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              onPress={() => onClose()}
              style={[StyleSheet.absoluteFill, styles.outside]}
            />
            <Animated.View
              onAccessibilityEscape={onClose}
              style={[
                styles.panel,
                isTablet ? styles.tabletPanel : { paddingBottom: insets.bottom },
                !scroll && styles.tall,
                entrance.style,
              ]}
            >
              <SheetHeader title={title} offset={entrance.offset} onClose={onClose} />
              <FieldOrder>
                {scroll ? <SheetScroll>{children}</SheetScroll> : <View style={styles.fill}>{children}</View>}
              </FieldOrder>
              {!!footer && <View style={styles.footer}>{footer}</View>}
            </Animated.View>
          </View>
        </KeyboardAvoidingView>
        <OverlayHost sheetId={id} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { outlineWidth: 0, outlineStyle: 'solid' },
  fill: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingTop: space.lg },
  tabletStage: { justifyContent: 'center', paddingBottom: space.lg },
  panel: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
  tabletPanel: { maxWidth: 560, borderBottomLeftRadius: radius.xxl, borderBottomRightRadius: radius.xxl },
  tall: { height: 680 },

  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
