import type { Feature } from '../Feature';

export const absenceFeature: Feature = { texts: [] };
