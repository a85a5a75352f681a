import { ActivityIndicator } from 'react-native';
import { useTheme } from '../foundation/useTheme';
import { useUi } from '../foundation/useUi';

export function Spinner({ size }: { size?: 'small' | 'large' }) {
  return (
    <ActivityIndicator aria-label={useUi().labels.loading} size={size} color={useTheme().colors.accent} />
  );
}
