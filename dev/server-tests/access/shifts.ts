import type { AccessCase } from './AccessCase';

export const shiftsAccess: AccessCase[] = [];
