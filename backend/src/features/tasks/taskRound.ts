import { addDays } from '@hourwell/domain/calendar';
import { periodAround, periodBefore } from '@hourwell/domain/organisation';
import type { Context } from '../../server';
import { listActivePeople } from '../people/peopleRepository';
import { askForTimeReports } from './askForTimeReports';
import { reassignOpenTasks } from './reassignOpenTasks';
import { getAskedThrough, putAskedThrough } from './roundRepository';

/** Goes through everyone's tasks once on each period's last day, and once after an import of people. */
export async function makeRoundIfDue(ctx: Context) {
  const { periods } = ctx.organisation;
  const latest = periodBefore(periodAround(addDays(ctx.today, 1), periods), periods);
  if ((await getAskedThrough(ctx.db)) === latest.to) return;

  const people = await listActivePeople(ctx.db);
  // A call that began before an import can have opened its task with the manager of that moment.
  await reassignOpenTasks(ctx, people);
  await askForTimeReports(ctx, people, latest);
  await ctx.db.transaction((tx) => putAskedThrough(tx, latest.to));
}

export const requestRound = ({ db }: Context) => db.transaction((tx) => putAskedThrough(tx, null));
