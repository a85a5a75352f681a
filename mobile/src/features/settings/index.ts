import type { Feature } from '../Feature';

export const settingsFeature: Feature = { texts: [] };
