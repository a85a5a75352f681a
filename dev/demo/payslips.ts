import type { DemoFeature } from './DemoFeature';

export const payslipsDemo: DemoFeature = {};
