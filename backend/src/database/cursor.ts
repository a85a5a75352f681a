import { commonRefusal } from '@hourwell/domain/refusal';
import { z } from 'zod';
import type { Scalar } from '../services/DocumentStore';

const storedId = z.string().regex(/^(?!__|\.\.?$)[!-.0-~]+$/);
const orderedPosition = z.tuple([z.union([z.string(), z.number(), z.boolean(), z.null()]), storedId]);
const plainPosition = z.tuple([storedId]);

export const cursorAt = (position: unknown[]) => JSON.stringify(position);

/** A cursor comes from the app, so it is checked like any input. */
export function positionAt(cursor: string, orderBy: string | null): Scalar[] {
  try {
    return (orderBy ? orderedPosition : plainPosition).parse(JSON.parse(cursor));
  } catch {
    throw commonRefusal('invalid-input', { field: 'cursor' });
  }
}
