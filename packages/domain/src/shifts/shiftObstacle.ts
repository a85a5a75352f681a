import { type AbsenceExtent, coveredMinutes } from '../absence';
import { isEmployedOn, type Person } from '../people';
import type { Refusal } from '../refusal';
import { matchingShift, type Shift } from '../schedule';
import { shiftRefusal } from './OpenShift';

interface Commitments {
  person: Pick<Person, 'hired' | 'left'>;
  /** The person's own shifts, from the day before to the day after. */
  shifts: readonly Shift[];
  approvedAbsences: readonly AbsenceExtent[];
}

/** Why the person cannot work the shift, or null when they can. */
export function shiftObstacle(
  shift: Shift,
  { person, shifts, approvedAbsences }: Commitments,
): Refusal | null {
  if (!isEmployedOn(person, shift.date)) return shiftRefusal('not-employed');
  const own = matchingShift(shift, shifts);
  if (approvedAbsences.some((absence) => coveredMinutes(absence, shift) > 0))
    return shiftRefusal('clashes-with-absence');
  return own && shiftRefusal('clashes-with-shift', { start: own.start, end: own.end });
}
