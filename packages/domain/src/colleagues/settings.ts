import { z } from 'zod';

export const colleagueSettingsSchema = z
  .strictObject({
    /** Lists people who are off sick under other absence, so that colleagues cannot tell. */
    sickAsOtherAbsence: z.boolean().default(false),
  })
  .prefault({});

export type ColleagueSettings = z.infer<typeof colleagueSettingsSchema>;
