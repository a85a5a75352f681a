import { space, type Space, type Tone } from '@hourwell/theme';
import { createContext, useContext } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../foundation/makeStyles';
import { Tappable } from '../foundation/Tappable';
import { useTheme } from '../foundation/useTheme';

/** True in a grid's cell, where cards on one line are equally tall. */
export const FillsCellContext = createContext(false);

export interface CardProps extends ViewProps {
  /** Makes the whole card one button, so it must hold no other. */
  onPress?(): void;
  stripe?: Tone;
  gap?: Space;
  /** No padding: for rows, maps and images that reach the edge. */
  flush?: boolean;
}

export function Card({
  onPress,
  stripe,
  flush,
  gap = flush ? 'none' : 'sm',
  style,
  children,
  ...rest
}: CardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const fillsCell = useContext(FillsCellContext);
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    fillsCell && styles.fill,
    { gap: space[gap] },
    style,
  ];
  const content = (
    <FillsCellContext value={false}>
      {stripe && <View style={[styles.stripe, { backgroundColor: tones[stripe].solid }]} />}
      {children}
    </FillsCellContext>
  );
  return onPress ? (
    <Tappable {...rest} onPress={() => onPress()} style={look}>
      {content}
    </Tappable>
  ) : (
    <View {...rest} style={look}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.xl,
    boxShadow: shadow.card,
  },
  padded: { padding: space.md },
  flush: { overflow: 'hidden' },
  fill: { flexGrow: 1 },
  stripe: {
    position: 'absolute',
    left: 0,
    top: space.md,
    bottom: space.md,
    width: 3,
    borderTopRightRadius: 3,
    borderBottomRightRadius: 3,
  },
}));
