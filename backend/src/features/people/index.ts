import type { ServerFeature } from '../../server';

export const peopleFeature: ServerFeature = {};
