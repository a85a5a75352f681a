import type { AccessCase } from './AccessCase';

export const claimsAccess: AccessCase[] = [];
