import { size } from '@hourwell/theme';
import { useWindowDimensions } from 'react-native';

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return { width, fontScale, isTablet: width >= size.tablet, hasLargeText: fontScale >= 1.3 };
}
