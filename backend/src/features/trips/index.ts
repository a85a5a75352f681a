import type { ServerFeature } from '../../server';

export const tripsFeature: ServerFeature = {};
