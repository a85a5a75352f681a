import type { DemoFeature } from './DemoFeature';

export const scheduleDemo: DemoFeature = {};
