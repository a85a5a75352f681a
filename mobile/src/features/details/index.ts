import type { Feature } from '../Feature';

export const detailsFeature: Feature = { texts: [] };
