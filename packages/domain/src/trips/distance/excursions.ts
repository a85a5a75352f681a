import { speedExplains } from './drift';
import { type Fix, metresBetween, secondsBetween, WORST_ACCURACY_M } from './Fix';
import { isDrivable } from './jumps';
import { extendLine, GAP_SECONDS, isLeap, type Line } from './Line';

const LONGEST_EXCURSION_SECONDS = 120;
const SILENCE_SECONDS = 3;
const GLIMPSE_SECONDS = 5;

/** A doubtful step, and the line as it was before it. */
export interface Fork {
  line: Line;
  from: Fix;
  to: Fix;
}

function isDoubtful(from: Fix, to: Fix): boolean {
  if (metresBetween(from, to) <= WORST_ACCURACY_M) return false;
  const seconds = secondsBetween(from, to);
  return seconds < SILENCE_SECONDS ? isLeap(from, to) : seconds > GAP_SECONDS || !speedExplains(from, to);
}

/** A step out and a step back, with only a glimpse between them or one of them more than a car could make. */
function isExcursion(out: Fork, from: Fix, to: Fix): boolean {
  const detour = (metresBetween(out.from, out.to) + metresBetween(from, to)) / metresBetween(out.from, to);
  if (detour <= 1 || !isDrivable(out.from, to)) return false;
  const isGlimpse = secondsBetween(out.to, from) < GLIMPSE_SECONDS && detour > Math.SQRT2;
  return isGlimpse || isLeap(out.from, out.to) || isLeap(from, to);
}

const metresTo = ({ metres, kept }: Line, fix: Fix) => metres + metresBetween(kept?.fix ?? fix, fix);

/** Extends the line, and takes back a jump that was believed, whose way out or back would be paid for as a gap. */
export function filterExcursions(forks: readonly Fork[], line: Line, fix: Fix): [readonly Fork[], Line] {
  const from = line.last;
  let shortest = extendLine(line, fix);
  if (!from || !isDoubtful(from, fix)) return [forks, shortest];

  const recent = forks.filter(({ to }) => secondsBetween(to, from) <= LONGEST_EXCURSION_SECONDS);
  let left = [...recent, { line, from, to: fix }];
  for (const [index, fork] of recent.entries()) {
    const overGap = secondsBetween(fork.from, fix) > GAP_SECONDS;
    const without = isExcursion(fork, from, fix) && extendLine(fork.line, fix, { overGap });
    if (!without || metresTo(without, fix) >= metresTo(shortest, fix)) continue;
    shortest = without;
    left = [...recent.slice(0, index), { ...fork, to: fix }];
  }
  return [left, shortest];
}
