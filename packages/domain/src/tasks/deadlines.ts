import {
  addDays,
  type CalendarDate,
  dateAt,
  type Instant,
  instant,
  instantOf,
  isoWeekday,
  laterDate,
  MS_PER_HOUR,
} from '../calendar';
import type { DeadlineSettings } from './settings';
import { isApproval, type Task, type TaskKind } from './Task';

const REMINDER_LEAD_MS = 24 * MS_PER_HOUR;

const DAYS_SETTING = {
  submit_time: 'submitTimeDays',
  approve_time: 'approveTimeDays',
  approve_absence: 'approveAbsenceDays',
  approve_claim: 'approveClaimDays',
  approve_shift: 'approveShiftDays',
} as const satisfies Record<TaskKind, keyof DeadlineSettings>;

function addWeekdays(date: CalendarDate, count: number): CalendarDate {
  if (count === 0) return date;
  const next = addDays(date, 1);
  return addWeekdays(next, isoWeekday(next) <= 5 ? count - 1 : count);
}

interface DeadlineFacts extends Pick<Task, 'kind' | 'dates' | 'openedAt'> {
  /** When the answer is needed at the latest, such as the start of the leave or the shift. */
  neededBy?: Instant;
}

/** A task is never overdue when it opens. */
export function taskDeadline(
  { kind, dates, openedAt, neededBy }: DeadlineFacts,
  settings: DeadlineSettings,
  zone: string,
): Instant {
  const today = dateAt(openedAt, zone);
  const start = isApproval(kind) ? today : laterDate(today, dates.to);
  const after = (days: number) => instantOf(addWeekdays(start, days), settings.timeOfDay, zone);
  const usual = after(settings[DAYS_SETTING[kind]]);
  const deadline = usual > openedAt ? usual : after(1);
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
