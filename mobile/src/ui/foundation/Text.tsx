import { typography, type TextVariant } from '@hourwell/theme';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { type Ink, useInkStyles } from './ink';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Ink;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for figures that line up or tick. */
  tabular?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
}

/** Figures start large, so they follow the system's text size only this far. */
const figureScaleLimits: Partial<Record<TextVariant, number>> = { timer: 1.15, display: 1.3, figure: 1.5 };

export function Text({ variant = 'body', color = 'text', align, tabular, grow, style, ...rest }: TextProps) {
  const inks = useInkStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={figureScaleLimits[variant] ?? 2}
      {...rest}
      style={[
        styles[variant],
        grow ? styles.grow : styles.shrink,
        (tabular ?? variant in figureScaleLimits) && styles.tabular,
        inks[color],
        align && styles[align],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
