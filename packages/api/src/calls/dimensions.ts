import { cursorSchema, type Page, textSchema } from '@hourwell/domain/input';
import { dimensionKindIdSchema, type DimensionValue } from '@hourwell/domain/organisation';
import { z } from 'zod';
import { defineRead } from '../Call';

/** One kind's active values by code. Each word of `search` must begin a word of the code or the name. */
export const searchDimensionValues = defineRead(
  'dimensions/search',
  z.strictObject({ kind: dimensionKindIdSchema, search: textSchema(100).default(''), cursor: cursorSchema }),
).returns<Page<DimensionValue>>();
