import type { AccessCase } from './AccessCase';

export const timeReportAccess: AccessCase[] = [];
