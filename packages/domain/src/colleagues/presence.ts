import { type Absence, stretchesOf } from '../absence';
import {
  addDays,
  addMinutes,
  type CalendarDate,
  dateAt,
  type Instant,
  instant,
  MS_PER_HOUR,
} from '../calendar';
import { MINUTES_PER_DAY } from '../minutes';
import { FORGOTTEN_AFTER_HOURS, forgotToPunchOut, type PunchState } from '../punch';
import { awaySpan, clockSpan, instantFrom, type PlannedDay, type Span } from '../schedule';
import type { Colleague, ColleagueStatus } from './Colleague';
import type { ColleagueSettings } from './settings';

/** Where the schedule and approved absence put a person. Punches have the last word. */
export interface Expected extends Omit<Colleague, 'name'> {
  since: Instant;
  /** Scheduled time counts as worked for them, so a missing punch says nothing. */
  bySchedule: boolean;
}

export interface PresenceFacts {
  /** Yesterday and today, since a night shift runs on. */
  days: readonly PlannedDay[];
  absences: readonly Absence[];
  zone: string;
  settings: ColleagueSettings;
}

/** Someone whose last punch is older than this is taken not to punch. */
const PUNCH_HABIT_DAYS = 7;

function statusOfAbsence({ type: { kind } }: Absence, settings: ColleagueSettings): ColleagueStatus {
  if (kind === 'vacation') return 'vacation';
  return kind === 'sick' && !settings.sickAsOtherAbsence ? 'sick' : 'other_absence';
}

const lastDayAway = (absence: Absence, date: CalendarDate) =>
  stretchesOf(absence).find(({ to }) => to >= date)?.to ?? null;

/** What is expected of a person now (null when off duty), and the first moment at which that can change. */
export function expectedAt(now: Instant, { days, absences, zone, settings }: PresenceFacts) {
  const today = dateAt(now, zone);
  const timed = (date: CalendarDate, { from, to }: Span) => ({
    from: instantFrom(date, Math.max(from, 0), zone),
    to: instantFrom(date, Math.min(to, 2 * MINUTES_PER_DAY), zone),
  });
  const isOn = ({ from, to }: { from: Instant; to: Instant }) => from <= now && now < to;

  const shifts = days.flatMap((day) =>
    day.shifts.map((shift) => ({ day, ...timed(day.date, clockSpan(shift)) })),
  );
  const shift = shifts.find(isOn);
  const workDate = shift?.day.date ?? today;
  const timesAway = absences.flatMap((absence) => {
    const span = absence.status === 'approved' && awaySpan(workDate, absence);
    return span ? [{ absence, ...timed(workDate, span) }] : [];
  });
  const away = timesAway.find(isOn);

  let expected: Expected | null = null;
  if (away) {
    const status = statusOfAbsence(away.absence, settings);
    const until = status === 'vacation' ? lastDayAway(away.absence, workDate) : null;
    expected = { status, until, since: away.from, bySchedule: false };
  } else if (shift) {
    expected = {
      status: 'at_work',
      until: null,
      since: shift.from,
      bySchedule: shift.day.mode === 'discrepancy',
    };
  }

  const edges = [...shifts, ...timesAway].flatMap(({ from, to }) => [from, to]).filter((edge) => edge > now);
  return { expected, holdsUntil: instant(Math.min(instantFrom(addDays(today, 1), 0, zone), ...edges)) };
}

/** `holdsUntil`, or the moment before it at which a punch-in counts as forgotten. */
export const nextChange = (holdsUntil: Instant, punch: PunchState, now: Instant) =>
  punch?.type === 'in' && !forgotToPunchOut(punch, now)
    ? instant(Math.min(holdsUntil, punch.at + FORGOTTEN_AFTER_HOURS * MS_PER_HOUR))
    : holdsUntil;

/** What colleagues are shown, or null for someone who is simply off duty. */
export function presenceOf(
  expected: Expected | null,
  punch: PunchState,
  now: Instant,
): Omit<Colleague, 'name'> | null {
  const atWork = { status: 'at_work', until: null } as const;
  const punchedIn = punch?.type === 'in' && !forgotToPunchOut(punch, now);
  if (!expected) return punchedIn ? atWork : null;

  const { status, until, since, bySchedule } = expected;
  const punchedSince = (start: Instant) => punch !== null && punch.at >= start;
  if (status !== 'at_work') return punchedIn && punchedSince(since) ? atWork : { status, until };
  if (punchedIn) return atWork;
  const stayedOut = punchedSince(bySchedule ? since : addMinutes(since, -PUNCH_HABIT_DAYS * MINUTES_PER_DAY));
  return stayedOut ? null : atWork;
}
