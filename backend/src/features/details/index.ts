import type { ServerFeature } from '../../server';

export const detailsFeature: ServerFeature = {};
