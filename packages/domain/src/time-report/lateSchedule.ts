import type { CalendarDate } from '../calendar';
import { minutes } from '../minutes';
import { awaySpans, groupByDate, type PlannedDay, type TimeAway, without } from '../schedule';
import { ORDINARY } from './settings';
import { isCorrection, type TimeReport } from './TimeReport';
import { ordinaryRow, type TimeRow, totalMinutes } from './TimeRow';
import { rowsLessAbsence, rowSpans, scheduledRows, standingShifts, workedRows } from './workedRows';

const isAsScheduled = (row: TimeRow) =>
  row.source === 'schedule' && row.timeCode === ORDINARY && row.replacesShiftId !== null;

/**
 * A discrepancy day's rows, less those that were only written down from the schedule. These are worked out anew, so
 * that late changes reach them, and stay only where a correction gives the rest of their shift.
 */
export const withoutAsScheduled = (rows: readonly TimeRow[]) =>
  rows.filter(
    (row) =>
      !isAsScheduled(row) ||
      rows.some((other) => other.replacesShiftId === row.replacesShiftId && !isAsScheduled(other)),
  );

/** A correction that nobody entered: scheduled time that came to count after its period was approved. */
export const isLateSchedule = (row: TimeRow, report: TimeReport) =>
  isCorrection(row, report) && isAsScheduled(row);

export const withoutLateSchedule = (report: TimeReport, dates: readonly CalendarDate[]): TimeReport => ({
  ...report,
  rows: report.rows.filter((row) => !isLateSchedule(row, report) || !dates.includes(row.date)),
});

/** How far what the balances count as worked exceeds what the day's rows pay. Negative where a shift has gone. */
function unpaidOn(day: PlannedDay, rows: readonly TimeRow[], absences: readonly TimeAway[], zone: string) {
  if (day.mode !== 'discrepancy') return 0;
  const away = awaySpans(day.date, absences);
  const isTakenBack = (row: TimeRow) =>
    isAsScheduled(row) && row.start && without(rowSpans(day.date, row, zone), away).length === 0;
  const paid = rowsLessAbsence(day, rows, absences, zone).filter((row) => !isTakenBack(row));
  return totalMinutes(workedRows(day, withoutAsScheduled(rows), absences, zone)) - totalMinutes(paid);
}

/**
 * The scheduled time of an approved period that none of its `rows` pays for. What was paid for shifts that have gone
 * is set against it, so a shift that has only moved is not paid again.
 */
export function lateSchedule(
  days: readonly PlannedDay[],
  rows: readonly TimeRow[],
  absences: readonly TimeAway[],
  zone: string,
): Omit<TimeRow, 'id'>[] {
  const byDate = groupByDate(rows);
  const owed = days.map((day) => {
    const held = byDate.get(day.date) ?? [];
    return { day, held, unpaid: unpaidOn(day, held, absences, zone) };
  });
  let left = owed.reduce((sum, { unpaid }) => sum + unpaid, 0);

  return owed.flatMap(({ day, held, unpaid }) => {
    const { date } = day;
    const due = minutes(Math.min(unpaid, left));
    const shifts = standingShifts(day, withoutAsScheduled(held));
    if (due <= 0 || !shifts[0]) return [];
    left -= due;
    const taken = [...awaySpans(date, absences), ...held.flatMap((row) => rowSpans(date, row, zone))];
    const free = shifts.flatMap((shift) => scheduledRows(shift, taken, zone));
    if (totalMinutes(free) === due) return free;
    // A shift that has also moved was paid at other times, so what it has grown by has no place on the clock.
    const replacesShiftId = free[0]?.replacesShiftId ?? shifts[0].id;
    return ordinaryRow({ id: '', date, minutes: due, source: 'schedule', replacesShiftId });
  });
}
