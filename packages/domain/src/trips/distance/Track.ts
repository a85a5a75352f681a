import { type CornerFilter, filterCorners, NO_CORNERS } from './corners';
import { type DriftFilter, filterDrift, hasSpeed, LONGEST_HOP_M, NO_DRIFT } from './drift';
import { type Fix, metresBetween, type RoutePoint, secondsBetween } from './Fix';
import { filterJumps, isDrivable, type JumpFilter, lastBelieved, NO_JUMPS } from './jumps';

export const WORST_ACCURACY_M = 50;
export const GAP_SECONDS = 20;
export const GAP_METRES = 100;

/** The kept points, newest first. Tracks share their older points, so a new one costs the same at any length. */
export interface KeptPoint {
  fix: Fix;
  after: RoutePoint['after'];
  before: KeptPoint | null;
}

/** An unbroken recording as measured so far. It is never changed, so an earlier one can be gone back to. */
export interface Track {
  metres: number;
  gaps: number;
  kept: KeptPoint | null;
  firstBelieved: Fix | null;
  lastBelieved: Fix | null;
  lastAccurate: Fix | null;
  jumps: JumpFilter;
  drift: DriftFilter;
  corners: CornerFilter;
}

export const EMPTY_TRACK: Track = {
  metres: 0,
  gaps: 0,
  kept: null,
  firstBelieved: null,
  lastBelieved: null,
  lastAccurate: null,
  jumps: NO_JUMPS,
  drift: NO_DRIFT,
  corners: NO_CORNERS,
};

function keep(draft: Track, fix: Fix) {
  if (draft.kept?.fix === fix) return;
  if (draft.kept) draft.metres += metresBetween(draft.kept.fix, fix);
  draft.kept = { fix, after: draft.kept ? 'drive' : 'break', before: draft.kept };
}

/** Whether the car may have gone some way between two fixes that the phone did not see. */
function isGap({ corners }: Track, a: Fix, b: Fix): boolean {
  const [metres, seconds] = [metresBetween(a, b), secondsBetween(a, b)];
  const lastMove = corners.passed.at(-1);
  const underWay = hasSpeed(a) || hasSpeed(b) || (!!lastMove && secondsBetween(lastMove, a) <= GAP_SECONDS);
  if (!underWay && metres <= LONGEST_HOP_M) return false;
  const rolled = hasSpeed(a) && hasSpeed(b) ? Math.min(a.speed ?? 0, b.speed ?? 0) * seconds : 0;
  return Math.max(rolled, metres) >= GAP_METRES && (seconds > GAP_SECONDS || !isDrivable(a, b));
}

/** A gap counts as the straight line across it. A leap that no car could make counts as nothing. */
function breakLine(draft: Track, from: Fix, to: Fix) {
  const leap = metresBetween(from, to) > WORST_ACCURACY_M && !isDrivable(from, to);
  const gap = isGap(draft, from, to);
  if (!gap && !leap) return;
  if (draft.drift.anchor) keep(draft, draft.drift.anchor);
  if (gap) keep(draft, from);
  draft.metres += leap ? 0 : metresBetween(from, to);
  draft.gaps += gap ? 1 : 0;
  draft.kept = { fix: to, after: gap ? 'gap' : 'break', before: draft.kept };
  draft.drift = NO_DRIFT;
  draft.corners = NO_CORNERS;
}

function believe(draft: Track, fix: Fix) {
  if (draft.lastBelieved) breakLine(draft, draft.lastBelieved, fix);
  draft.firstBelieved ??= fix;
  draft.lastBelieved = fix;
  const [drift, moves] = filterDrift(draft.drift, fix);
  draft.drift = drift;
  for (const move of moves) {
    const [corners, corner] = filterCorners(draft.corners, move);
    draft.corners = corners;
    if (corner) keep(draft, corner);
  }
}

/** The track after one more fix, which is later than all before it. */
export function extendTrack(track: Track, fix: Fix): Track {
  const repeated = fix.lat === track.lastAccurate?.lat && fix.lng === track.lastAccurate.lng;
  if (repeated || fix.accuracy > WORST_ACCURACY_M) return track;
  const [jumps, believed] = filterJumps(track.jumps, fix);
  const draft = { ...track, jumps, lastAccurate: fix };
  for (const each of believed) believe(draft, each);
  return draft;
}

/** The track as it is if no more fixes come. */
export function closeTrack(track: Track): Track {
  const draft = { ...track };
  for (const fix of lastBelieved(track.jumps)) believe(draft, fix);
  if (draft.drift.anchor) keep(draft, draft.drift.anchor);
  return draft;
}
