import { getHome, type Home } from '@hourwell/api/home';
import { rememberingGets } from '../../database/rememberingGets';
import { type CallContext, route, type ServerFeature } from '../../server';
import { balanceSummary } from '../balances/balanceSummary';
import { countOpenTasks } from '../tasks/taskRepository';
import { timeAtAGlance } from '../time-report/timeAtAGlance';

async function home(given: CallContext): Promise<Home> {
  const ctx = { ...given, db: rememberingGets(given.db) };
  const [time, balances, openTasks] = await Promise.all([
    timeAtAGlance(ctx),
    balanceSummary(ctx, ctx.caller),
    countOpenTasks(ctx.db, ctx.caller),
  ]);
  return { date: ctx.today, time, balances, openTasks };
}

export const homeFeature: ServerFeature = { routes: [route(getHome, home)] };
