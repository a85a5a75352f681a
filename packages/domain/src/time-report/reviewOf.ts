import { isWithin, laterDate } from '../calendar';
import { type Minutes, sumMinutes } from '../minutes';
import { type GridLine, gridLines, lineKey } from './gridLines';
import type { PunchSuggestion } from './punchSuggestion';
import { correctionsOf, lateSuggestions, type ReportDay, reportDays } from './reportDays';
import { type TimeRow, totalMinutes } from './TimeRow';
import type { Timesheet } from './Timesheet';

/** What the employee checks before submitting, and the approver before deciding. */
export interface ReportReview {
  days: ReportDay[];
  corrections: TimeRow[];
  /** What this report pays for, here and in `lines`: its own corrections, and not those of later reports. */
  workedMinutes: Minutes;
  lines: (GridLine & { minutes: Minutes })[];
  targetMinutes: Minutes;
  absentMinutes: Minutes;
  /** What the period's days do to flex, with unreported days as zero. */
  flexMinutes: Minutes;
  unreported: ReportDay[];
  /** Days on which reported work fills most of an approved absence, so that one of the two is likely wrong. */
  workedWhileAbsent: ReportDay[];
  suggestions: PunchSuggestion[];
  /** An application for its scheduled time, or a request to cancel one, waits for a decision. */
  hasPendingAbsence: boolean;
}

function isWorkedWhileAbsent({ absences, workedMinutes, targetMinutes }: ReportDay) {
  const absent = totalMinutes(absences.filter(({ pending }) => !pending));
  return absent > 0 && workedMinutes > 0 && workedMinutes > targetMinutes - absent / 2;
}

const awaitsCancellation = (sheet: Timesheet, { date, counted, absences }: ReportDay) =>
  counted &&
  sheet.absences.some(
    ({ id, from, cancelling }) =>
      cancelling &&
      isWithin(laterDate(date, from), cancelling) &&
      absences.some((absence) => absence.id === id),
  );

export function reviewOf(sheet: Timesheet): ReportReview {
  const days = reportDays(sheet);
  const corrections = correctionsOf(sheet);
  const rows = [
    ...corrections,
    ...days.flatMap((day) => day.rows.filter((row) => !sheet.elsewhere.includes(row))),
  ];
  const absences = days.flatMap((day) => (day.counted ? day.absences : []));
  const keyed = rows.map((row) => ({ key: lineKey(row), minutes: row.minutes }));
  return {
    days,
    corrections,
    workedMinutes: totalMinutes(rows),
    lines: gridLines(rows).flatMap((line) => {
      const key = lineKey(line);
      const total = totalMinutes(keyed.filter((row) => row.key === key));
      return total > 0 ? { ...line, minutes: total } : [];
    }),
    targetMinutes: sumMinutes(days.map((day) => day.targetMinutes)),
    absentMinutes: totalMinutes(absences.filter(({ pending }) => !pending)),
    flexMinutes: sumMinutes(days.map((day) => day.flexMinutes)),
    unreported: days.filter((day) => day.unreportedMinutes > 0),
    workedWhileAbsent: days.filter(isWorkedWhileAbsent),
    suggestions: [...lateSuggestions(sheet), ...days.flatMap((day) => day.suggestion ?? [])],
    hasPendingAbsence:
      absences.some(({ pending }) => pending) || days.some((day) => awaitsCancellation(sheet, day)),
  };
}
