import type { AccessCase } from './AccessCase';

export const tripsAccess: AccessCase[] = [];
