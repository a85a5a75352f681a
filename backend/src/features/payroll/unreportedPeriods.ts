import { type CalendarDate, laterDate } from '@hourwell/domain/calendar';
import { periodsIn } from '@hourwell/domain/organisation';
import type { Person } from '@hourwell/domain/people';
import { nextToApprove, type ReportStatus, statusOf } from '@hourwell/domain/time-report';
import type { Context, Database } from '../../server';
import { getProgress, listUnapprovedReports } from '../time-report/reportRepository';
import type { UnreportedLine } from './PayrollLines';

const UNREPORTED: Partial<Record<ReportStatus, UnreportedLine['status']>> = {
  submitted: 'waiting for approval',
  rejected: 'rejected',
};

/** Time that turns up after a leaver's last report stands on a later one, which they then owe too. */
async function lastOwedDate(db: Database, { id, left }: Person, limit: CalendarDate) {
  if (!left || left > limit) return limit;
  const holdsTime = (await listUnapprovedReports(db, id)).filter(({ rows }) =>
    rows.some(({ date }) => date <= limit),
  );
  return holdsTime.map(({ periodEnd }) => periodEnd).reduce(laterDate, left);
}

/** The periods that must still be approved for all of a person's time up to `limit` to be paid. */
export async function unreportedPeriods(
  { db, organisation: { periods } }: Context,
  person: Person,
  limit: CalendarDate,
) {
  const [progress, to] = await Promise.all([getProgress(db, person.id), lastOwedDate(db, person, limit)]);
  if (to < person.balancesFrom) return [];
  return periodsIn({ from: nextToApprove(person, progress, periods).from, to }, periods).map((period) => ({
    ...period,
    status: UNREPORTED[statusOf(period, progress)] ?? 'not submitted',
  }));
}
