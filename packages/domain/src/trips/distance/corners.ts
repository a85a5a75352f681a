import { type Fix, metresBetween } from './Fix';

/** A straight line may cut this much off the way through any fix that it leaves out. */
const MOST_CUT_M = 0.4;
/** It may cut more at a poor fix, and at a fast one, where a car cannot turn sharply. */
const CUT_PER_ERROR = 0.05;
const MOST_PASSED_FIXES = 8;

/** Keeps the fixes at which the road turns. Those between them only add the zigzag of their errors. */
export interface CornerFilter {
  corner: Fix | null;
  passed: readonly Fix[];
}

export const NO_CORNERS: CornerFilter = { corner: null, passed: [] };

/** Takes the next fix to which the car moved, and gives the corner that it reveals, if any. */
export function filterCorners({ corner, passed }: CornerFilter, fix: Fix): [CornerFilter, Fix | null] {
  if (!corner) return [{ corner: fix, passed }, fix];
  const straight = metresBetween(corner, fix);
  let [sharpest, mostCut] = [passed.length < MOST_PASSED_FIXES ? -1 : passed.length - 1, 0];
  passed.forEach((between, index) => {
    const allowed = MOST_CUT_M + CUT_PER_ERROR * (between.accuracy + (between.speed ?? 0));
    const cut = metresBetween(corner, between) + metresBetween(between, fix) - straight - allowed;
    if (cut > mostCut) [sharpest, mostCut] = [index, cut];
  });
  const turn = passed[sharpest] ?? null;
  return [{ corner: turn ?? corner, passed: [...passed.slice(sharpest + 1), fix] }, turn];
}
