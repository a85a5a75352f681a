import { type Absence, coveredMinutes, coversDate, workDatesReached } from '@hourwell/domain/absence';
import { creditDay } from '@hourwell/domain/balances';
import { type CalendarDate, isWithin } from '@hourwell/domain/calendar';
import { sumMinutes } from '@hourwell/domain/minutes';
import type { Organisation } from '@hourwell/domain/organisation';
import { awaySpans, type PlannedDay, without } from '@hourwell/domain/schedule';
import {
  rowsLessAbsence,
  rowSpans,
  type TimeCode,
  type TimeRow,
  totalMinutes,
} from '@hourwell/domain/time-report';
import type { AbsenceLine, TimeLine } from './PayrollLines';
import { timeLineOf } from './timeLines';

/** One date of an absence, as payroll was told of it. */
export interface AbsenceDay {
  date: CalendarDate;
  minutes: number;
  scheduledMinutes: number;
  /** Time that was approved as worked on schedule before the absence was known, and that it takes the place of. */
  displaced: TimeLine[];
  /** The absence begins the next morning, during this date's night shift, so this is not one of its calendar days. */
  isEve?: true;
}

/** A day of an approved period, with the time codes that it was approved under. */
export interface SettledDay extends PlannedDay {
  timeCodes: TimeCode[];
}

export interface ExportedAbsence {
  absence: Absence;
  days: AbsenceDay[];
}

const coveredOn = (day: PlannedDay, absence: Absence) =>
  sumMinutes(day.shifts.map((shift) => coveredMinutes(absence, shift)));

/** The night shift of the eve belongs to the absence for as long as its first date does. */
export const holdsWorkDate = (absence: Absence, date: CalendarDate) =>
  absence.status === 'approved' &&
  isWithin(date, workDatesReached(absence)) &&
  coversDate(absence, date < absence.from ? absence.from : date);

/** The scheduled time that an absence takes back, of what the `earlier` ones on that day have left. */
function displacedBy(
  absence: Absence,
  earlier: Absence[],
  day: PlannedDay,
  rows: TimeRow[],
  { zone, timeReport }: Organisation,
): TimeLine[] {
  return rows.flatMap((row) => {
    const spans = rowSpans(day.date, row, zone);
    if (row.source !== 'schedule' || spans.length === 0) return [];
    const leftBy = (absences: Absence[]) =>
      without(spans, awaySpans(day.date, absences)).length === 0
        ? 0
        : totalMinutes(rowsLessAbsence(day, [row], absences, zone));
    const minutes = leftBy(earlier) - leftBy([...earlier, absence]);
    return minutes > 0 ? [{ ...timeLineOf(row, timeReport.timeCodes, true), minutes }] : [];
  });
}

/** The hours of these absences on one day: what they cover of the schedule, less what was worked all the same. */
export function absenceDaysOn(
  day: SettledDay,
  absences: Absence[],
  rows: TimeRow[],
  organisation: Organisation,
) {
  const present = absences.filter((absence) => coversDate(absence, day.date) || coveredOn(day, absence) > 0);
  const displaced = present.map((absence, index) =>
    displacedBy(absence, present.slice(0, index), day, rows, organisation),
  );
  const isOrdinary = (row: TimeRow) =>
    day.timeCodes.some(({ id, ordinary }) => ordinary && id === row.timeCode);
  const worked =
    totalMinutes(rows.filter(isOrdinary)) - sumMinutes(displaced.flat().map(({ minutes }) => minutes));
  // Flex leave earns no credit in the balances, but payroll is told its hours like any other's.
  const covering = present.map((absence) => ({
    draws: absence.type.draws === 'flex' ? 'comp' : absence.type.draws,
    minutes: coveredOn(day, absence),
  }));
  const { credits } = creditDay(day.targetMinutes, Math.max(0, worked), covering);

  return present.map((absence, index): { absence: Absence; day: AbsenceDay } => ({
    absence,
    day: {
      date: day.date,
      minutes: credits[index] ?? 0,
      scheduledMinutes: day.targetMinutes,
      displaced: displaced[index] ?? [],
      ...(day.date < absence.from && { isEve: true }),
    },
  }));
}

/** What tells payroll of a day (`days` is 1), or takes it back (-1). */
export function linesOfDay(
  { type }: Absence,
  { displaced, isEve, ...day }: AbsenceDay,
  days: 1 | -1,
  correction: boolean,
) {
  const absence: AbsenceLine = {
    ...day,
    payrollCode: type.payrollCode,
    minutes: days * day.minutes,
    days: isEve ? 0 : days,
    correction,
  };
  return { absence, time: displaced.map((line) => ({ ...line, minutes: -days * line.minutes, correction })) };
}
