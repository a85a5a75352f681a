import { useEffect } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconTile } from '../display/IconTile';
import { toneIcons } from '../feedback/toneIcons';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { makeStyles } from '../foundation/makeStyles';
import { Text } from '../foundation/Text';
import { useHaptic } from '../foundation/useUi';
import { useOverlays, type Toast } from './overlayStore';
import { useEntrance } from './useEntrance';

/** At the top, where neither the keyboard nor a pinned button is. Touches pass through them. */
export function Toasts() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toasts = useOverlays((overlays) => overlays.toasts);
  return (
    <View style={[styles.stack, { top }]}>
      {toasts.map((toast) => (
        <ToastCard key={toast.message} toast={toast} />
      ))}
    </View>
  );
}

const readingTime = (message: string) => Math.max(3400, message.length * 70);

function ToastCard({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const haptic = useHaptic();
  const dismiss = useOverlays((overlays) => overlays.dismissToast);
  const entrance = useEntrance(-24);
  useAnnouncement(toast.message);
  useEffect(() => {
    if (toast.tone === 'success') haptic('success');
    if (toast.tone === 'danger') haptic('error');
    const timer = setTimeout(() => dismiss(toast), readingTime(toast.message));
    return () => clearTimeout(timer);
  }, [toast, dismiss, haptic]);
  return (
    <Animated.View accessible role="alert" style={[styles.toast, entrance.style]}>
      <IconTile icon={toneIcons[toast.tone]} tone={toast.tone} size={28} />
      <Text variant="smallStrong">{toast.message}</Text>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  stack: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    paddingTop: space.sm,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
}));
