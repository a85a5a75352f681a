import type { AccessCase } from './AccessCase';

export const absenceAccess: AccessCase[] = [];
