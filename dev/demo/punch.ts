import type { DemoFeature } from './DemoFeature';

export const punchDemo: DemoFeature = {};
