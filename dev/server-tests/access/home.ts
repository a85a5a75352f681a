import { getHome } from '@hourwell/api/home';
import { type AccessCase, accessCase } from './AccessCase';

export const homeAccess: AccessCase[] = [accessCase(getHome, { others: 'own-data', prepare: () => ({}) })];
