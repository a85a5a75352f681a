import type { Instant } from '../../calendar';
import type { Fix, RoutePoint } from './Fix';
import { SegmentMeter } from './SegmentMeter';

/** From Start or Resume to Pause or Stop. `end` is null while it is being recorded. */
export interface Segment {
  start: Instant;
  end: Instant | null;
}

export interface MeterReading {
  distanceKm: number;
  gaps: number;
  /** The newest fix, however poor. */
  lastFix: Fix | null;
  lastMovedAt: number | null;
}

export const roundKm = (km: number) => Math.round(km * 100) / 100;

/** The haversine sum over a trip's kept points. The phone feeds it live, and the server all at once. */
export class TripMeter {
  /** Replaced at each pause and resume. */
  segments: readonly Segment[];
  private readonly meters: SegmentMeter[] = [];

  constructor(segments: readonly Segment[], fixes: readonly Fix[] = []) {
    this.segments = segments;
    for (const fix of [...fixes].sort((a, b) => a.t - b.t)) this.add(fix);
  }

  /** Takes fixes in any order. One from before Start, or from a pause, is left out. */
  add(fix: Fix) {
    const index = this.segments.findIndex(({ start, end }) => start <= fix.t && fix.t <= (end ?? Infinity));
    if (index >= 0) this.meterOf(index).add(fix);
  }

  fixes(): Fix[] {
    return this.meters.flatMap((meter) => meter.fixes);
  }

  read(): MeterReading {
    const lines = this.lines();
    return {
      distanceKm: roundKm(lines.reduce((sum, line) => sum + line.metres, 0) / 1000),
      gaps: lines.reduce((sum, line) => sum + line.gaps, 0),
      lastFix: this.meters.at(-1)?.fixes.at(-1) ?? null,
      lastMovedAt: lines.at(-1)?.drift.anchor?.t ?? null,
    };
  }

  /** The kept points, or the newest `limit` of them. */
  route(limit = Infinity): RoutePoint[] {
    const points: RoutePoint[] = [];
    for (const line of this.lines().reverse())
      for (let kept = line.kept; kept && points.length < limit; kept = kept.before)
        points.push({ lat: kept.fix.lat, lng: kept.fix.lng, t: kept.fix.t, after: kept.after });
    return points.reverse();
  }

  private meterOf(index: number) {
    return (this.meters[index] ??= new SegmentMeter());
  }

  private lines() {
    return this.segments.map(({ start, end }, index) => this.meterOf(index).read(start, end));
  }
}
