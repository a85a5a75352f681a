import { disabledOpacity } from '@hourwell/theme';
import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { makeStyles } from './makeStyles';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** How a press shows. None is animated, so that nothing is drawn before what the press does. */
  feedback?: 'dim' | 'highlight' | 'shrink';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of everything that can be pressed. It is a button unless given another role. */
export function Tappable({ feedback = 'dim', style, ...rest }: TappableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [rest.disabled && styles.disabled, style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dim: { opacity: 0.72, transform: [{ scale: 0.985 }] },
  highlight: { backgroundColor: colors.recess },
  shrink: { opacity: 0.88, transform: [{ scale: 0.97 }] },
  disabled: { opacity: disabledOpacity },
}));
