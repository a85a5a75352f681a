import type { Position } from '@hourwell/domain/trips';
import type { RouteViewProps } from '../../../services/trips';

const MARGIN = 1.3;
/** About 300 metres. */
const LEAST_SPAN = 0.003;

/** How far east one longitude is of another, the short way round. */
export const degreesEast = (lng: number, of: number) => ((lng - of + 540) % 360) - 180;

function extentOf(values: number[]) {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return { middle: (least + most) / 2, span: Math.max(LEAST_SPAN, (most - least) * MARGIN) };
}

export function areaAround(start: Position, points: readonly Position[]): RouteViewProps['area'] {
  const north = extentOf(points.map(({ lat }) => lat));
  const east = extentOf(points.map(({ lng }) => degreesEast(lng, start.lng)));
  return {
    lat: north.middle,
    lng: degreesEast(start.lng + east.middle, 0),
    latSpan: north.span,
    lngSpan: east.span,
  };
}
