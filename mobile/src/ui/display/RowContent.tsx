import { size, space, type Tone } from '@hourwell/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../foundation/icons';
import type { Ink } from '../foundation/ink';
import { Text } from '../foundation/Text';
import { useLayout } from '../foundation/useLayout';
import { IconTile } from './IconTile';
import { StatusPill } from './StatusPill';

export interface RowContentProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** The colour of the icon's tile. */
  tone?: Tone;
  /** In place of the icon: an avatar, a thumbnail, a date. */
  leading?: ReactNode;
  /** A figure at the end of the row. */
  value?: string | null;
  valueColor?: Ink;
  valueHint?: string | null;
  /** A pill at the end of the row. Like the value, it moves under the title when text is large. */
  status?: { label: string; tone: Tone };
  trailing?: ReactNode;
  /** Under the rest, across the row: pills or a warning. */
  children?: ReactNode;
}

export function RowContent(props: RowContentProps) {
  const { title, subtitle, icon, tone, leading, value, valueColor, valueHint, status, trailing, children } =
    props;
  const { hasLargeText, isTablet } = useLayout();
  const inline = isTablet || !hasLargeText;
  const align = inline ? 'right' : 'left';
  const words = (
    <>
      <Text variant="strong">{title}</Text>
      {!!subtitle && (
        <Text variant="small" color="muted">
          {subtitle}
        </Text>
      )}
    </>
  );
  const onlyWords = !value && !status && !children;
  const wordsAndFigures = (
    <View style={inline && styles.inline}>
      <View style={[styles.words, inline && styles.middle]}>{words}</View>
      {!!value && (
        <View style={[styles.words, inline && styles.figures]}>
          <Text variant="strong" color={valueColor} align={align} tabular>
            {value}
          </Text>
          {!!valueHint && (
            <Text variant="small" color="muted" align={align} tabular>
              {valueHint}
            </Text>
          )}
        </View>
      )}
      {status && (
        <View style={inline ? styles.figures : styles.under}>
          <StatusPill {...status} />
        </View>
      )}
    </View>
  );
  return (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={[styles.middle, onlyWords ? styles.words : styles.lines]}>
        {onlyWords ? words : wordsAndFigures}
        {children}
      </View>
      {!!trailing && <View style={styles.figures}>{trailing}</View>}
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
  },
  flush: { minHeight: size.touch, paddingHorizontal: 0, paddingVertical: space.xxs },
});

const styles = StyleSheet.create({
  middle: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
  lines: { gap: space.xs },
  words: { gap: space.xxs },
  under: { marginTop: space.xs },
  figures: { maxWidth: '55%' },
});
