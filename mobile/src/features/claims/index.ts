import type { Feature } from '../Feature';

export const claimsFeature: Feature = { texts: [] };
