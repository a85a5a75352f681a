import { z } from 'zod';
import { addDays, type CalendarDate, clockTimeSchema, instantOf } from '../calendar';

const days = (usual: number) => z.int().min(0).max(90).default(usual);

export const deadlinesSchema = z.strictObject({
  /** Days after the period's last day. */
  submitTime: days(2),
  approveTime: days(5),
  /** Days after the employee asked. */
  approveAbsence: days(5),
  approveClaim: days(7),
  approveShift: days(2),
  /** The time of day at which every deadline falls. */
  at: clockTimeSchema.prefault('17:00'),
});

export type Deadlines = z.infer<typeof deadlinesSchema>;

/** When `what` is due, counted from `date`. */
export const deadlineFor = (
  what: Exclude<keyof Deadlines, 'at'>,
  date: CalendarDate,
  { deadlines, zone }: { deadlines: Deadlines; zone: string },
) => instantOf(addDays(date, deadlines[what]), deadlines.at, zone);
