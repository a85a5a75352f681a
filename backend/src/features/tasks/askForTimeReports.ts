import { addDays, sharedDates } from '@hourwell/domain/calendar';
import { periodAround, periodBefore } from '@hourwell/domain/organisation';
import { taskId } from '@hourwell/domain/tasks';
import { openPeriodFor, reportIdOf } from '@hourwell/domain/time-report';
import type { Context } from '../../server';
import { listActivePeople } from '../people/peopleRepository';
import { getProgress } from '../time-report/reportRepository';
import { inTransactions } from './inTransactions';
import { getAskedThrough, putAskedThrough } from './roundRepository';
import { findOpenTask } from './taskRepository';
import { openTask } from './taskWrites';

/** From a period's last day, everyone who has not submitted it gets a task to do so. */
export async function askForTimeReports(ctx: Context) {
  const { periods } = ctx.organisation;
  const period = periodBefore(periodAround(addDays(ctx.today, 1), periods), periods);
  if ((await getAskedThrough(ctx.db)) === period.to) return;

  const employed = (await listActivePeople(ctx.db)).filter(({ balancesFrom, left }) =>
    sharedDates(period, { from: balancesFrom, to: left ?? period.to }),
  );
  await inTransactions(ctx.db, employed, async (tx, employee) => {
    const ref = { kind: 'submit_time', refId: reportIdOf(employee.id, period.from) } as const;
    const [task, progress] = await Promise.all([findOpenTask(tx, taskId(ref)), getProgress(tx, employee.id)]);
    const isUnsubmitted = openPeriodFor(period.from, progress, periods).from === period.from;
    if (isUnsubmitted && !task) openTask(ctx, tx, { ...ref, employee, dates: period });
  });
  await ctx.db.transaction((tx) => putAskedThrough(tx, period.to));
}

/** For when people have been added since everyone was asked. */
export const askAgainAtNextRun = ({ db }: Context) => db.transaction((tx) => putAskedThrough(tx, null));
