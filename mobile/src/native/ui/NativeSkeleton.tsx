import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import { useTheme, type SkeletonProps } from '../../ui';

/** The bars stand still here, since the list around them pulses. */
export function NativeSkeleton({ bars }: SkeletonProps) {
  const { colors, radius, space } = useTheme();
  return (
    <SkeletonPlaceholder backgroundColor={colors.hairline} borderRadius={radius.xs} speed={0}>
      <SkeletonPlaceholder.Item gap={space.sm}>
        {bars.map((bar, index) => (
          <SkeletonPlaceholder.Item key={index} {...bar} />
        ))}
      </SkeletonPlaceholder.Item>
    </SkeletonPlaceholder>
  );
}
