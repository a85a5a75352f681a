import { type Colleague, COLLEAGUE_STATUSES } from '@hourwell/domain/colleagues';
import { cursorSchema, type Page, textSchema } from '@hourwell/domain/input';
import { z } from 'zod';
import { defineRead } from '../Call';

/** By status, then by name. People who are off duty are left out. */
export const listColleagues = defineRead(
  'colleagues/list',
  z.strictObject({
    search: textSchema(100).default(''),
    status: z.enum(COLLEAGUE_STATUSES).nullable().default(null),
    cursor: cursorSchema,
  }),
).returns<Page<Colleague>>();
