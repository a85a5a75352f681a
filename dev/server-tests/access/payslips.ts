import type { AccessCase } from './AccessCase';

export const payslipsAccess: AccessCase[] = [];
