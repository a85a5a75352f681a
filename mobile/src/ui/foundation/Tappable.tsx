import { disabledOpacity, motion } from '@hourwell/theme';
import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { makeStyles } from './makeStyles';

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** How a press shows. Only `spring` animates, so rows and grid cells use the others. */
  feedback?: 'dim' | 'highlight' | 'spring';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of everything that can be pressed. It is a button unless given another role. */
export function Tappable({ feedback = 'dim', style, ...rest }: TappableProps) {
  const styles = useStyles();
  const resting = [rest.disabled && styles.disabled, style];
  if (feedback === 'spring') return <Springing role="button" {...rest} style={resting} />;
  return (
    <Pressable role="button" {...rest} style={({ pressed }) => [resting, pressed && styles[feedback]]} />
  );
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

function Springing({ style, ...rest }: Omit<TappableProps, 'feedback'>) {
  const scale = useSharedValue(1);
  const scaled = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      {...rest}
      onPressIn={() => scale.set(withSpring(0.97, motion.spring))}
      onPressOut={() => scale.set(withSpring(1, motion.spring))}
      style={[style, scaled]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dim: { opacity: 0.72, transform: [{ scale: 0.985 }] },
  highlight: { backgroundColor: colors.recess },
  disabled: { opacity: disabledOpacity },
}));
