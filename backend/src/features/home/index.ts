import type { ServerFeature } from '../../server';

export const homeFeature: ServerFeature = {};
