import type { Feature } from '../Feature';

export const shiftsFeature: Feature = { texts: [] };
