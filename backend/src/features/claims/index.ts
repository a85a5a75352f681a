import type { ServerFeature } from '../../server';

export const claimsFeature: ServerFeature = {};
