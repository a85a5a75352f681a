import type { AccessCase } from './AccessCase';

export const receiptsAccess: AccessCase[] = [];
