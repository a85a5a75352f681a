import { isEmployedOn, type Person } from '@hourwell/domain/people';
import { isEditable } from '@hourwell/domain/time-report';
import type { Context } from '../../server';
import { gatherFacts } from '../claims/claimFacts';
import { listNewestOpenClaims } from '../claims/claimRepository';
import { listUnapprovedReports } from '../time-report/reportRepository';
import type { LockedOutLine } from './PayrollLines';
import { sumTimeLines, timeLineOf } from './timeLines';

/** What a deactivated person has entered and not submitted. Nobody else can see or submit it. */
export async function lockedOutLines(ctx: Context, person: Person): Promise<LockedOutLine[]> {
  if (person.active) return [];
  const { db, organisation } = ctx;
  const [reports, open] = await Promise.all([
    listUnapprovedReports(db, person.id),
    listNewestOpenClaims(db, person.id),
  ]);
  const claims = await Promise.all(open.map((claim) => gatherFacts(ctx, claim)));
  const entered = reports
    .filter(isEditable)
    .flatMap(({ rows }) => rows)
    .filter(({ date, source }) => source !== 'schedule' || isEmployedOn(person, date))
    .map((row) => timeLineOf({ ...row, dimensions: {} }, organisation.timeReport.timeCodes, false));
  return [
    ...sumTimeLines(entered).map(({ date, payrollCode, minutes }) => ({
      date,
      time: { payrollCode, minutes },
      claim: null,
    })),
    ...claims
      .filter(({ claim, trips }) => claim.expenses.length + trips.length > 0)
      .map(({ claim: { from, title }, totals }) => ({
        date: from,
        time: null,
        claim: { title, amount: totals.toBePaid },
      })),
  ];
}
