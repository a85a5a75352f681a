import {
  addDays,
  type CalendarDate,
  type ClockTime,
  daysBetween,
  instantOf,
  minuteOfDay,
  timeAtMinute,
} from '../calendar';
import { type Minutes, MINUTES_PER_DAY } from '../minutes';
import { type Span, without } from './Span';

/** A stretch of scheduled work, by the organisation's wall clock. */
export interface Shift {
  /** Unique among one person's shifts. */
  id: string;
  /** The date on which it starts, which is the work date of all of it. */
  date: CalendarDate;
  start: ClockTime;
  /** At or before the start, it lies on the next day. */
  end: ClockTime;
  breakMinutes: Minutes;
  /** Null puts the break in the middle. */
  breakStart: ClockTime | null;
  location: string;
  /** An open shift is worked in addition to the rest of the day; other rostered shifts replace the weekly pattern. */
  open: boolean;
}

type ShiftTimes = Pick<Shift, 'start' | 'end' | 'breakMinutes' | 'breakStart'>;

export const nthShiftId = (date: CalendarDate, index: number) => `${date}_${index + 1}`;

/** Wall-clock minutes from the midnight before `start`. */
export function clockSpan({ start, end }: Pick<Shift, 'start' | 'end'>): Span {
  return { from: minuteOfDay(start), to: minuteOfDay(end) + (end <= start ? MINUTES_PER_DAY : 0) };
}

/** Wall-clock minutes from the midnight that begins `date`, which may be another day's. */
export function spanFrom(date: CalendarDate, timed: Pick<Shift, 'date' | 'start' | 'end'>): Span {
  const { from, to } = clockSpan(timed);
  const offset = daysBetween(date, timed.date) * MINUTES_PER_DAY;
  return { from: from + offset, to: to + offset };
}

/** The moment at which the wall clock is `minute` minutes past the midnight that begins `date`. */
export const instantFrom = (date: CalendarDate, minute: number, zone: string) =>
  instantOf(
    minute >= 0 && minute < MINUTES_PER_DAY ? date : addDays(date, Math.floor(minute / MINUTES_PER_DAY)),
    timeAtMinute(minute),
    zone,
  );

export function breakSpan(shift: ShiftTimes): Span {
  const whole = clockSpan(shift);
  const from = shift.breakStart
    ? minuteOfDay(shift.breakStart) + (shift.breakStart < shift.start ? MINUTES_PER_DAY : 0)
    : Math.floor((whole.from + whole.to - shift.breakMinutes) / 2);
  return { from, to: from + shift.breakMinutes };
}

/** The shift less its break. */
export const workingSpans = (shift: ShiftTimes) => without([clockSpan(shift)], [breakSpan(shift)]);
