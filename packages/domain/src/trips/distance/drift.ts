import { type Fix, metresBetween, secondsBetween } from './Fix';

/** A phone at rest reports speeds up to about this. */
const SPEED_AT_REST = 1;
const SHORTEST_STEP_M = 5;
/** A phone at rest wanders this many times its stated accuracy. */
const DRIFT_PER_ACCURACY = 4;
const LEAST_DRIFT_M = 20;
/** Indoors a phone hops between the places of Wi-Fi networks, with no fix on the way. */
export const LONGEST_HOP_M = 250;
const RECENT_SECONDS = 20;
const MOST_RECENT_FIXES = 40;
const ROLLING_SECONDS = 6;

/**
 * Tells driving from drift. The car has moved when its speed says so, when its positions advance steadily,
 * or when it has left the circle in which a phone at rest wanders. The last keeps a queue counted.
 */
export interface DriftFilter {
  /** The last fix to which the car is known to have moved. */
  anchor: Fix | null;
  recent: readonly Fix[];
}

export const NO_DRIFT: DriftFilter = { anchor: null, recent: [] };

export const hasSpeed = (fix: Fix) => (fix.speed ?? 0) > SPEED_AT_REST;

/** Drift staggers and hops. A rolling car makes even steps that add up. */
function advancesSteadily(recent: readonly Fix[], fix: Fix, accuracy: number): boolean {
  const span = recent.filter((earlier) => secondsBetween(earlier, fix) <= ROLLING_SECONDS);
  const advance = metresBetween(span[0] ?? fix, fix);
  if (advance < Math.max(1.25 * accuracy, 2 * SHORTEST_STEP_M)) return false;
  const steps = span.map((from, index) => metresBetween(from, span[index + 1] ?? from));
  const path = steps.reduce((sum, step) => sum + step);
  return advance > 0.8 * path && Math.max(...steps) < 0.6 * advance;
}

/** The recent fixes by which the car left the circle: each farther from the anchor and nearer the exit. */
function wayOut(anchor: Fix, recent: readonly Fix[], exit: Fix): Fix[] {
  const way: Fix[] = [];
  for (const fix of recent) {
    const gained = metresBetween(way.at(-1) ?? anchor, exit) - metresBetween(fix, exit);
    const step = Math.max(SHORTEST_STEP_M, fix.accuracy);
    if (fix === exit || (fix.t > anchor.t && gained >= step)) way.push(fix);
  }
  return way;
}

/** The speed vouches for a step that it explains. One reading alone may be a glitch. */
export function speedExplains(a: Fix, b: Fix): boolean {
  const expected = (((a.speed ?? 0) + (b.speed ?? 0)) / 2) * secondsBetween(a, b);
  return hasSpeed(a) && hasSpeed(b) && metresBetween(a, b) <= 1.1 * expected + 1;
}

function movesTo(anchor: Fix, recent: readonly Fix[], fix: Fix): Fix[] {
  const away = metresBetween(anchor, fix);
  if (away < SHORTEST_STEP_M) return [];
  if (speedExplains(recent.at(-2) ?? anchor, fix)) return [fix];
  const accuracy = recent.reduce((sum, each) => sum + each.accuracy, 0) / recent.length;
  if (!fix.speed && advancesSteadily(recent, fix, accuracy)) return [fix];

  const radius = Math.max(LEAST_DRIFT_M, DRIFT_PER_ACCURACY * Math.max(accuracy, anchor.accuracy));
  if (away <= radius) return [];
  const isMidway = (each: Fix) =>
    each.t > anchor.t && Math.min(metresBetween(anchor, each), metresBetween(each, fix)) > radius / 2;
  return away > LONGEST_HOP_M || hasSpeed(fix) || recent.some(isMidway) ? wayOut(anchor, recent, fix) : [];
}

/** Takes the next believed fix, and gives the fixes to which the car has moved. */
export function filterDrift(filter: DriftFilter, fix: Fix): [DriftFilter, readonly Fix[]] {
  const recent = filter.recent.filter(
    (earlier, index, all) => index >= all.length - 2 || secondsBetween(earlier, fix) <= RECENT_SECONDS,
  );
  if (recent.push(fix) > MOST_RECENT_FIXES) recent.shift();
  const moves = filter.anchor ? movesTo(filter.anchor, recent, fix) : [fix];
  return [{ anchor: moves.at(-1) ?? filter.anchor, recent }, moves];
}
