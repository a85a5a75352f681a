import type { Feature } from '../Feature';

export const payslipsFeature: Feature = { texts: [] };
