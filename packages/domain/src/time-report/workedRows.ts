import { type CalendarDate, minutesBetween, timeAtMinute } from '../calendar';
import { minutes } from '../minutes';
import {
  awaySpans,
  breakSpan,
  clockSpan,
  instantFrom,
  lengthOf,
  overlapOf,
  type PlannedDay,
  type Shift,
  type Span,
  spanFrom,
  type TimeAway,
  without,
} from '../schedule';
import { clockTimesOf, ordinaryRow, type TimeRow } from './TimeRow';

/** A row's clock times, in wall-clock minutes from the midnight that begins `date`. */
export function rowSpans(date: CalendarDate, row: TimeRow, zone: string): Span[] {
  const times = clockTimesOf(row, zone);
  return times ? [spanFrom(date, times)] : [];
}

/** The rows for working a shift as scheduled: one for each stretch that `gaps` leave of it. */
export function scheduledRows(shift: Shift, gaps: readonly Span[], zone: string): TimeRow[] {
  return without([clockSpan(shift)], gaps).flatMap((stretch, index) => {
    const worked = without([stretch], [breakSpan(shift)]);
    const [from, to] = [worked[0]?.from, worked[worked.length - 1]?.to];
    if (from === undefined || to === undefined) return [];
    const startsAt = instantFrom(shift.date, from, zone);
    const elapsed = minutesBetween(startsAt, instantFrom(shift.date, to, zone));
    const breakMinutes = minutes(to - from - lengthOf(worked));
    return ordinaryRow({
      id: `scheduled_${shift.id}_${index}`,
      date: shift.date,
      minutes: minutes(Math.max(0, elapsed - breakMinutes)),
      start: timeAtMinute(from),
      end: timeAtMinute(to),
      startsAt,
      breakMinutes,
      source: 'schedule',
      replacesShiftId: shift.id,
    });
  });
}

/**
 * A row filled from the schedule says no more than the schedule did, so absence approved since takes its place,
 * and it is void on a day that has since fallen outside employment.
 */
export function rowsLessAbsence(
  { date, shifts, counted }: PlannedDay,
  rows: readonly TimeRow[],
  absences: readonly TimeAway[],
  zone: string,
): readonly TimeRow[] {
  if (!counted) return rows.filter(({ source }) => source !== 'schedule');
  return rows.flatMap((row) => {
    const shift = row.source === 'schedule' && shifts.find(({ id }) => id === row.replacesShiftId);
    if (!shift) return row;
    // Another row lies inside it only if that was entered during an absence that has been cancelled.
    const others = rows.flatMap((other) => (other === row ? [] : rowSpans(date, other, zone)));
    const gaps = [...awaySpans(date, absences), ...others];
    const [span] = gaps.length > 0 ? rowSpans(date, row, zone) : [];
    if (!span || gaps.every((gap) => overlapOf(span, gap) === 0)) return row;
    const { id, timeCode, dimensions, comment } = row;
    return scheduledRows(shift, [...gaps, ...without([clockSpan(shift)], [span])], zone).map(
      (part, index) => ({
        ...part,
        id: index === 0 ? id : `${id}_${index}`,
        timeCode,
        dimensions,
        comment,
      }),
    );
  });
}

/** In discrepancy mode, the shifts that count as worked because no row replaces them. */
export const standingShifts = (day: PlannedDay, rows: readonly TimeRow[]) =>
  day.mode === 'discrepancy' && day.counted
    ? day.shifts.filter((shift) => !rows.some((row) => row.replacesShiftId === shift.id))
    : [];

/**
 * What counts as worked on a day, given the rows of that work date and the approved absences.
 * A standing shift counts less absence, and less any time that a row already holds.
 */
export function workedRows(
  day: PlannedDay,
  rows: readonly TimeRow[],
  absences: readonly TimeAway[],
  zone: string,
): readonly TimeRow[] {
  const standing = standingShifts(day, rows);
  const entered = rowsLessAbsence(day, rows, absences, zone);
  if (standing.length === 0) return entered;
  const gaps = [...awaySpans(day.date, absences), ...rows.flatMap((row) => rowSpans(day.date, row, zone))];
  return [...standing.flatMap((shift) => scheduledRows(shift, gaps, zone)), ...entered];
}
