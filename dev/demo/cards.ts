import type { DemoFeature } from './DemoFeature';

export const cardsDemo: DemoFeature = {};
