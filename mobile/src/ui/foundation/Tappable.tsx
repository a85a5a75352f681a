import { disabledOpacity, motion } from '@hourwell/theme';
import { type ReactNode, type Ref, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';
import { makeStyles } from './makeStyles';

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** How a press shows. Only `shrink` animates, so rows and grid cells use the others. */
  feedback?: 'dim' | 'highlight' | 'shrink';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of everything that can be pressed. It is a button unless given another role. */
export function Tappable({ feedback = 'dim', style, ...rest }: TappableProps) {
  const styles = useStyles();
  const resting = [rest.disabled && styles.disabled, style];
  if (feedback === 'shrink') return <Shrinking role="button" {...rest} style={resting} />;
  return (
    <Pressable role="button" {...rest} style={({ pressed }) => [resting, pressed && styles[feedback]]} />
  );
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A transition runs off the JavaScript thread everywhere, so it never holds up what the press does. */
const eased: CSSTransitionProperties = {
  transitionProperty: 'transform',
  transitionDuration: motion.fast,
  transitionTimingFunction: 'ease-out',
};

function Shrinking({ style, ...rest }: Omit<TappableProps, 'feedback'>) {
  const [pressed, setPressed] = useState(false);
  return (
    <AnimatedPressable
      {...rest}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, eased, { transform: [{ scale: pressed ? 0.97 : 1 }] }]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dim: { opacity: 0.72, transform: [{ scale: 0.985 }] },
  highlight: { backgroundColor: colors.recess },
  disabled: { opacity: disabledOpacity },
}));
