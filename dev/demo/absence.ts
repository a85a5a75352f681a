import type { DemoFeature } from './DemoFeature';

export const absenceDemo: DemoFeature = {};
