import type { AccessCase } from './AccessCase';

export const scheduleAccess: AccessCase[] = [];
