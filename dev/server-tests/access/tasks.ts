import type { AccessCase } from './AccessCase';

export const tasksAccess: AccessCase[] = [];
