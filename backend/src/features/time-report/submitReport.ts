import type { CalendarDate } from '@hourwell/domain/calendar';
import { isEditable, nextToSubmit, type TimeReport, timeRefusal } from '@hourwell/domain/time-report';
import type { CallContext } from '../../server';
import { closeTask, openTask } from '../tasks/taskWrites';
import { getProgress, getReport, putReportWithStatus } from './reportRepository';
import { periodStarting } from './viewReport';

export function submitReport(ctx: CallContext, { periodStart }: { periodStart: CalendarDate }) {
  const { caller, organisation } = ctx;
  const period = periodStarting(ctx, periodStart);
  if (period.from > ctx.today) throw timeRefusal('not-started');

  return ctx.db.transaction(async (tx) => {
    const [report, progress] = await Promise.all([
      getReport(tx, caller.id, period),
      getProgress(tx, caller.id),
    ]);
    if (!isEditable(report)) return report;
    const due = nextToSubmit(caller, progress, organisation.periods);
    if (due.from < period.from) throw timeRefusal('submit-earlier-first', { ...due });
    if (due.from > period.from) throw timeRefusal('not-counted', { date: period.from });

    const submitted: TimeReport = {
      ...report,
      status: 'submitted',
      submittedAt: ctx.now,
      decidedAt: null,
      decidedBy: null,
    };
    await putReportWithStatus(tx, submitted);
    closeTask(tx, { kind: 'submit_time', refId: report.id });
    openTask(ctx, tx, { kind: 'approve_time', refId: report.id, employee: caller, dates: period });
    return submitted;
  });
}
