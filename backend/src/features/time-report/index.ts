import type { ServerFeature } from '../../server';

export const timeReportFeature: ServerFeature = {};
