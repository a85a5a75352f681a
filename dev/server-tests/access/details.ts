import type { AccessCase } from './AccessCase';

export const detailsAccess: AccessCase[] = [];
