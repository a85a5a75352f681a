import type { PatternDay, WeeklyPattern } from '@hourwell/domain/people';

const sameHours = (a: PatternDay, b: PatternDay) =>
  a.start === b.start && a.end === b.end && a.breakMinutes === b.breakMinutes;

/** Joins neighbouring weekdays that have the same hours. Monday is 0. */
export function patternRuns(pattern: WeeklyPattern) {
  const runs: (PatternDay & { first: number; last: number })[] = [];
  pattern.forEach((day, index) => {
    if (!day) return;
    const run = runs[runs.length - 1];
    if (run?.last === index - 1 && sameHours(run, day)) run.last = index;
    else runs.push({ ...day, first: index, last: index });
  });
  return runs;
}
