import { z } from 'zod';

export const colleagueSettingsSchema = z.strictObject({
  /** Lists people who are off sick under other absence, so that colleagues cannot tell. */
  sickAsOtherAbsence: z.boolean().default(false),
});

export type ColleagueSettings = z.output<typeof colleagueSettingsSchema>;
