import type { DemoFeature } from './DemoFeature';

export const receiptsDemo: DemoFeature = {};
