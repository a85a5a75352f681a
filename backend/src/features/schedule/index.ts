import { getSchedule } from '@hourwell/api/schedule';
import { route, type ServerFeature } from '../../server';
import { loadSchedule } from './loadPlan';
import { shiftsImport } from './shiftsImport';

export const scheduleFeature: ServerFeature = {
  routes: [route(getSchedule, async (ctx, range) => ({ days: await loadSchedule(ctx, ctx.caller, range) }))],
  imports: [shiftsImport],
};
