import { z } from 'zod';
import { instantSchema } from '../calendar';
import { idSchema } from '../input';

export const punchSchema = z.strictObject({
  id: idSchema,
  type: z.enum(['in', 'out']),
  /** By the phone's clock. */
  at: instantSchema,
  /** The person gave the time afterwards, as when they forgot to punch out. */
  stated: z.boolean().default(false),
  lat: z.number().min(-90).max(90).nullable().default(null),
  lng: z.number().min(-180).max(180).nullable().default(null),
});

export type Punch = z.output<typeof punchSchema>;

/** A person's latest punch, or null before their first. */
export type PunchState = Pick<Punch, 'id' | 'type' | 'at'> | null;

export const stateAfter = ({ id, type, at }: NonNullable<PunchState>): PunchState => ({ id, type, at });
