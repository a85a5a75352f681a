import { Stack, useTheme, type SkeletonProps } from '@hourwell/mobile/src/ui';
import { View } from 'react-native';

export function PlainSkeleton({ bars }: SkeletonProps) {
  const { colors, radius } = useTheme();
  return (
    <Stack>
      {bars.map((bar, index) => (
        <View key={index} style={[bar, { backgroundColor: colors.hairline, borderRadius: radius.xs }]} />
      ))}
    </Stack>
  );
}
