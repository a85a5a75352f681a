import type { Tone } from '@hourwell/theme';
import { StyleSheet, View } from 'react-native';
import { Text } from '../foundation/Text';
import { useTheme } from '../foundation/useTheme';

interface DateTileProps {
  /** A short weekday or month. */
  caption: string;
  day: string;
  tone?: Tone;
}

/** A calendar leaf at the start of a row. */
export function DateTile({ caption, day, tone = 'neutral' }: DateTileProps) {
  const { tones, radius } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint, borderRadius: radius.md }]}>
      <Text variant="caption" color={tone} maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
      <Text variant="heading" color={tone === 'neutral' ? 'text' : tone} tabular maxFontSizeMultiplier={1.2}>
        {day}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 46, minHeight: 46, padding: 3, alignItems: 'center', justifyContent: 'center' },
});
