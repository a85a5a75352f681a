import { matchingShift } from './matchingShift';
import { nthShiftId, type Shift } from './Shift';

/**
 * Gives one date's new shifts the ids of the stored ones that they succeed, by overlap or else in order, so that a
 * deviation still replaces the same shift.
 */
export function withLastingIds(shifts: readonly Shift[], stored: readonly Shift[]): Shift[] {
  let unclaimed = [...stored];
  const overlapped = shifts.map((shift) => {
    const same = matchingShift(shift, unclaimed);
    unclaimed = unclaimed.filter((other) => other !== same);
    return same;
  });
  let index = 0;
  return shifts.map((shift, place) => {
    const succeeded = overlapped[place] ?? unclaimed.shift();
    if (succeeded) return { ...shift, id: succeeded.id };
    while (stored.some(({ id }) => id === nthShiftId(shift.date, index))) index++;
    return { ...shift, id: nthShiftId(shift.date, index++) };
  });
}
