import type { ServerFeature } from '../../server';

export const tasksFeature: ServerFeature = {};
