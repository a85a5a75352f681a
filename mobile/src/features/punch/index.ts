import type { Feature } from '../Feature';

export const punchFeature: Feature = { texts: [] };
