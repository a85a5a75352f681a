import type { ServerFeature } from '../../server';

export const punchFeature: ServerFeature = {};
