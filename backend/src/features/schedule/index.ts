import type { ServerFeature } from '../../server';

export const scheduleFeature: ServerFeature = {};
