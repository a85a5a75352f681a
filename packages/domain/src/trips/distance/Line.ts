import { type CornerFilter, filterCorners, NO_CORNERS } from './corners';
import { type DriftFilter, filterDrift, hasSpeed, LONGEST_HOP_M, NO_DRIFT } from './drift';
import { type Fix, metresBetween, type RoutePoint, secondsBetween, WORST_ACCURACY_M } from './Fix';
import { isDrivable } from './jumps';

export const GAP_SECONDS = 20;
export const GAP_METRES = 100;

/** The kept points, newest first. Lines share their older points, so a new one costs the same at any length. */
interface KeptPoint {
  fix: Fix;
  after: RoutePoint['after'];
  before: KeptPoint | null;
}

/** The way through the believed fixes. It is never changed, so an earlier one can be gone back to. */
export interface Line {
  metres: number;
  gaps: number;
  kept: KeptPoint | null;
  last: Fix | null;
  drift: DriftFilter;
  corners: CornerFilter;
}

export const EMPTY_LINE: Line = {
  metres: 0,
  gaps: 0,
  kept: null,
  last: null,
  drift: NO_DRIFT,
  corners: NO_CORNERS,
};

export const isLeap = (a: Fix, b: Fix) => metresBetween(a, b) > WORST_ACCURACY_M && !isDrivable(a, b);

function keep(draft: Line, fix: Fix) {
  if (draft.kept?.fix === fix) return;
  if (draft.kept) draft.metres += metresBetween(draft.kept.fix, fix);
  draft.kept = { fix, after: draft.kept ? 'drive' : 'break', before: draft.kept };
}

/** Whether the car may have gone some way between two fixes that the phone did not see. */
function isGap({ corners }: Line, a: Fix, b: Fix): boolean {
  const [metres, seconds] = [metresBetween(a, b), secondsBetween(a, b)];
  const lastMove = corners.passed.at(-1);
  const underWay = hasSpeed(a) || hasSpeed(b) || (!!lastMove && secondsBetween(lastMove, a) <= GAP_SECONDS);
  if (!underWay && metres <= LONGEST_HOP_M) return false;
  const rolled = hasSpeed(a) && hasSpeed(b) ? Math.min(a.speed ?? 0, b.speed ?? 0) * seconds : 0;
  return Math.max(rolled, metres) >= GAP_METRES && (seconds > GAP_SECONDS || !isDrivable(a, b));
}

/** A gap counts as the straight line across it. A leap that no car could make counts as nothing. */
function breakLine(draft: Line, from: Fix, to: Fix, gap: boolean) {
  const leap = isLeap(from, to);
  if (!gap && !leap) return;
  if (draft.drift.anchor) keep(draft, draft.drift.anchor);
  if (gap) keep(draft, from);
  draft.metres += leap ? 0 : metresBetween(from, to);
  draft.gaps += gap ? 1 : 0;
  draft.kept = { fix: to, after: gap ? 'gap' : 'break', before: draft.kept };
  draft.drift = NO_DRIFT;
  draft.corners = NO_CORNERS;
}

export function extendLine(line: Line, fix: Fix, { overGap = false } = {}): Line {
  const draft = { ...line, last: fix };
  if (line.last) breakLine(draft, line.last, fix, overGap || isGap(line, line.last, fix));
  const [drift, moves] = filterDrift(draft.drift, fix);
  draft.drift = drift;
  for (const move of moves) {
    const [corners, corner] = filterCorners(draft.corners, move);
    draft.corners = corners;
    if (corner) keep(draft, corner);
  }
  return draft;
}

/** The line drawn out to the last place that the car moved to. */
export function closeLine(line: Line): Line {
  const draft = { ...line };
  if (draft.drift.anchor) keep(draft, draft.drift.anchor);
  return draft;
}
