import type { Feature } from '../Feature';

export const signInFeature: Feature = { texts: [] };
