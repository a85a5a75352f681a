import type { ServerFeature } from '../../server';

export const shiftsFeature: ServerFeature = {};
