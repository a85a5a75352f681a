import type { CalendarDate } from '@hourwell/domain/calendar';
import {
  isEditable,
  nextToSubmit,
  reportIdOf,
  type TimeReport,
  timeRefusal,
} from '@hourwell/domain/time-report';
import type { CallContext } from '../../server';
import { openTask, openTaskOf, withdrawTask } from '../tasks/taskWrites';
import { getProgress, getReport, putReportWithStatus } from './reportRepository';
import { periodStarting } from './viewReport';

export function submitReport(ctx: CallContext, { periodStart }: { periodStart: CalendarDate }) {
  const { caller, organisation } = ctx;
  const period = periodStarting(ctx, periodStart);
  if (period.from > ctx.today) throw timeRefusal('not-started');

  return ctx.db.transaction(async (tx) => {
    const task = { kind: 'submit_time', refId: reportIdOf(caller.id, period.from) } as const;
    const [report, progress] = await Promise.all([
      getReport(tx, caller.id, period),
      getProgress(tx, caller.id),
      openTaskOf(tx, task),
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
    await withdrawTask(tx, task);
    openTask(ctx, tx, { kind: 'approve_time', refId: report.id, employee: caller, dates: period });
    return submitted;
  });
}
