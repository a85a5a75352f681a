import type { Absence } from '@hourwell/domain/absence';
import { addDays, type CalendarDate, type DateRange, isWithin } from '@hourwell/domain/calendar';
import { periodAround } from '@hourwell/domain/organisation';
import type { Person } from '@hourwell/domain/people';
import { rangeOver } from '@hourwell/domain/schedule';
import { sheetAbsence, type TimeReport, type Timesheet } from '@hourwell/domain/time-report';
import type { Context } from '../../server';
import { listAbsencesIn } from '../absence/absenceRepository';
import { loadPlan } from '../schedule/loadPlan';
import { getProgress, getReport } from './reportRepository';

/** The person's reports for the periods of these dates, each once. */
export function reportsAround({ db, organisation }: Context, userId: string, dates: readonly CalendarDate[]) {
  const periods = new Map(
    dates.map((date) => periodAround(date, organisation.periods)).map((period) => [period.from, period]),
  );
  return Promise.all([...periods.values()].map((period) => getReport(db, userId, period)));
}

/** The later reports that hold corrections to any of these. */
export function reportsCorrecting(ctx: Context, userId: string, reports: readonly TimeReport[]) {
  const starts = reports.flatMap(({ correctedIn }) => correctedIn);
  return reportsAround(
    ctx,
    userId,
    starts.filter((start) => !reports.some(({ periodStart }) => periodStart === start)),
  );
}

/** A period's timesheet, which also knows the days on and next to `checking`, in whatever period they lie. */
export async function loadTimesheet(
  ctx: Context,
  person: Person,
  period: DateRange,
  checking: readonly CalendarDate[] = [],
  knownAbsences?: readonly Absence[],
) {
  const { db, organisation } = ctx;
  const beyond = checking
    .flatMap((date) => [addDays(date, -1), date, addDays(date, 1)])
    .filter((date) => !isWithin(date, period));
  const range = rangeOver([period.from, period.to, ...beyond]);
  const [report, neighbours, progress, days, absences] = await Promise.all([
    getReport(db, person.id, period),
    reportsAround(ctx, person.id, beyond),
    getProgress(db, person.id),
    loadPlan(ctx, person, range),
    knownAbsences ?? listAbsencesIn(db, person.id, range),
  ]);
  const correcting = await reportsCorrecting(ctx, person.id, [report, ...neighbours]);

  const isKnown = ({ date }: { date: CalendarDate }) => isWithin(date, period) || beyond.includes(date);
  const sheet: Timesheet = {
    report,
    days: days.filter(isKnown),
    absences: absences.map(sheetAbsence),
    elsewhere: [...neighbours, ...correcting].flatMap(({ rows }) => rows.filter(isKnown)),
    approvedThrough: progress.approvedThrough,
    timeCodes: organisation.timeReport.timeCodes,
    zone: organisation.zone,
  };
  return { sheet, progress };
}
