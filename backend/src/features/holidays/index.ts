import type { ServerFeature } from '../../server';

export const holidaysFeature: ServerFeature = {};
