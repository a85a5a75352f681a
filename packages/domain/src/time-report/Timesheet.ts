import { type Absence, type AbsenceType, pendingChange } from '../absence';
import type { CalendarDate, DateRange } from '../calendar';
import type { PlannedDay, TimeAway } from '../schedule';
import type { TimeCode } from './settings';
import { isEditable, type TimeReport } from './TimeReport';
import type { TimeRow } from './TimeRow';
import { rowsLessAbsence, workedRows } from './workedRows';

export interface SheetAbsence extends TimeAway, Pick<AbsenceType, 'name' | 'draws'> {
  id: string;
  pending: boolean;
  /** The dates whose cancellation waits for a decision. */
  cancelling?: DateRange;
}

export const sheetAbsence = (absence: Absence): SheetAbsence => {
  const { id, from, to, fromTime, toTime, cancelledDates, type, status } = absence;
  const { name, draws } = type;
  const change = pendingChange(absence);
  const cancelling = change?.kind === 'cancel' ? { from: change.from, to: change.to } : undefined;
  const pending = status === 'pending';
  return { id, from, to, fromTime, toTime, cancelledDates, name, draws, pending, cancelling };
};

/** A report with all that its rules need to know. The app and the server run the same rules on it. */
export interface Timesheet {
  report: TimeReport;
  /** At least the period's days. The server adds those around whatever it is checking. */
  days: PlannedDay[];
  absences: SheetAbsence[];
  /** The rows that the person's other reports hold for those days. */
  elsewhere: TimeRow[];
  /** The end of the last approved period. */
  approvedThrough: CalendarDate | null;
  timeCodes: TimeCode[];
  zone: string;
}

export const plannedOn = (sheet: Timesheet, date: CalendarDate) =>
  sheet.days.find((day) => day.date === date) ?? null;

const approvedAbsences = (sheet: Timesheet) => sheet.absences.filter(({ pending }) => !pending);

/** What is stored for a work date, in this report and in others. */
export const rowsOn = (sheet: Timesheet, date: CalendarDate) =>
  [...sheet.elsewhere, ...sheet.report.rows].filter((row) => row.date === date);

/** Approval turns the schedule into rows, so from then on a change of schedule adds nothing. */
const isSettled = ({ approvedThrough }: Timesheet, date: CalendarDate) =>
  approvedThrough !== null && date <= approvedThrough;

export const isOpen = (sheet: Timesheet) =>
  isEditable(sheet.report) && !isSettled(sheet, sheet.report.periodEnd);

const countedBy = (rule: typeof workedRows) => (sheet: Timesheet, date: CalendarDate) => {
  const day = plannedOn(sheet, date);
  const rows = rowsOn(sheet, date);
  return day && !isSettled(sheet, date) ? rule(day, rows, approvedAbsences(sheet), sheet.zone) : rows;
};

/** What counts of the stored rows. */
export const enteredOn = countedBy(rowsLessAbsence);

/** That, and the standing schedule of discrepancy mode. */
export const workedOn = countedBy(workedRows);

export const withReport = (sheet: Timesheet, changes: Partial<TimeReport>): Timesheet => ({
  ...sheet,
  report: { ...sheet.report, ...changes },
});
