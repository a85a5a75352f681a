import { addDays, addMonths, type DateRange, sharedDates } from '@hourwell/domain/calendar';
import { periodsIn } from '@hourwell/domain/organisation';
import type { Person } from '@hourwell/domain/people';
import { taskId } from '@hourwell/domain/tasks';
import { reportIdOf, statusOf } from '@hourwell/domain/time-report';
import type { Context } from '../../server';
import { getProgress } from '../time-report/reportRepository';
import { inTransactions } from './inTransactions';
import { findOpenTask } from './taskRepository';
import { openTask } from './taskWrites';

const MONTHS_ASKED_FOR = 12;

/** Gives each person a task for every period up to `latest` that they have not submitted. */
export function askForTimeReports(ctx: Context, people: readonly Person[], latest: DateRange) {
  const from = addMonths(addDays(latest.to, 1), -MONTHS_ASKED_FOR);
  const ended = periodsIn({ from, to: latest.to }, ctx.organisation.periods);

  return inTransactions(ctx.db, people, async (tx, employee) => {
    const employed = { from: employee.balancesFrom, to: employee.left ?? latest.to };
    const progress = await getProgress(tx, employee.id);
    const owed = ended
      .filter((period) => sharedDates(period, employed) && statusOf(period, progress) === 'draft')
      .map((dates) => ({ kind: 'submit_time', refId: reportIdOf(employee.id, dates.from), dates }) as const);
    const open = await Promise.all(owed.map((ref) => findOpenTask(tx, taskId(ref))));
    // Periods are submitted in order, so a backlog needs a notice only for its first.
    owed
      .filter((_, index) => !open[index])
      .forEach((task, index) => openTask(ctx, tx, { ...task, employee, quiet: index > 0 }));
  });
}
