import {
  addDays,
  type CalendarDate,
  type ClockTime,
  type DateRange,
  datesIn,
  daysBetween,
  isWithin,
  laterDate,
  minuteOfDay,
  sharedDates,
} from '../calendar';
import { minutes, type Minutes, MINUTES_PER_DAY } from '../minutes';
import type { AbsenceExtent, AbsenceSpan } from './Absence';

/** A shift on the wall clock. One that ends at or before its start ends on the next day. */
export interface CoverableShift {
  date: CalendarDate;
  start: ClockTime;
  end: ClockTime;
  breakMinutes: number;
  /** Without one, the break lies in the middle of the shift. */
  breakStart?: ClockTime | null;
}

type Stretch = readonly [from: number, to: number];

const sharedLength = (...stretches: Stretch[]) =>
  Math.max(0, Math.min(...stretches.map(([, to]) => to)) - Math.max(...stretches.map(([from]) => from)));

export const coversDate = (absence: AbsenceExtent, date: CalendarDate) =>
  isWithin(date, absence) && !absence.cancelledDates.includes(date);

/** Its calendar dates, days off included. */
export const absenceDates = (absence: AbsenceExtent) =>
  datesIn(absence).filter((date) => coversDate(absence, date));

/** The work dates whose shifts it can touch: leaving at 03:00 cuts a night shift of the day before. */
export const workDatesReached = ({ from, fromTime, to }: AbsenceSpan): DateRange => ({
  from: fromTime ? addDays(from, -1) : from,
  to,
});

/** The minutes of a work date that it covers, counted from that date's midnight. */
function stretchOfWorkDate({ from, fromTime, to, toTime }: AbsenceSpan, date: CalendarDate): Stretch {
  const at = (day: CalendarDate, time: ClockTime) =>
    daysBetween(date, day) * MINUTES_PER_DAY + minuteOfDay(time);
  if (date > to || (date < from && !fromTime)) return [0, 0];
  return [fromTime ? at(from, fromTime) : -Infinity, toTime ? at(to, toTime) : Infinity];
}

/** How much of a shift's scheduled time, its break left out, the absence covers. */
export function coveredMinutes(absence: AbsenceExtent, shift: CoverableShift): Minutes {
  if (absence.cancelledDates.includes(laterDate(shift.date, absence.from))) return minutes(0);
  const start = minuteOfDay(shift.start);
  const sinceStart = (time: ClockTime) => (minuteOfDay(time) - start + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const length = sinceStart(shift.end) || MINUTES_PER_DAY;
  const pause =
    start + (shift.breakStart ? sinceStart(shift.breakStart) : Math.floor((length - shift.breakMinutes) / 2));

  const away = stretchOfWorkDate(absence, shift.date);
  const whole: Stretch = [start, start + length];
  return minutes(sharedLength(away, whole) - sharedLength(away, whole, [pause, pause + shift.breakMinutes]));
}

/** Whether the person is away at this time of this date. */
export const coversMoment = (absence: AbsenceExtent, date: CalendarDate, time: ClockTime) =>
  coversDate(absence, date) &&
  sharedLength(stretchOfWorkDate(absence, date), [minuteOfDay(time), minuteOfDay(time) + 1]) > 0;

/** The first date on which both claim the same time. A morning and an afternoon do not overlap. */
export function firstOverlap(a: AbsenceExtent, b: AbsenceExtent): CalendarDate | null {
  const shared = sharedDates(a, b);
  const clashes = (date: CalendarDate) =>
    coversDate(a, date) &&
    coversDate(b, date) &&
    sharedLength(stretchOfWorkDate(a, date), stretchOfWorkDate(b, date), [0, MINUTES_PER_DAY]) > 0;
  return (shared && datesIn(shared).find(clashes)) ?? null;
}
