import type { Space } from '@hourwell/theme';
import { isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './Stack';

interface EqualCellsProps {
  cells: readonly ReactNode[];
  gap: Space;
  /** One under the other. The cells keep their state when this changes, as when a tablet is turned. */
  stacked?: boolean;
}

export function EqualCells({ cells, gap, stacked }: EqualCellsProps) {
  return (
    <Stack gap={gap} style={!stacked && styles.row}>
      {cells.map((cell, index) => (
        <View key={(isValidElement(cell) && cell.key) || index} style={!stacked && styles.cell}>
          {cell}
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, cell: { flex: 1 } });
