import { syncPunches } from '@hourwell/api/punch';
import { route, type ServerFeature } from '../../server';
import { receivePunches } from './receivePunches';

export const punchFeature: ServerFeature = { routes: [route(syncPunches, receivePunches)] };
