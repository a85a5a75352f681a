import type { Feature } from '../Feature';

export const timeReportFeature: Feature = { texts: [] };
