import type { Feature } from '../Feature';

export const colleaguesFeature: Feature = { texts: [] };
