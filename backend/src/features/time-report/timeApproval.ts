import type { ReportView } from '@hourwell/api/time-report';
import { dateAt, type DateRange } from '@hourwell/domain/calendar';
import type { Person } from '@hourwell/domain/people';
import { rangeOver } from '@hourwell/domain/schedule';
import type { Decision } from '@hourwell/domain/tasks';
import {
  isScheduleHeldElsewhere,
  nextToApprove,
  reviewOf,
  rowsToSettle,
  type TimeReport,
  timeRefusal,
} from '@hourwell/domain/time-report';
import type { Context, Transaction } from '../../server';
import { loadFacts } from '../balances/loadFacts';
import { prepareSettlement } from '../balances/prepareSettlement';
import { readRoster } from '../schedule/rosterRepository';
import type { ApprovalHandler } from '../tasks/ApprovalHandler';
import { employeeOf } from '../tasks/employeeOf';
import { openTask } from '../tasks/taskWrites';
import { withCorrectionsTakenBack } from './corrections';
import { loadTimesheet, reportsAround } from './loadTimesheet';
import { getReport, putReportWithStatus } from './reportRepository';
import { readViewAhead, viewReport } from './viewReport';

const decided = (report: TimeReport, { outcome, comment, by, at }: Decision): TimeReport => ({
  ...report,
  status: outcome,
  rejectComment: outcome === 'rejected' ? comment : null,
  decidedAt: at,
  decidedBy: by.name,
});

async function approve(
  ctx: Context,
  tx: Transaction,
  employee: Person,
  period: DateRange,
  decision: Decision,
) {
  const within = { ...ctx, db: tx };
  const [facts] = await Promise.all([
    loadFacts(within, employee),
    // Both the facts and the timesheet go on to need these, and here they share the first round trip.
    reportsAround(within, employee.id, [period.from, ctx.today]),
    readRoster(tx, employee.id, rangeOver([period.from, period.to, ctx.today])),
  ]);
  const { sheet, progress } = await loadTimesheet(within, employee, period, [], facts.absences);
  const due = nextToApprove(employee, progress, ctx.organisation.periods);
  if (due.from < period.from) throw timeRefusal('approve-earlier-first', { ...due });
  // Otherwise the same hours could be paid as work now, and as absence once that is approved.
  if (reviewOf(sheet).hasPendingAbsence) throw timeRefusal('absence-pending');

  const report = decided({ ...sheet.report, rows: rowsToSettle(sheet) }, decision);
  const settle = await prepareSettlement(ctx, tx, facts, report);
  await putReportWithStatus(tx, report);
  settle();
}

async function reject(
  ctx: Context,
  tx: Transaction,
  employee: Person,
  period: DateRange,
  decision: Decision,
) {
  const report = await withCorrectionsTakenBack(ctx, tx, await getReport(tx, employee.id, period));
  await putReportWithStatus(tx, decided(report, decision));
  openTask(ctx, tx, { kind: 'submit_time', refId: report.id, employee, dates: period, quiet: true });
}

export const timeApproval: ApprovalHandler<ReportView> = {
  kind: 'approve_time',
  async describe(ctx, task) {
    const [employee] = await Promise.all([
      employeeOf(ctx.db, task),
      readViewAhead(ctx, task.employeeId, task.dates),
    ]);
    const view = await viewReport(ctx, employee, task.dates);
    // Corrections on later reports are decided with those, and show only where they lessen what this one pays.
    const elsewhere = view.sheet.elsewhere.filter(
      ({ date }) => date < task.dates.from || isScheduleHeldElsewhere(view.sheet, date),
    );
    const isOpenInPeriod =
      view.punch?.type === 'in' && dateAt(view.punch.at, view.sheet.zone) <= task.dates.to;
    return { ...view, punch: isOpenInPeriod ? view.punch : null, sheet: { ...view.sheet, elsewhere } };
  },
  decide: (ctx, tx, { task, employee, decision }) =>
    (decision.outcome === 'approved' ? approve : reject)(ctx, tx, employee, task.dates, decision),
};
