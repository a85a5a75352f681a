import type { Feature } from '../Feature';

export const balancesFeature: Feature = { texts: [] };
