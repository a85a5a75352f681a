import { type Fix, metresBetween, secondsBetween } from './Fix';

// Metres and seconds.
const TOP_SPEED = 70;
const MOTORWAY_SPEED = 35;
const ACCELERATION = 3;
/** Beyond this much more than the speed explains, a step waits for later fixes to bear it out. */
const MOST_UNEXPLAINED_M = 60;
const PROOF_SECONDS = 20;
const PROOF_FIXES = 3;
const STALE_SECONDS = 45;

/**
 * Tells driving from jumps. A fix that does not follow from the last one opens a doubted run. The run is
 * believed if it lasts, or if it lies on the way to the fix that ends it.
 */
export interface JumpFilter {
  trusted: Fix | null;
  doubted: readonly Fix[];
  /** The doubted run began where the car could be after a jump. So does, by chance, one of many scattered fixes. */
  isBack: boolean;
  /** The speed over the last step that followed, for phones that report none. */
  pace: number;
}

export const NO_JUMPS: JumpFilter = { trusted: null, doubted: [], isBack: false, pace: 0 };

const speedBetween = (a: Fix, b: Fix) => metresBetween(a, b) / secondsBetween(a, b);
const errorBetween = (a: Fix, b: Fix) => a.accuracy + b.accuracy + 10;

/** Whether the car could get from one fix to the other in time. */
export function isDrivable(a: Fix, b: Fix): boolean {
  const seconds = secondsBetween(a, b);
  const gained = Math.min(MOTORWAY_SPEED, ACCELERATION * seconds);
  const reached = a.speed && b.speed ? 2 * Math.max(a.speed, b.speed) + gained : TOP_SPEED;
  return metresBetween(a, b) <= Math.min(TOP_SPEED, reached) * seconds + errorBetween(a, b);
}

function follows(a: Fix, b: Fix, pace: number): boolean {
  const seconds = secondsBetween(a, b);
  const speed = Math.min(TOP_SPEED, Math.max(a.speed || pace, b.speed ?? 0));
  // With both speeds known, whatever was gained on the way has been braked off again.
  const spurt = (ACCELERATION * seconds ** 2) / (a.speed && b.speed ? 4 : 2);
  const unexplained = Math.min(MOST_UNEXPLAINED_M, spurt);
  return metresBetween(a, b) <= speed * Math.min(seconds, PROOF_SECONDS) + unexplained + errorBetween(a, b);
}

function liesOnTheWay({ trusted, doubted }: JumpFilter, next: Fix): boolean {
  const [first, last] = [doubted[0], doubted.at(-1)];
  if (!first || !last || !isDrivable(last, next)) return false;
  // Phones open with the last place they knew, which may be where an earlier drive ended.
  if (!trusted) return doubted.length >= PROOF_FIXES || secondsBetween(last, next) < STALE_SECONDS;
  const detour = metresBetween(trusted, first) + metresBetween(first, last) + metresBetween(last, next);
  return isDrivable(trusted, first) && detour <= Math.SQRT2 * metresBetween(trusted, next);
}

function paceOf({ trusted, doubted, pace }: JumpFilter): number {
  const last = doubted.at(-1);
  return trusted && last ? speedBetween(trusted, last) : pace;
}

/** Takes the next fix in time, and gives the fixes that are now believed. */
export function filterJumps(filter: JumpFilter, fix: Fix): [JumpFilter, readonly Fix[]] {
  const { trusted, doubted } = filter;
  const previous = doubted.at(-1) ?? trusted;
  const pace = previous ? speedBetween(previous, fix) : 0;

  if (previous && follows(previous, fix, filter.pace)) {
    const run = [...doubted, fix];
    const proven =
      !doubted[0] ||
      (run.length >= PROOF_FIXES && (filter.isBack || secondsBetween(doubted[0], fix) >= PROOF_SECONDS));
    return proven ? [{ ...NO_JUMPS, trusted: fix, pace }, run] : [{ ...filter, doubted: run, pace }, []];
  }
  if (liesOnTheWay(filter, fix))
    return [{ trusted: previous, doubted: [fix], isBack: false, pace: paceOf(filter) }, doubted];
  return [{ ...filter, doubted: [fix], isBack: !!trusted && follows(trusted, fix, filter.pace) }, []];
}

/** The doubted fixes that are believed when no more will come. */
export function lastBelieved({ trusted, doubted, isBack }: JumpFilter): readonly Fix[] {
  if (!trusted || !doubted[0] || isBack) return doubted;
  return doubted.length >= PROOF_FIXES && isDrivable(trusted, doubted[0]) ? doubted : [];
}
