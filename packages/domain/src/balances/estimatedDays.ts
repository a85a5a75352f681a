import { type Absence, coversDate, workDatesReached } from '../absence';
import { addDays, type CalendarDate, datesIn, dayCount, isWithin } from '../calendar';
import { MINUTES_PER_DAY } from '../minutes';
import { type Terms, termsOn } from '../people';
import { awaySpan, overlapOf } from '../schedule';
import { amountOf, ratio } from './Amount';
import type { Employment, Facts } from './Facts';

/** Longer than the days off in a row of any usual rotation. */
const LEFT_OFF_ROSTER_DAYS = 10;

/** Whether the cost of any of its dates can depend on the roster for all of them. */
export const isRosteredLeave = (absence: Absence, person: Employment) =>
  absence.status === 'approved' && absence.type.draws !== 'none' && !termsOn(person, absence.to).pattern;

/** Whoever plans the roster often leaves out someone whose leave is approved. That must not make the leave free. */
function leftOffRoster(absence: Absence, shiftDates: readonly CalendarDate[]) {
  const within = shiftDates.filter((date) => isWithin(date, workDatesReached(absence)));
  return [addDays(absence.from, -1), ...within]
    .map((date, index) => ({
      from: addDays(date, 1),
      to: addDays(within[index] ?? addDays(absence.to, 1), -1),
    }))
    .filter((gap) => within.length === 0 || dayCount(gap) >= LEFT_OFF_ROSTER_DAYS)
    .flatMap(datesIn)
    .filter((date) => coversDate(absence, date));
}

/** Tells the dates on which a rostered person's leave has no shifts to be charged by. */
export function datesToEstimate({ person, roster, absences }: Facts, asOf: CalendarDate) {
  const shiftDates = roster.map(({ date }) => date).sort();
  const rosterEnd = roster.reduce((last, { date, open }) => (date > last && !open ? date : last), asOf);
  const leftOff = new Set(
    absences
      .filter((absence) => isRosteredLeave(absence, person))
      .flatMap((absence) => leftOffRoster(absence, shiftDates)),
  );
  return (date: CalendarDate) => (date > rosterEnd || leftOff.has(date)) && !termsOn(person, date).pattern;
}

/** An average workday, what the absences cover of it, and the chance that it would have been worked. */
export function averageDay(
  date: CalendarDate,
  absences: readonly Absence[],
  { minutesPerWeek, daysPerWeek }: Terms,
) {
  const target = daysPerWeek > 0 ? Math.round(minutesPerWeek / daysPerWeek) : 0;
  const away = absences.flatMap((absence) => {
    const span = coversDate(absence, date) && awaySpan(date, absence);
    const minutes = span ? Math.min(target, overlapOf(span, { from: 0, to: MINUTES_PER_DAY })) : 0;
    return minutes > 0 ? { absence, minutes } : [];
  });
  // Nobody asks for a few hours off on a day when they expect not to work.
  const estimate = away.some(({ minutes }) => minutes < target) ? 1 : ratio(amountOf(daysPerWeek), 7);
  return { target, away, estimate };
}
