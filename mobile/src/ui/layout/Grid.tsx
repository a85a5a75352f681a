import { size, space, type Space } from '@hourwell/theme';
import { Children, isValidElement, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../foundation/useLayout';
import { FillsCellContext } from './Card';
import { columnCount } from './columnCount';

interface GridProps {
  /** The narrowest a tile may be at the normal text size. */
  minWidth?: number;
  gap?: Space;
}

/** Tiles of equal size, in as many columns as fit. */
export function Grid({ minWidth = 140, gap = 'sm', children }: PropsWithChildren<GridProps>) {
  const window = useLayout();
  const [measured, setMeasured] = useState(0);
  const width = measured || Math.min(window.width, size.wide) - 2 * space.md;
  const tiles = Children.toArray(children);
  const padding = 2 * space.md;
  const tileWidth = (minWidth - padding) * window.fontScale + padding;
  const columns = columnCount(width, tileWidth + space[gap], tiles.length);
  const cell = { width: `${Math.floor(10_000 / columns) / 100}%`, padding: space[gap] / 2 } as const;
  return (
    <View
      style={[styles.grid, { margin: -space[gap] / 2 }]}
      // A hidden tab measures as nothing.
      onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width || measured)}
    >
      <FillsCellContext value>
        {tiles.map((tile, index) => (
          <View key={isValidElement(tile) ? tile.key : index} style={cell}>
            {tile}
          </View>
        ))}
      </FillsCellContext>
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
