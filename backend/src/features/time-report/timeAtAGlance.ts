import type { TimeGlance } from '@hourwell/api/time-report';
import { addDays, minuteOfDay, timeAt } from '@hourwell/domain/calendar';
import { deadlineFor, periodAround } from '@hourwell/domain/organisation';
import { spanFrom } from '@hourwell/domain/schedule';
import { nextToSubmit, statusOf } from '@hourwell/domain/time-report';
import type { CallContext } from '../../server';
import { getPunchState } from '../punch/punchRepository';
import { loadPlan } from '../schedule/loadPlan';
import { getProgress } from './reportRepository';

/** What Home shows of punches, schedule and time report. */
export async function timeAtAGlance(ctx: CallContext): Promise<TimeGlance> {
  const { db, caller, organisation, today } = ctx;
  const current = periodAround(today, organisation.periods);
  const [punch, days, progress] = await Promise.all([
    getPunchState(db, caller.id),
    loadPlan(ctx, caller, { from: addDays(today, -1), to: today }),
    getProgress(db, caller.id),
  ]);
  const due = nextToSubmit(caller, progress, organisation.periods);
  const period = due.from < current.from ? due : current;
  const minuteNow = minuteOfDay(timeAt(ctx.now, organisation.zone));
  return {
    punch,
    shifts: days
      .flatMap((day) => day.shifts)
      .filter((shift) => shift.date === today || spanFrom(today, shift).to > minuteNow),
    report: {
      period,
      status: statusOf(period, progress),
      deadline: deadlineFor('submitTime', period.to, organisation),
    },
  };
}
