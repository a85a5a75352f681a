import { z } from 'zod';

export const punchSettingsSchema = z.strictObject({
  /** Whether a punch carries the phone's position. */
  position: z.boolean().default(false),
});
