import { addMinutes } from '@hourwell/domain/calendar';
import { MINUTES_PER_DAY } from '@hourwell/domain/minutes';
import type { Context } from '../../server';
import { listRoutesEndedBefore, removeRoute } from './routeRepository';

const ROUTES_PER_BATCH = 50;
/** A backlog, as after the time is shortened, is spread over several runs. */
const BATCHES_PER_RUN = 40;

export const oldestKeptRoute = ({ now, organisation }: Context) =>
  addMinutes(now, -organisation.trips.keepRouteDays * MINUTES_PER_DAY);

export async function deleteOldRoutes(ctx: Context) {
  for (let batch = 0; batch < BATCHES_PER_RUN; batch += 1) {
    const tripIds = await listRoutesEndedBefore(ctx.db, oldestKeptRoute(ctx), ROUTES_PER_BATCH);
    if (tripIds.length > 0) await ctx.db.transaction((tx) => tripIds.forEach((id) => removeRoute(tx, id)));
    if (tripIds.length < ROUTES_PER_BATCH) return;
  }
}
