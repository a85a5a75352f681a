import type { AccessCase } from './AccessCase';

export const balancesAccess: AccessCase[] = [];
