import type { DemoFeature } from './DemoFeature';

export const tripsDemo: DemoFeature = {};
