import { z } from 'zod';
import { textSchema } from '../input';
import { defineRefusals } from '../refusal';

export const MAX_DIMENSION_KINDS = 8;

export const dimensionKindIdSchema = z
  .string()
  .regex(/^[a-z][a-z0-9-]{0,29}$/, 'Use small letters, digits and hyphens');
const dimensionCodeSchema = textSchema(40).min(1);

export const dimensionKindSchema = z.strictObject({ id: dimensionKindIdSchema, name: textSchema(40).min(1) });

/** Something that cost is booked against, such as project or customer. */
export type DimensionKind = z.infer<typeof dimensionKindSchema>;

export interface DimensionValue {
  kind: string;
  code: string;
  name: string;
}

export const dimensionsSchema = z
  .record(dimensionKindIdSchema, dimensionCodeSchema)
  .refine((chosen) => Object.keys(chosen).length <= MAX_DIMENSION_KINDS);

/** The code chosen for each kind, as in `{ project: 'P-100' }`. A kind with no choice is left out. */
export type Dimensions = z.infer<typeof dimensionsSchema>;

/** `unknown` carries `{ kind, code }`. */
export const dimensionRefusal = defineRefusals('dimensions', ['unknown']);
