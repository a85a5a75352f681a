import { listColleagues } from '@hourwell/api/colleagues';
import { type AccessCase, accessCase } from './AccessCase';

export const colleaguesAccess: AccessCase[] = [
  accessCase(listColleagues, { others: 'shared', prepare: () => ({}) }),
];
