import type { ServerFeature } from '../../server';

export const balancesFeature: ServerFeature = {};
