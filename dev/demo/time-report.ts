import type { DemoFeature } from './DemoFeature';

export const timeReportDemo: DemoFeature = {};
