import type { ServerFeature } from '../../server';

export const absenceFeature: ServerFeature = {};
