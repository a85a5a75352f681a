import type { Feature } from '../Feature';

export const cardsFeature: Feature = { texts: [] };
