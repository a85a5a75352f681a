import type { Position, RoutePoint } from './distance/Fix';

/** One line to draw. A gap is the straight line across a stretch without signal. */
export interface RouteStretch {
  kind: 'drive' | 'gap';
  points: Position[];
}

export function routeStretches(route: readonly RoutePoint[]): RouteStretch[] {
  const stretches: RouteStretch[] = [];
  route.forEach((point, index) => {
    const previous = route[index - 1];
    if (!previous || point.after === 'break') return;
    const open = stretches.at(-1);
    if (open?.kind === point.after && open.points.at(-1) === previous) open.points.push(point);
    else stretches.push({ kind: point.after, points: [previous, point] });
  });
  return stretches;
}
