import type { ReportView } from '@hourwell/api/time-report';
import { policyNamed } from '@hourwell/domain/balances';
import type { CalendarDate, DateRange } from '@hourwell/domain/calendar';
import { periodAround } from '@hourwell/domain/organisation';
import { type Person, termsOn } from '@hourwell/domain/people';
import { isCorrection, timeRefusal } from '@hourwell/domain/time-report';
import type { Context } from '../../server';
import { getLatestAbsences } from '../absence/absenceRepository';
import { getPunchState } from '../punch/punchRepository';
import { readRoster } from '../schedule/rosterRepository';
import { loadTimesheet } from './loadTimesheet';
import { getProgress, getReport } from './reportRepository';

export function periodStarting({ organisation }: Context, start: CalendarDate) {
  const period = periodAround(start, organisation.periods);
  if (period.from !== start) throw timeRefusal('no-such-period');
  return period;
}

/** The gets that `viewReport` begins with, for a database that remembers them. */
export const readViewAhead = ({ db }: Context, userId: string, period: DateRange) =>
  Promise.all([
    getReport(db, userId, period),
    getProgress(db, userId),
    readRoster(db, userId, period),
    getLatestAbsences(db, userId),
    getPunchState(db, userId),
  ]);

export async function viewReport(ctx: Context, person: Person, period: DateRange): Promise<ReportView> {
  const { balances, zone } = ctx.organisation;
  const [plain, punch] = await Promise.all([
    loadTimesheet(ctx, person, period),
    getPunchState(ctx.db, person.id),
  ]);
  const { report } = plain.sheet;
  const lateDates = report.suggestions.filter((pair) => isCorrection(pair, report)).map(({ date }) => date);
  return {
    ...(lateDates.length > 0 ? await loadTimesheet(ctx, person, period, lateDates) : plain),
    punch,
    balancesFrom: person.balancesFrom,
    keepsFlex: policyNamed(balances, termsOn(person, period.to).policy, zone).flex.enabled,
  };
}
