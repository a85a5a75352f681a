import { space } from '@hourwell/theme';
import { StyleSheet, View } from 'react-native';
import type { Ink } from '../foundation/ink';
import { Text } from '../foundation/Text';

interface KeyValueProps {
  label: string;
  value: string;
  hint?: string | null;
  color?: Ink;
  /** The line that the others add up to. */
  total?: boolean;
}

/** One fact in a card. A value too long for the line goes under its label. */
export function KeyValue({ label, value, hint, color, total }: KeyValueProps) {
  return (
    <View accessible style={styles.fact}>
      <View style={styles.line}>
        <Text variant={total ? 'section' : 'body'} color={total ? 'text' : 'muted'}>
          {label}
        </Text>
        <Text variant={total ? 'heading' : 'strong'} color={color} tabular>
          {value}
        </Text>
      </View>
      {!!hint && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: space.xxs, gap: space.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
