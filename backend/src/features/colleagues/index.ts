import type { ServerFeature } from '../../server';

export const colleaguesFeature: ServerFeature = {};
