import { coveredMinutes } from '../absence';
import { creditDay } from '../balances/creditDay';
import { addDays, type CalendarDate, isWithin } from '../calendar';
import { type Minutes, minutes, sumMinutes } from '../minutes';
import { awaySpans, type PlannedDay } from '../schedule';
import { type PunchSuggestion, suggestionOn } from './punchSuggestion';
import { isCorrection, periodOf } from './TimeReport';
import { inClockOrder, type TimeRow, totalMinutes } from './TimeRow';
import { rowsOn, type SheetAbsence, type Timesheet, workedOn } from './Timesheet';
import { rowSpans, scheduledRows } from './workedRows';

export interface DayAbsence extends Pick<SheetAbsence, 'id' | 'name' | 'draws' | 'pending'> {
  /** The scheduled minutes that it covers. */
  minutes: Minutes;
}

/** One day of a report, worked out. */
export interface ReportDay extends PlannedDay {
  /** All that counts as worked, the standing schedule of discrepancy mode included. */
  rows: TimeRow[];
  workedMinutes: Minutes;
  absences: DayAbsence[];
  /** Ordinary time and approved absence against the target. */
  flexMinutes: Minutes;
  /** Scheduled time that no absence accounts for, on a day with no ordinary row. */
  unreportedMinutes: Minutes;
  suggestion: PunchSuggestion | null;
}

export const absencesOn = (day: PlannedDay, absences: readonly SheetAbsence[]): DayAbsence[] =>
  absences.flatMap((absence) => {
    const covered = sumMinutes(day.shifts.map((shift) => coveredMinutes(absence, shift)));
    const { id, name, draws, pending } = absence;
    return covered > 0 ? { id, name, draws, pending, minutes: covered } : [];
  });

function reportDay(sheet: Timesheet, day: PlannedDay): ReportDay {
  const rows = inClockOrder(workedOn(sheet, day.date));
  const absences = absencesOn(day, sheet.absences);
  const ordinary = rows.filter((row) =>
    sheet.timeCodes.some(({ id, ordinary }) => ordinary && id === row.timeCode),
  );
  const reported = day.mode === 'discrepancy' || ordinary.length > 0;
  const approved = absences.filter(({ pending }) => !pending);
  return {
    ...day,
    rows,
    workedMinutes: totalMinutes(rows),
    absences,
    flexMinutes: creditDay(day.targetMinutes, totalMinutes(ordinary), approved).flex,
    unreportedMinutes: minutes(reported ? 0 : Math.max(0, day.targetMinutes - totalMinutes(absences))),
    suggestion: suggestionOn(sheet, day.date),
  };
}

const daysOfPeriod = (sheet: Timesheet) =>
  sheet.days.filter(({ date }) => isWithin(date, periodOf(sheet.report)));

export const reportDays = (sheet: Timesheet) => daysOfPeriod(sheet).map((day) => reportDay(sheet, day));

export const correctionsOf = ({ report }: Pick<Timesheet, 'report'>) =>
  report.rows.filter((row) => isCorrection(row, report));

/** Suggestions for dates whose own period was already submitted. */
export function lateSuggestions(sheet: Timesheet): PunchSuggestion[] {
  const late = sheet.report.suggestions.filter((pair) => isCorrection(pair, sheet.report));
  return [...new Set(late.map(({ date }) => date))].sort().flatMap((date) => suggestionOn(sheet, date) ?? []);
}

/** What filling from the schedule adds on those of the dates that are unreported. Pending absence is left free too. */
export const rowsFromSchedule = (sheet: Timesheet, dates: readonly CalendarDate[]) =>
  daysOfPeriod(sheet)
    .filter((day) => dates.includes(day.date) && reportDay(sheet, day).unreportedMinutes > 0)
    .flatMap(({ date, shifts }) => {
      const near = [-1, 0, 1].flatMap((days) => rowsOn(sheet, addDays(date, days)));
      const taken = [
        ...awaySpans(date, sheet.absences),
        ...near.flatMap((row) => rowSpans(date, row, sheet.zone)),
      ];
      return shifts.flatMap((shift) => scheduledRows(shift, taken, sheet.zone));
    });

const ownRowsOn = (sheet: Timesheet, date: CalendarDate) =>
  workedOn(sheet, date).filter((row) => !sheet.elsewhere.includes(row));

/** Whether a correction on another report holds some of that day's scheduled time. */
export const isScheduleHeldElsewhere = (sheet: Timesheet, date: CalendarDate) =>
  totalMinutes(ownRowsOn(sheet, date)) !== totalMinutes(workedOn({ ...sheet, elsewhere: [] }, date));

/** All the time that approving the report pays for, as rows. */
export const rowsToSettle = (sheet: Timesheet) => [
  ...correctionsOf(sheet),
  ...daysOfPeriod(sheet).flatMap(({ date }) => inClockOrder(ownRowsOn(sheet, date))),
];
