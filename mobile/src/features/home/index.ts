import type { Feature } from '../Feature';

export const homeFeature: Feature = { texts: [] };
