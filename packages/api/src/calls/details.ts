import type { Person, Terms } from '@hourwell/domain/people';
import { z } from 'zod';
import { defineRead } from '../Call';

export interface MyDetails extends Pick<
  Person,
  'name' | 'employeeNumber' | 'email' | 'role' | 'hired' | 'left'
> {
  managerName: string | null;
  /** Those in force today. */
  terms: Terms;
  /** The next change that has been agreed. */
  comingTerms: Terms | null;
}

export const getMyDetails = defineRead('details/mine', z.strictObject({})).returns<MyDetails>();
