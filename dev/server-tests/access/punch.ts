import type { AccessCase } from './AccessCase';

export const punchAccess: AccessCase[] = [];
