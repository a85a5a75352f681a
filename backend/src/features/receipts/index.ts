import type { ServerFeature } from '../../server';

export const receiptsFeature: ServerFeature = {};
