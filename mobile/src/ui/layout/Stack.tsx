import { space, type Space } from '@hourwell/theme';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { stylesOf } from '../foundation/stylesOf';

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: keyof typeof aligned;
  justify?: keyof typeof justified;
  padding?: Space;
  /** Takes the free room of its parent. */
  grow?: boolean;
}

export function Stack({ gap = 'sm', align, justify, padding, grow, style, ...rest }: StackProps) {
  return (
    <View
      {...rest}
      style={[
        gaps[gap],
        align && aligned[align],
        justify && justified[justify],
        padding && paddings[padding],
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const gaps = stylesOf(space, (gap) => ({ gap }));
const paddings = stylesOf(space, (padding) => ({ padding }));
const aligned = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
});
const justified = StyleSheet.create({
  center: { justifyContent: 'center' },
  'space-around': { justifyContent: 'space-around' },
  'space-between': { justifyContent: 'space-between' },
});
const styles = StyleSheet.create({ grow: { flex: 1 } });
