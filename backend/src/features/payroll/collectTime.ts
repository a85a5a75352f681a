import { addDays, type CalendarDate, earlierDate } from '@hourwell/domain/calendar';
import { periodsIn } from '@hourwell/domain/organisation';
import type { Person } from '@hourwell/domain/people';
import { correctionsOf } from '@hourwell/domain/time-report';
import type { Context, Transaction } from '../../server';
import { getProgress, getReport } from '../time-report/reportRepository';
import { collectAbsence } from './collectAbsence';
import { collectBalances } from './collectBalances';
import { getExportedThrough, putExportedThrough } from './payrollRepository';
import { sumTimeLines, timeLinesOf } from './timeLines';

/** The approved periods up to `limit` that have not gone out, with their absence and balances. */
export async function collectTime(
  ctx: Context & { db: Transaction },
  person: Person,
  limit: CalendarDate,
  absenceIds: string[],
) {
  const {
    db,
    organisation: { periods, timeReport },
  } = ctx;
  const [progress, before] = await Promise.all([
    getProgress(db, person.id),
    getExportedThrough(db, person.id),
  ]);
  if (!progress.approvedThrough) return { time: [], absence: [], balances: [] };

  const due = {
    from: before ? addDays(before, 1) : person.balancesFrom,
    to: earlierDate(limit, progress.approvedThrough),
  };
  const found = await Promise.all(periodsIn(due, periods).map((period) => getReport(db, person.id, period)));
  // The periods between two employments are never approved.
  const reports = found.filter(({ status }) => status === 'approved');
  const through = reports.at(-1)?.periodEnd ?? before;
  if (through && through !== before) putExportedThrough(db, person.id, through);

  const corrected = reports.flatMap((report) => correctionsOf({ report })).map(({ date }) => date);
  const [balances, away] = await Promise.all([
    collectBalances(ctx, person, reports, through === progress.approvedThrough ? through : null),
    through
      ? collectAbsence(ctx, person, absenceIds, { before, through, corrected })
      : { absence: [], time: [] },
  ]);
  const worked = reports.flatMap((report) => timeLinesOf(report, timeReport.timeCodes));
  return {
    time: sumTimeLines([...worked, ...away.time]),
    absence: away.absence,
    balances,
  };
}
