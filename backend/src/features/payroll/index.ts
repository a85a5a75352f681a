import type { ServerFeature } from '../../server';

export const payrollFeature: ServerFeature = {};
