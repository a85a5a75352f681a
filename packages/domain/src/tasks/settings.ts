import { z } from 'zod';
import { clockTimeSchema } from '../calendar';

const days = (usual: number) => z.int().min(0).max(60).default(usual);

/** Days are Monday to Friday, counted from the submission, or for `submitTimeDays` from the period's end. */
export const deadlineSettingsSchema = z
  .strictObject({
    timeOfDay: clockTimeSchema.prefault('17:00'),
    submitTimeDays: days(2),
    approveTimeDays: days(3),
    approveAbsenceDays: days(5),
    approveClaimDays: days(5),
    approveShiftDays: days(2),
  })
  .prefault({});

export type DeadlineSettings = z.output<typeof deadlineSettingsSchema>;
