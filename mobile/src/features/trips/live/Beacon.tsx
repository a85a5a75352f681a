import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { type Tone, useTheme } from '../../../ui';

const RIPPLE_MS = 1800;

/** A dot in a ring, which ripples while the trip is being recorded. */
export function Beacon({ tone, rippling, size }: { tone: Tone; rippling: boolean; size: number }) {
  const { solid, tint } = useTheme().tones[tone];
  const ripple = useSharedValue(0);
  useEffect(() => {
    ripple.set(0);
    if (rippling) ripple.set(withRepeat(withTiming(1, { duration: RIPPLE_MS }), -1));
  }, [ripple, rippling]);
  const spreading = useAnimatedStyle(() => ({
    opacity: 0.7 * (1 - ripple.get()),
    transform: [{ scale: 1 + 0.35 * ripple.get() }],
  }));
  const circle = (across: number) => ({ width: across, height: across, borderRadius: across / 2 });

  return (
    <View style={[styles.centre, circle(size), { backgroundColor: tint }]}>
      <Animated.View style={[styles.ring, circle(size), { borderColor: solid }, spreading]} />
      <View style={[circle(Math.round(size / 3)), { backgroundColor: solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderWidth: 3 },
});
