import { addDays, type DateRange } from '../calendar';
import { clockSpan, type Shift, spanFrom } from './Shift';
import { lengthOf, overlapOf } from './Span';

type Timed = Pick<Shift, 'date' | 'start' | 'end'>;

/** A day more at each end, since work and shifts reach across midnight. */
export const withNeighbours = ({ from, to }: DateRange): DateRange => ({
  from: addDays(from, -1),
  to: addDays(to, 1),
});

/** Wall-clock minutes that two stretches share. Each is given by the date on which it starts. */
export const sharedMinutes = (a: Timed, b: Timed) => overlapOf(spanFrom(a.date, a), spanFrom(a.date, b));

export const liesMostlyIn = (worked: Timed, shift: Timed) =>
  2 * sharedMinutes(worked, shift) > lengthOf([clockSpan(worked)]);

/** The shift that a stretch of work overlaps most; of two equal ones, the first. */
export function matchingShift(worked: Timed, shifts: readonly Shift[]): Shift | null {
  return shifts.reduce<Shift | null>(
    (best, shift) => (sharedMinutes(worked, shift) > (best ? sharedMinutes(worked, best) : 0) ? shift : best),
    null,
  );
}

/** The date on which the matching shift starts, or else the date on which the work starts. */
export const workDate = (worked: Timed, shifts: readonly Shift[]) =>
  matchingShift(worked, shifts)?.date ?? worked.date;
