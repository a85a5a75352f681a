import { type Absence, type AbsenceType, coversDate } from '../../absence';
import type { CalendarDate } from '../../calendar';

/** Whole calendar days away in one earning year, for the types that do not always earn vacation. */
export interface AbsenceTally {
  daysByType: Record<string, number>;
  /** How many of them earned none. */
  notEarning: number;
}

export const NO_ABSENCE: AbsenceTally = { daysByType: {}, notEarning: 0 };

export function withDaysAway(
  tally: AbsenceTally,
  { id, earnsVacationDays }: AbsenceType,
  days: number,
): AbsenceTally {
  if (earnsVacationDays === 'all') return tally;
  const before = tally.daysByType[id] ?? 0;
  const stillEarning = earnsVacationDays === 'none' ? 0 : Math.max(0, earnsVacationDays - before);
  return {
    daysByType: { ...tally.daysByType, [id]: before + days },
    notEarning: tally.notEarning + Math.max(0, days - stillEarning),
  };
}

const isAwayAllDay = (absence: Absence, date: CalendarDate) =>
  coversDate(absence, date) &&
  absence.status === 'approved' &&
  !(absence.fromTime && date === absence.from) &&
  !(absence.toTime && date === absence.to);

export function tallyDate(tally: AbsenceTally, date: CalendarDate, absences: readonly Absence[]) {
  const away = absences.find((absence) => isAwayAllDay(absence, date));
  return away ? withDaysAway(tally, away.type, 1) : tally;
}
