import type { DemoFeature } from './DemoFeature';

export const dimensionsDemo: DemoFeature = {};
