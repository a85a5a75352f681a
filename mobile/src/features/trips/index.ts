import type { Feature } from '../Feature';

export const tripsFeature: Feature = { texts: [] };
