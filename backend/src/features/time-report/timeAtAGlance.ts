import type { TimeGlance } from '@hourwell/api/time-report';
import { addDays, minuteOfDay, timeAt } from '@hourwell/domain/calendar';
import { minutes } from '@hourwell/domain/minutes';
import { deadlineFor, periodAround } from '@hourwell/domain/organisation';
import { spanFrom } from '@hourwell/domain/schedule';
import { nextToSubmit, totalMinutes } from '@hourwell/domain/time-report';
import type { CallContext } from '../../server';
import { getPunchState } from '../punch/punchRepository';
import { loadPlan } from '../schedule/loadPlan';
import { getProgress, getReport } from './reportRepository';

/** What Home shows of punches, schedule and time report. */
export async function timeAtAGlance(ctx: CallContext): Promise<TimeGlance> {
  const { db, caller, organisation, today } = ctx;
  const current = periodAround(today, organisation.periods);
  const [punch, days, progress, currentReport] = await Promise.all([
    getPunchState(db, caller.id),
    loadPlan(ctx, caller, { from: addDays(today, -1), to: today }),
    getProgress(db, caller.id),
    getReport(db, caller.id, current),
  ]);
  const due = nextToSubmit(caller, progress, organisation.periods);
  const period = due.from < current.from ? due : current;
  const minuteNow = minuteOfDay(timeAt(ctx.now, organisation.zone));
  const punchedToday = [...currentReport.rows, ...currentReport.suggestions].filter(
    (row) => row.date === today && row.source === 'punch',
  );
  const dueStatus = progress.rejected.includes(due.from) ? 'rejected' : 'draft';
  return {
    punch,
    shifts: days
      .flatMap((day) => day.shifts)
      .filter((shift) => shift.date === today || spanFrom(today, shift).to > minuteNow),
    targetMinutes: days[1]?.targetMinutes ?? minutes(0),
    workedMinutes: totalMinutes(punchedToday),
    report: {
      period,
      status: period === current ? currentReport.status : dueStatus,
      deadline: deadlineFor('submitTime', period.to, organisation),
    },
  };
}
