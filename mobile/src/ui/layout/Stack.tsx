import { space, type Space } from '@hourwell/theme';
import { View, type ViewProps, type ViewStyle } from 'react-native';

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  padding?: Space;
  /** Takes the free room of its parent. */
  grow?: boolean;
}

export function Stack({ gap = 'sm', align, justify, padding, grow, style, ...rest }: StackProps) {
  return (
    <View
      {...rest}
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify },
        padding && { padding: space[padding] },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}
