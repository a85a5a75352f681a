import type { AccessCase } from './AccessCase';

export const signInAccess: AccessCase[] = [];
