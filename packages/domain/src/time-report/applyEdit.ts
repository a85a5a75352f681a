import { matchingShift, type PlannedDay } from '../schedule';
import { addRows, checkRestoredShifts, removeRows, setAside } from './changeRows';
import { lineKey } from './gridLines';
import { withoutLateSchedule } from './lateSchedule';
import { answerSuggestion } from './punchSuggestion';
import { type EditOf, MAX_ROW_COMMENT, type ReportEdit, type RowEntry } from './ReportEdit';
import { rowsFromSchedule } from './reportDays';
import { rowFromEntry } from './rowFromEntry';
import { ORDINARY } from './settings';
import { isCorrection } from './TimeReport';
import { orRefusal, timeRefusal } from './timeRefusal';
import { isPunched, ordinaryRow, type TimeRow, totalMinutes } from './TimeRow';
import { isOpen, plannedOn, rowsOn, type Timesheet, withReport, workedOn } from './Timesheet';
import { scheduledRows, standingShifts } from './workedRows';

const EDITS_REMEMBERED = 50;

/** The shifts that were approved as scheduled in part, as around leave, and that have had no correction yet. */
function shiftsApprovedInPart(sheet: Timesheet, day: PlannedDay, rowId: string) {
  const rows = rowsOn(sheet, day.date);
  const scheduled = rows.filter(({ source }) => source === 'schedule');
  const entered = rows.filter(({ id, source }) => source !== 'schedule' && id !== rowId);
  return standingShifts(day, entered).filter((shift) => {
    const approved = totalMinutes(scheduled.filter((row) => row.replacesShiftId === shift.id));
    return approved > 0 && approved < totalMinutes(scheduledRows(shift, [], sheet.zone));
  });
}

/**
 * A correction only adds, since the shifts of its date belong to another report. But ordinary time for a shift that
 * was handed in short, as for leave since cancelled, is the rest of that shift, which the balances would count as well.
 */
function shiftOfCorrection(sheet: Timesheet, { id, date, time, timeCode, replacesShiftId }: RowEntry) {
  const day = plannedOn(sheet, date);
  if (!day || timeCode !== ORDINARY) return null;
  const unworked = standingShifts(
    day,
    workedOn(sheet, date).filter((row) => row.id !== id),
  );
  const short = [...unworked, ...shiftsApprovedInPart(sheet, day, id)];
  const named = short.find((shift) => shift.id === replacesShiftId);
  return (
    ('minutes' in time ? (named ?? short[0]) : (matchingShift({ date, ...time }, short) ?? named))?.id ?? null
  );
}

function saveRow(given: Timesheet, entry: RowEntry) {
  if (entry.date > given.report.periodEnd) throw timeRefusal('other-period', { date: entry.date });
  // The employee's word comes before the schedule's. The server puts back what the row leaves of it.
  const sheet = withReport(given, withoutLateSchedule(given.report, [entry.date]));
  const row = rowFromEntry(
    sheet,
    isCorrection(entry, sheet.report)
      ? { ...entry, replacesShiftId: shiftOfCorrection(sheet, entry) }
      : entry,
  );
  const clear = isPunched(row) ? removeRows : setAside;
  return addRows(
    clear(sheet, ({ id }) => id === row.id),
    [row],
  );
}

function typeInCell(sheet: Timesheet, { kind: _kind, minutes, ...cell }: EditOf<'cell'>, id: string) {
  const { periodStart, periodEnd, rows } = sheet.report;
  if (cell.date < periodStart || cell.date > periodEnd)
    throw timeRefusal('other-period', { date: cell.date });
  const isInCell = (row: TimeRow) => row.date === cell.date && lineKey(row) === lineKey(cell);
  const comments = new Set(rows.filter(isInCell).flatMap((row) => row.comment || []));
  const comment = [...[...comments].join('; ')].slice(0, MAX_ROW_COMMENT).join('');
  const typed = minutes === null ? [] : [ordinaryRow({ id, ...cell, minutes, comment, source: 'manual' })];
  return addRows(setAside(sheet, isInCell), typed);
}

function change(sheet: Timesheet, edit: ReportEdit, editId: string): Timesheet {
  switch (edit.kind) {
    case 'row':
      return saveRow(sheet, edit.row);
    case 'remove':
      return removeRows(sheet, ({ id }) => id === edit.rowId);
    case 'cell':
      return typeInCell(sheet, edit, editId);
    case 'fill':
      return addRows(
        sheet,
        rowsFromSchedule(sheet, edit.dates).map((row, index) => ({ ...row, id: `${editId}_${index}` })),
      );
    case 'punches':
      return answerSuggestion(sheet, edit, editId);
  }
}

/** The sheet after one edit, or a thrown refusal. A repeat of `editId` changes nothing. */
export function applyEdit(sheet: Timesheet, edit: ReportEdit, editId: string): Timesheet {
  const { editIds } = sheet.report;
  if (editIds.includes(editId)) return sheet;
  if (!isOpen(sheet)) throw timeRefusal('read-only');
  const changed = change(sheet, edit, editId);
  checkRestoredShifts(sheet, changed);
  return withReport(changed, { editIds: [...editIds, editId].slice(-EDITS_REMEMBERED) });
}

/** The same, with the refusal as a value. */
export const tryEdit = (...args: Parameters<typeof applyEdit>) => orRefusal(() => applyEdit(...args));
