import type { DemoFeature } from './DemoFeature';

export const claimsDemo: DemoFeature = {};
