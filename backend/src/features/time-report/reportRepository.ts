import type { DateRange } from '@hourwell/domain/calendar';
import {
  emptyReport,
  NO_PROGRESS,
  progressAfter,
  reportIdOf,
  type ReportProgress,
  type TimeReport,
} from '@hourwell/domain/time-report';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';

/** A report holds its rows, so a period costs one read. It is stored once something is entered or submitted. */
const timeReports = defineCollection<TimeReport>('timeReports');
const everyReport = defineQuery(timeReports);
const byStatus = defineQuery(timeReports, { where: ['userId', 'status'] });

const progresses = defineCollection<ReportProgress>('reportProgress');

export const getReport = async (db: Database, userId: string, period: DateRange) =>
  (await db.get(timeReports, reportIdOf(userId, period.from))) ?? emptyReport(userId, period);

export const getProgress = async (db: Database, userId: string) =>
  (await db.get(progresses, userId)) ?? NO_PROGRESS;

export const listUnapprovedReports = (db: Database, userId: string) =>
  db.list(byStatus({ userId, status: ['draft', 'submitted', 'rejected'] }));

export const hasAnyReport = async (db: Database) => (await db.first(everyReport({}))) !== null;

export const putReport = (tx: Transaction, report: TimeReport) => tx.put(timeReports, report.id, report);

/** Stores a report whose status has changed, and the person's progress with it. */
export async function putReportWithStatus(tx: Transaction, report: TimeReport) {
  tx.put(progresses, report.userId, progressAfter(await getProgress(tx, report.userId), report));
  putReport(tx, report);
}
