import { motion } from '@hourwell/theme';
import { useEffect, type PropsWithChildren } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** Fades its content in and out, unless the system asks for less motion. */
export function Pulse({ children }: PropsWithChildren) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: motion.pulse }), -1, true));
  }, [opacity]);
  return (
    <Animated.View style={useAnimatedStyle(() => ({ opacity: opacity.get() }))}>{children}</Animated.View>
  );
}
