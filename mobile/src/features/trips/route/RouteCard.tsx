import { type RoutePoint, routeStretches } from '@hourwell/domain/trips';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../../i18n/useTexts';
import { useServices } from '../../../providers/AppContext';
import { Card, Icon, Spinner, Stack, Text, useLayout } from '../../../ui';
import { tripTexts } from '../tripTexts';
import { areaAround } from './areaAround';
import { RouteSketch } from './RouteSketch';

interface RouteCardProps {
  points: readonly RoutePoint[] | null | undefined;
  /** Said in place of a route that has no length. Null while one is loading. */
  absent: string | null;
  /** Only a `full` route can be dragged and zoomed. A `live` one takes the free height of the screen. */
  size: 'full' | 'small' | 'live';
}

export const RouteCard = memo(function RouteCard({ points, absent, size }: RouteCardProps) {
  const t = useTexts(tripTexts);
  const Route = useServices().RouteMap ?? RouteSketch;
  const { isTablet } = useLayout();
  const [start, end] = [points?.[0], points?.at(-1)];
  const live = size === 'live';
  const height = size === 'full' && isTablet ? styles.tablet : styles[size];

  return (
    <Card flush style={live && styles.live}>
      {points && start && end && start !== end ? (
        <View accessible role="img" aria-label={t('detail.route')} style={height}>
          <Route
            stretches={routeStretches(points)}
            start={start}
            end={end}
            area={areaAround(start, points)}
            fixed={size !== 'full'}
          />
        </View>
      ) : (
        <Stack align="center" justify="center" padding="lg" style={(live || absent === null) && height}>
          {absent === null ? <Spinner /> : <Icon name="route" color="muted" size={24} />}
          <Text variant="small" color="muted" align="center">
            {absent}
          </Text>
        </Stack>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  live: { flexGrow: 1, minHeight: 140 },
  small: { height: 128 },
  full: { height: 224 },
  tablet: { height: 420 },
});
