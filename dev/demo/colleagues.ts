import type { DemoFeature } from './DemoFeature';

export const colleaguesDemo: DemoFeature = {};
