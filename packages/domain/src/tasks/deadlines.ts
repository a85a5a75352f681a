import { addDays, dateAt, type Instant, instant, instantOf, MS_PER_HOUR } from '../calendar';
import { deadlineFor, type Organisation } from '../organisation';
import type { Task } from './Task';

const REMINDER_LEAD_MS = 24 * MS_PER_HOUR;

const SETTING = {
  submit_time: 'submitTime',
  approve_time: 'approveTime',
  approve_absence: 'approveAbsence',
  approve_claim: 'approveClaim',
  approve_shift: 'approveShift',
} as const;

interface DeadlineFacts extends Pick<Task, 'kind' | 'dates' | 'openedAt'> {
  /** When the answer is needed at the latest, such as the start of the leave or the shift. */
  neededBy?: Instant;
}

/** A task is never overdue when it opens: one whose usual deadline has passed is due tomorrow. */
export function taskDeadline(
  { kind, dates, openedAt, neededBy }: DeadlineFacts,
  organisation: Pick<Organisation, 'deadlines' | 'zone'>,
): Instant {
  const { deadlines, zone } = organisation;
  const today = dateAt(openedAt, zone);
  const countsFromPeriod = kind === 'submit_time' || kind === 'approve_time';
  const usual = deadlineFor(SETTING[kind], countsFromPeriod ? dates.to : today, organisation);
  const deadline = usual > openedAt ? usual : instantOf(addDays(today, 1), deadlines.at, zone);
  return neededBy !== undefined && neededBy > openedAt && neededBy < deadline ? neededBy : deadline;
}

/** 24 hours before the deadline. A task that opens later than that gets none: its first notice names the deadline. */
export function reminderTime({ deadline, openedAt }: Pick<Task, 'deadline' | 'openedAt'>): Instant | null {
  const at = instant(deadline - REMINDER_LEAD_MS);
  return at > openedAt ? at : null;
}

export function urgencyOf({ deadline }: Pick<Task, 'deadline'>, now: Instant) {
  if (deadline <= now) return 'overdue';
  return deadline - now <= REMINDER_LEAD_MS ? 'soon' : 'later';
}
