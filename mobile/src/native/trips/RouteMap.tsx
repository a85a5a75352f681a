import type { Position } from '@hourwell/domain/trips';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import type { RouteViewProps } from '../../services/trips';
import { useTheme } from '../../ui';

const coordinateOf = ({ lat, lng }: Position) => ({ latitude: lat, longitude: lng });

export function RouteMap({ stretches, start, end, area, fixed }: RouteViewProps) {
  const { tones } = useTheme();
  const [ready, setReady] = useState(false);
  const region = { ...coordinateOf(area), latitudeDelta: area.latSpan, longitudeDelta: area.lngSpan };
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      // Until it has a size, the map only guesses the zoom. After that it moves whenever the region changes.
      region={ready ? region : undefined}
      onMapReady={() => setReady(true)}
      moveOnMarkerPress={false}
      scrollEnabled={!fixed}
      zoomEnabled={!fixed}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      {stretches.map(({ kind, points }, index) => (
        <Polyline
          key={`${kind}${index}`}
          coordinates={points.map(coordinateOf)}
          strokeWidth={4}
          strokeColor={tones[kind === 'gap' ? 'warning' : 'accent'].solid}
          lineDashPattern={kind === 'gap' ? [4, 10] : undefined}
        />
      ))}
      <Marker coordinate={coordinateOf(start)} pinColor={tones.success.solid} />
      <Marker coordinate={coordinateOf(end)} pinColor={tones.danger.solid} />
    </MapView>
  );
}
