import type { ServerFeature } from '../../server';

export const payslipsFeature: ServerFeature = {};
