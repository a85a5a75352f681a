import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { icons, type IconName } from './icons';
import { inkColor, type Ink } from './ink';
import { useTheme } from './useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: Ink;
  bold?: boolean;
  /** Only for an icon that says something no nearby text does. */
  label?: string;
}

export const Icon = memo(function Icon({ name, size = 20, color = 'text', bold, label }: IconProps) {
  const theme = useTheme();
  const Glyph = icons[name];
  const glyph = (
    <Glyph
      aria-hidden
      size={size}
      color={inkColor(theme, color)}
      strokeWidth={bold ? 2.25 : 1.75}
      style={styles.glyph}
    />
  );
  return label ? (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  ) : (
    glyph
  );
});

const styles = StyleSheet.create({ glyph: { position: 'relative', flexShrink: 0 } });
