import type { AccessCase } from './AccessCase';

export const homeAccess: AccessCase[] = [];
