import { addDays, type CalendarDate, type DateRange, type Instant } from '../calendar';
import type { DimensionValue } from '../organisation/dimensions';
import type { TimeRow } from './TimeRow';

/** A rejected report is a draft again, with the approver's comment. */
export type ReportStatus = 'draft' | 'submitted' | 'approved' | 'rejected';

export interface TimeReport {
  id: string;
  userId: string;
  periodStart: CalendarDate;
  periodEnd: CalendarDate;
  status: ReportStatus;
  rejectComment: string | null;
  submittedAt: Instant | null;
  decidedAt: Instant | null;
  /** The approver's name. */
  decidedBy: string | null;
  rows: TimeRow[];
  /** Punched time that counts only if the employee takes it. */
  suggestions: TimeRow[];
  /** The suggestions that the employee has seen and left. */
  dismissedIds: string[];
  /** The names of the dimension values that its rows use. */
  dimensionValues: DimensionValue[];
  /** The starts of the later periods whose reports hold corrections to this one. */
  correctedIn: CalendarDate[];
  /** The latest edits applied, by which a repeat is known. */
  editIds: string[];
}

export const reportIdOf = (userId: string, periodStart: CalendarDate) => `${userId}_${periodStart}`;

export const periodOf = (report: Pick<TimeReport, 'periodStart' | 'periodEnd'>): DateRange => ({
  from: report.periodStart,
  to: report.periodEnd,
});

export const isEditable = ({ status }: Pick<TimeReport, 'status'>) =>
  status === 'draft' || status === 'rejected';

/** Time that turned up after its own period was submitted. It adds to its original date. */
export const isCorrection = (row: Pick<TimeRow, 'date'>, report: Pick<TimeReport, 'periodStart'>) =>
  row.date < report.periodStart;

const OLDEST_CORRECTION_DAYS = 365;

export const isTooOldToCorrect = (date: CalendarDate, period: DateRange) =>
  date < addDays(period.from, -OLDEST_CORRECTION_DAYS);

export const emptyReport = (userId: string, period: DateRange): TimeReport => ({
  id: reportIdOf(userId, period.from),
  userId,
  periodStart: period.from,
  periodEnd: period.to,
  status: 'draft',
  rejectComment: null,
  submittedAt: null,
  decidedAt: null,
  decidedBy: null,
  rows: [],
  suggestions: [],
  dismissedIds: [],
  dimensionValues: [],
  correctedIn: [],
  editIds: [],
});
