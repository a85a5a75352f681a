import { periodAround, periodBefore } from '@hourwell/domain/organisation';
import { rememberingGets } from '../../database/rememberingGets';
import type { Context } from '../../server';
import { getLatestAbsences } from '../absence/absenceRepository';
import { getPunchState } from '../punch/punchRepository';
import { readRoster } from '../schedule/rosterRepository';
import { getProgress, getReport } from '../time-report/reportRepository';
import { getAccount, getPayrollFigures } from './balanceRepository';

/**
 * Gets in one round trip what a person's balances nearly always follow from. The context that it returns answers
 * those from memory, and is only for reading.
 */
export async function readAhead(ctx: Context, userId: string): Promise<Context> {
  const db = rememberingGets(ctx.db);
  const current = periodAround(ctx.today, ctx.organisation.periods);
  const previous = periodBefore(current, ctx.organisation.periods);
  await Promise.all([
    getAccount(db, userId),
    getPayrollFigures(db, userId),
    getPunchState(db, userId),
    getProgress(db, userId),
    getLatestAbsences(db, userId),
    getReport(db, userId, previous),
    getReport(db, userId, current),
    readRoster(db, userId, { from: previous.from, to: current.to }),
  ]);
  return { ...ctx, db };
}
