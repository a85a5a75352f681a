import type { AccessCase } from './AccessCase';

export const dimensionsAccess: AccessCase[] = [];
