import type { Feature } from '../Feature';

export const scheduleFeature: Feature = { texts: [] };
