import { addDays, type CalendarDate, type DateRange, datesIn, isWithin, sharedDates } from '../calendar';
import { type Minutes, MINUTES_PER_DAY, sumMinutes } from '../minutes';
import { awaySpan, overlapOf, type Shift, workingSpans } from '../schedule';
import type { AbsenceExtent, AbsenceSpan } from './Absence';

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

/** How much of a shift's scheduled time, its break left out, the absence covers. */
export function coveredMinutes(
  absence: AbsenceExtent,
  shift: Pick<Shift, 'date' | 'start' | 'end' | 'breakMinutes' | 'breakStart'>,
): Minutes {
  const away = awaySpan(shift.date, absence);
  return sumMinutes(away ? workingSpans(shift).map((working) => overlapOf(working, away)) : []);
}

/** The part of a calendar date, midnight to midnight, that it covers. */
function partOfDate(absence: AbsenceExtent, date: CalendarDate) {
  const { from, to } = awaySpan(date, absence) ?? { from: 0, to: 0 };
  return { from: Math.max(from, 0), to: Math.min(to, MINUTES_PER_DAY) };
}

/** The first date on which both claim the same time. A morning and an afternoon do not overlap. */
export function firstOverlap(a: AbsenceExtent, b: AbsenceExtent): CalendarDate | null {
  const shared = sharedDates(a, b);
  const clashes = (date: CalendarDate) => overlapOf(partOfDate(a, date), partOfDate(b, date)) > 0;
  return (shared && datesIn(shared).find(clashes)) ?? null;
}

/** Its unbroken stretches, in order. One that has no cancelled date is a single stretch. */
export function stretchesOf(absence: AbsenceExtent): AbsenceSpan[] {
  const ranges: DateRange[] = [];
  for (const date of absenceDates(absence)) {
    const last = ranges.at(-1);
    if (last && addDays(last.to, 1) === date) last.to = date;
    else ranges.push({ from: date, to: date });
  }
  return ranges.map((range) => partOf(absence, range));
}

/** Some dates of a span, which keep its times where they share an end with it. */
export const partOf = (span: AbsenceSpan, { from, to }: DateRange): AbsenceSpan => ({
  from,
  to,
  fromTime: from === span.from ? span.fromTime : null,
  toTime: to === span.to ? span.toTime : null,
});

/** The work date whose night shift both could claim: one has the whole date, and the other starts the morning after. */
export function sharedNight(a: AbsenceExtent, b: AbsenceExtent): CalendarDate | null {
  const [earlier, later] = a.from < b.from ? [a, b] : [b, a];
  const eve = addDays(later.from, -1);
  return later.fromTime && coversDate(earlier, eve) ? eve : null;
}

export function bothCover(a: AbsenceExtent, b: AbsenceExtent, shift: Shift) {
  const [one, other] = [awaySpan(shift.date, a), awaySpan(shift.date, b)];
  if (!one || !other) return false;
  const shared = { from: Math.max(one.from, other.from), to: Math.min(one.to, other.to) };
  return workingSpans(shift).some((working) => overlapOf(working, shared) > 0);
}
