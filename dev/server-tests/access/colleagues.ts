import type { AccessCase } from './AccessCase';

export const colleaguesAccess: AccessCase[] = [];
