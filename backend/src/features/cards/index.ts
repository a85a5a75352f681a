import type { ServerFeature } from '../../server';

export const cardsFeature: ServerFeature = {};
