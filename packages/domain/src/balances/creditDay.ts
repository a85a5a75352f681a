import { type Minutes, minutes } from '../minutes';

interface Covering {
  draws: 'vacation' | 'flex' | 'comp' | 'none';
  /** The scheduled minutes that the absence covers. */
  minutes: number;
}

/**
 * A day's flex, and what each absence is credited: no more than the day lacks, so absence never earns flex.
 * Flex leave is credited nothing, since the shortfall is its charge.
 */
export function creditDay(target: number, ordinary: number, absences: readonly Covering[]) {
  let lacking = Math.max(0, target - ordinary);
  const credits: Minutes[] = absences.map(() => minutes(0));
  // Comp leave is charged what it is credited, so it fills only what other absence leaves.
  for (const draws of ['vacation', 'none', 'comp'])
    absences.forEach((absence, index) => {
      if (absence.draws !== draws) return;
      const credit = minutes(Math.min(absence.minutes, lacking));
      credits[index] = credit;
      lacking -= credit;
    });
  return { flex: minutes(Math.max(0, ordinary - target) - lacking), credits };
}
