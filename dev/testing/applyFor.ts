import { randomUUID } from 'node:crypto';
import type { ArgumentOf, Client } from '@hourwell/api';
import { applyForAbsence } from '@hourwell/api/absence';

/** Applies for vacation, unless another type is given. */
export const applyFor = (
  employee: Client,
  from: string,
  to = from,
  more: Partial<ArgumentOf<typeof applyForAbsence>> = {},
) => employee.call(applyForAbsence, { id: randomUUID(), typeId: 'vacation', from, to, ...more });
