import { addDays, type CalendarDate, type DateRange, laterDate } from '../calendar';
import { periodAfter, periodAround, type Periods } from '../organisation/periods';
import type { Person } from '../people';
import type { ReportStatus, TimeReport } from './TimeReport';

/** How far a person's reports have come. It saves reading the reports themselves. */
export interface ReportProgress {
  /** The end of the last approved period. Periods are approved in date order. */
  approvedThrough: CalendarDate | null;
  /** The starts of the periods whose reports have these statuses. */
  submitted: CalendarDate[];
  rejected: CalendarDate[];
}

export const NO_PROGRESS: ReportProgress = { approvedThrough: null, submitted: [], rejected: [] };

export function progressAfter(progress: ReportProgress, report: TimeReport): ReportProgress {
  const having = (status: 'submitted' | 'rejected') => [
    ...progress[status].filter((start) => start !== report.periodStart),
    ...(report.status === status ? [report.periodStart] : []),
  ];
  return {
    approvedThrough: report.status === 'approved' ? report.periodEnd : progress.approvedThrough,
    submitted: having('submitted'),
    rejected: having('rejected'),
  };
}

export function statusOf(
  period: DateRange,
  { approvedThrough, submitted, rejected }: ReportProgress,
): ReportStatus {
  if (approvedThrough && period.to <= approvedThrough) return 'approved';
  if (submitted.includes(period.from)) return 'submitted';
  return rejected.includes(period.from) ? 'rejected' : 'draft';
}

const firstUnapproved = (date: CalendarDate, { approvedThrough }: ReportProgress, periods: Periods) =>
  periodAround(approvedThrough ? laterDate(date, addDays(approvedThrough, 1)) : date, periods);

export const nextToApprove = (
  person: Pick<Person, 'balancesFrom'>,
  progress: ReportProgress,
  periods: Periods,
) => firstUnapproved(person.balancesFrom, progress, periods);

/** The report that takes time worked on `date`: its own, or once that is submitted, the next one that is not. */
export function openPeriodFor(date: CalendarDate, progress: ReportProgress, periods: Periods): DateRange {
  let period = firstUnapproved(date, progress, periods);
  while (progress.submitted.includes(period.from)) period = periodAfter(period, periods);
  return period;
}

export const nextToSubmit = (
  person: Pick<Person, 'balancesFrom'>,
  progress: ReportProgress,
  periods: Periods,
) => openPeriodFor(person.balancesFrom, progress, periods);
