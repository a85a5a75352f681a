import type { Position } from '@hourwell/domain/trips';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { RouteViewProps } from '../../../services/trips';
import { useTheme } from '../../../ui';
import { degreesEast } from './areaAround';

const GRID = 32;

const gridLines = (width: number, height: number) =>
  Array.from({ length: Math.max(width, height) / GRID + 1 }, (_, line) => (line + 0.5) * GRID)
    .map((at) => `M${at} 0V${height}M0 ${at}H${width}`)
    .join('');

/** The route to scale with north up, for when there is no map. */
export function RouteSketch({ stretches, start, end, area }: RouteViewProps) {
  const { colors, tones } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const narrowing = Math.cos((area.lat * Math.PI) / 180);
  const scale = Math.min(width / (area.lngSpan * narrowing), height / area.latSpan);
  const place = ({ lat, lng }: Position) => ({
    cx: Math.round(10 * (width / 2 + degreesEast(lng, area.lng) * narrowing * scale)) / 10,
    cy: Math.round(10 * (height / 2 - (lat - area.lat) * scale)) / 10,
  });
  const linesOf = (kind: 'drive' | 'gap') =>
    stretches
      .filter((stretch) => stretch.kind === kind)
      .flatMap(({ points }) =>
        points.map(place).map(({ cx, cy }, index) => `${index ? 'L' : 'M'}${cx} ${cy}`),
      )
      .join('');
  const line = { fill: 'none', strokeWidth: 4, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Svg width={width} height={height}>
        <Path d={gridLines(width, height)} stroke={colors.recess} />
        <Path {...line} d={linesOf('drive')} stroke={tones.accent.solid} />
        <Path {...line} d={linesOf('gap')} stroke={tones.warning.solid} strokeDasharray="1 8" />
        <Circle {...place(start)} r={6} fill={colors.card} stroke={tones.accent.solid} strokeWidth={3} />
        <Circle {...place(end)} r={8} fill={tones.accent.solid} stroke={colors.card} strokeWidth={3} />
      </Svg>
    </View>
  );
}
