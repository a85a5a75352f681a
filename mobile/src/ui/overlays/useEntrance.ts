import { motion } from '@hourwell/theme';
import { useEffect } from 'react';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Slides a part into place from `distance` below. `offset` can be moved further by a drag. */
export function useEntrance(distance: number) {
  const offset = useSharedValue(distance);
  useEffect(() => {
    offset.set(withTiming(0, { duration: motion.normal, easing: Easing.out(Easing.cubic) }));
  }, [offset]);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { offset, style };
}
