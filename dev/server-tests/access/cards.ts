import type { AccessCase } from './AccessCase';

export const cardsAccess: AccessCase[] = [];
