import type { Feature } from '../Feature';

export const tasksFeature: Feature = { texts: [] };
