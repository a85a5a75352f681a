import { radius, type Tone } from '@hourwell/theme';
import { StyleSheet, View } from 'react-native';
import { Text } from '../foundation/Text';
import { useTheme } from '../foundation/useTheme';

/** A count of things that wait. Zero shows nothing. */
export function Badge({ count, tone = 'danger' }: { count: number; tone?: Tone }) {
  const { tones } = useTheme();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].text }]}>
      <Text variant="tiny" color="onAccent" tabular numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
