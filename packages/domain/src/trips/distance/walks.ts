import { LONGEST_HOP_M } from './drift';
import { type Fix, metresBetween, secondsBetween, WORST_ACCURACY_M } from './Fix';
import { EMPTY_LINE, extendLine, GAP_SECONDS, type Line } from './Line';

// Metres and seconds.
const SLOWEST_WALK = 0.8;
const FASTEST_WALK = 1.9;
const SLOWEST_DRIVE = 2.4;
const STRIDE_SECONDS = 5;
const WALK_SECONDS = 60;

/**
 * Tells walking from a queue. A queue stops and goes, and leads from one stretch of driving on to the next.
 * A walk keeps its pace, and comes before the driving, after it, or back to the car.
 */
export interface WalkFilter {
  /** Where the stride that is being timed began. */
  mark: { fix: Fix; line: Line } | null;
  /** The end of the last stride that was slower than driving. */
  lastSlow: Fix | null;
  hasDriven: boolean;
  /** The line before the walking pace began, and for how long that was kept. */
  before: Line;
  seconds: number;
}

export const NO_WALK: WalkFilter = {
  mark: null,
  lastSlow: null,
  hasDriven: false,
  before: EMPTY_LINE,
  seconds: 0,
};

const isOnFoot = ({ seconds }: WalkFilter) => seconds >= WALK_SECONDS;

const isSeen = (a: Fix, b: Fix) => secondsBetween(a, b) <= GAP_SECONDS;

const paceBetween = (a: Fix, b: Fix) =>
  a.speed && b.speed && isSeen(a, b) ? (a.speed + b.speed) / 2 : metresBetween(a, b) / secondsBetween(a, b);

function driveOff(walk: WalkFilter, line: Line, fix: Fix): Line {
  const { before, lastSlow, hasDriven } = walk;
  if (!isOnFoot(walk) || !before.last || !lastSlow) return line;
  const cameBack =
    metresBetween(before.last, lastSlow) < Math.min(WORST_ACCURACY_M, (line.metres - before.metres) / 2);
  if (hasDriven && !cameBack) return line;
  const parked = hasDriven ? { ...before, last: null } : EMPTY_LINE;
  return extendLine(extendLine(parked, lastSlow), fix);
}

/** Takes the line that ends at `fix`, and gives it without a walk that has just ended in the car. */
export function filterWalks(walk: WalkFilter, line: Line, fix: Fix): [WalkFilter, Line] {
  if (!walk.mark) return [{ ...walk, mark: { fix, line }, lastSlow: fix }, line];
  const { fix: from, line: lineThen } = walk.mark;
  if (secondsBetween(from, fix) < STRIDE_SECONDS) return [walk, line];

  const pace = paceBetween(from, fix);
  const next = { ...walk, mark: { fix, line }, lastSlow: pace < SLOWEST_DRIVE ? fix : walk.lastSlow };
  // One fast stride alone may be a hop.
  if (pace >= SLOWEST_DRIVE && (walk.lastSlow !== from || metresBetween(from, fix) > LONGEST_HOP_M)) {
    const driven = driveOff(walk, line, fix);
    return [{ ...next, mark: { fix, line: driven }, hasDriven: true, seconds: 0 }, driven];
  }
  if (isOnFoot(walk)) return [next, line];
  const isWalked = isSeen(from, fix) && pace >= SLOWEST_WALK && pace <= FASTEST_WALK;
  const seconds = isWalked ? walk.seconds + secondsBetween(from, fix) : 0;
  return [{ ...next, seconds, before: walk.seconds ? walk.before : lineThen }, line];
}

/** The line up to where the car was left, if the driver has walked on from there. */
export const untilParked = (walk: WalkFilter, line: Line) =>
  walk.hasDriven && isOnFoot(walk) && walk.before.metres <= line.metres ? walk.before : line;
