import { type CalendarDate, type ClockTime, daysBetween, laterDate, minuteOfDay } from '../calendar';
import { MINUTES_PER_DAY } from '../minutes';
import type { Span } from './Span';

/** What an absence means for the schedule. */
export interface TimeAway {
  from: CalendarDate;
  to: CalendarDate;
  fromTime: ClockTime | null;
  toTime: ClockTime | null;
  cancelledDates: CalendarDate[];
}

/**
 * The part of a work date that the absence covers, in wall-clock minutes from that date's midnight.
 * An end with no time takes whole shifts by their work date. One with a time can cut into last night's shift.
 */
export function awaySpan(date: CalendarDate, away: TimeAway): Span | null {
  if (date > away.to || (date < away.from && !away.fromTime)) return null;
  if (away.cancelledDates.includes(laterDate(date, away.from))) return null;
  const minuteOf = (day: CalendarDate, time: ClockTime) =>
    daysBetween(date, day) * MINUTES_PER_DAY + minuteOfDay(time);
  const from = away.fromTime ? minuteOf(away.from, away.fromTime) : 0;
  const to = away.toTime ? minuteOf(away.to, away.toTime) : Infinity;
  return from < 2 * MINUTES_PER_DAY ? { from, to } : null;
}

export const awaySpans = (date: CalendarDate, absences: readonly TimeAway[]) =>
  absences.flatMap((away) => awaySpan(date, away) ?? []);
