import { addDays, type CalendarDate } from '../calendar';
import { MINUTES_PER_DAY } from '../minutes';
import type { Refusal } from '../refusal';
import { isCorrection } from './TimeReport';
import { timeRefusal } from './timeRefusal';
import { isPunched, rowsOverlap, type TimeRow, totalMinutes } from './TimeRow';
import { enteredOn, plannedOn, type Timesheet, withReport, workedOn } from './Timesheet';

const MAX_ROWS_PER_REPORT = 400;

const withRow = (sheet: Timesheet, row: TimeRow) => withReport(sheet, { rows: [...sheet.report.rows, row] });

function overlapRefusal(sheet: Timesheet, row: TimeRow): Refusal | null {
  if (row.startsAt === null) return null;
  const around = [addDays(row.date, -1), addDays(row.date, 1)];
  const stored = [row.date, ...around].flatMap((date) => enteredOn(sheet, date));
  // A row takes its time out of a standing shift of its own date, but not of another date or another report.
  const fixed = isCorrection(row, sheet.report) ? [row.date, ...around] : around;
  const other = [...stored, ...fixed.flatMap((date) => workedOn(sheet, date))].find((held) =>
    rowsOverlap(held, row),
  );
  if (!other?.start || !other.end) return null;
  const { date, start, end } = other;
  return timeRefusal(stored.includes(other) ? 'overlap' : 'overlaps-shift', { date, start, end });
}

function limitRefusal(sheet: Timesheet, date: CalendarDate): Refusal | null {
  const total = totalMinutes(workedOn(sheet, date));
  return total > MINUTES_PER_DAY ? timeRefusal('day-limit', { date, total }) : null;
}

/** Why the row cannot join the report, or null when it can. */
export function rowRefusal(sheet: Timesheet, row: TimeRow): Refusal | null {
  const { date } = row;
  if (plannedOn(sheet, date)?.counted === false) return timeRefusal('not-counted', { date });
  if (!sheet.timeCodes.some(({ id, active }) => active && id === row.timeCode))
    return timeRefusal('unknown-code');
  if (sheet.report.rows.length >= MAX_ROWS_PER_REPORT)
    return timeRefusal('too-many-rows', { limit: MAX_ROWS_PER_REPORT });
  return overlapRefusal(sheet, row) ?? limitRefusal(withRow(sheet, row), date);
}

/** Without its deviation a shift counts again, and it too must fit among the rows. */
export function checkRestoredShifts(before: Timesheet, after: Timesheet) {
  const gone = before.report.rows.filter((row) => row.replacesShiftId && !after.report.rows.includes(row));
  for (const { date } of gone) {
    const stored = enteredOn(after, date).map(({ id }) => id);
    const standing = workedOn(after, date).filter(({ id }) => !stored.includes(id));
    const refusal = standing
      .map((row) => overlapRefusal(after, row) ?? limitRefusal(after, date))
      .find(Boolean);
    if (refusal) throw refusal;
  }
}

/** Every row enters a report through here. Throws the refusal of the first that does not fit. */
export const addRows = (sheet: Timesheet, rows: readonly TimeRow[]) =>
  rows.reduce((sofar, row) => {
    const refusal = rowRefusal(sofar, row);
    if (refusal) throw refusal;
    return withRow(sofar, row);
  }, sheet);

export const removeRows = (sheet: Timesheet, leaves: (row: TimeRow) => boolean) =>
  withReport(sheet, { rows: sheet.report.rows.filter((row) => !leaves(row)) });

/** Removes rows that are being typed over. Punched ones stay as dismissed suggestions, so the day's punches remain whole. */
export function setAside(sheet: Timesheet, leaves: (row: TimeRow) => boolean) {
  const { rows, suggestions, dismissedIds } = sheet.report;
  const punched = rows.filter((row) => leaves(row) && isPunched(row) && row.startsAt !== null);
  return withReport(removeRows(sheet, leaves), {
    suggestions: [...suggestions, ...punched],
    dismissedIds: [...dismissedIds, ...punched.map(({ id }) => id)],
  });
}
