import { dateAt, minutesBetween, timeAtMinute } from '../calendar';
import { minutes } from '../minutes';
import {
  awaySpans,
  instantFrom,
  lengthOf,
  type PlannedDay,
  type Shift,
  type Span,
  spanFrom,
  type TimeAway,
  without,
  workingSpans,
} from '../schedule';
import { ORDINARY } from './settings';
import type { TimeRow } from './TimeRow';

/** A row's clock times, in wall-clock minutes from the midnight that begins its work date. */
export const rowSpans = ({ date, start, end, startsAt }: TimeRow, zone: string): Span[] =>
  start && end && startsAt !== null ? [spanFrom(date, { date: dateAt(startsAt, zone), start, end })] : [];

/** The row for working what `gaps` leave of a shift, or null when they leave nothing. */
export function scheduledRow(shift: Shift, gaps: readonly Span[], zone: string): TimeRow | null {
  const worked = without(workingSpans(shift), gaps);
  const [from, to] = [worked[0]?.from, worked[worked.length - 1]?.to];
  if (from === undefined || to === undefined) return null;
  const startsAt = instantFrom(shift.date, from, zone);
  const breakMinutes = minutes(to - from - lengthOf(worked));
  return {
    id: `scheduled_${shift.id}`,
    date: shift.date,
    minutes: minutes(Math.max(0, minutesBetween(startsAt, instantFrom(shift.date, to, zone)) - breakMinutes)),
    start: timeAtMinute(from),
    end: timeAtMinute(to),
    startsAt,
    breakMinutes,
    timeCode: ORDINARY,
    dimensions: {},
    comment: '',
    source: 'schedule',
    replacesShiftId: shift.id,
  };
}

/**
 * What counts as worked on a day, given the rows of that work date and the approved absences.
 * In discrepancy mode each shift that no row replaces counts too, less absence and less any time that a row
 * already holds. Such a row replaces its shift, so handing the result back in adds nothing.
 */
export function workedRows(
  day: PlannedDay,
  rows: readonly TimeRow[],
  absences: readonly TimeAway[],
  zone: string,
): readonly TimeRow[] {
  if (day.mode !== 'discrepancy' || !day.counted || day.shifts.length === 0) return rows;
  const gaps = [...awaySpans(day.date, absences), ...rows.flatMap((row) => rowSpans(row, zone))];
  const standing = day.shifts.filter((shift) => !rows.some((row) => row.replacesShiftId === shift.id));
  return [...standing.flatMap((shift) => scheduledRow(shift, gaps, zone) ?? []), ...rows];
}
