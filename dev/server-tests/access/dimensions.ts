import { searchDimensionValues } from '@hourwell/api/dimensions';
import { type AccessCase, accessCase } from './AccessCase';

export const dimensionsAccess: AccessCase[] = [
  accessCase(searchDimensionValues, { others: 'shared', prepare: () => ({ kind: 'project', search: 'p' }) }),
];
