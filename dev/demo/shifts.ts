import type { DemoFeature } from './DemoFeature';

export const shiftsDemo: DemoFeature = {};
