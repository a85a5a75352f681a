import type { ServerFeature } from '../../server';

export const signInFeature: ServerFeature = {};
