import type { DemoFeature } from './DemoFeature';

export const balancesDemo: DemoFeature = {};
