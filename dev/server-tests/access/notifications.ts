import type { AccessCase } from './AccessCase';

export const notificationsAccess: AccessCase[] = [];
