import { workDatesReached } from '@hourwell/domain/absence';
import { type Facts, settle } from '@hourwell/domain/balances';
import type { TimeReport } from '@hourwell/domain/time-report';
import type { Context, Transaction } from '../../server';
import { getPayrollFigures, putAccount, putSettlement } from './balanceRepository';

/** Works out what approving the report freezes. The function that it returns stores that. */
export async function prepareSettlement(ctx: Context, tx: Transaction, facts: Facts, approved: TimeReport) {
  const { userId } = approved;
  const reports = [...facts.reports.filter(({ periodEnd }) => periodEnd !== approved.periodEnd), approved];
  const settlements = settle({ ...facts, reports }, ctx.organisation, ctx.now);
  const { importedDates } = await getPayrollFigures(tx, userId);
  // A pending application is left out of the settlement, so it still reaches back afterwards.
  const [changedFrom = null] = facts.absences
    .filter(({ status }) => status === 'pending')
    .map((absence) => workDatesReached(absence).from)
    .sort();

  return () => {
    for (const settlement of settlements) {
      const { lines, holidays, ...last } = settlement;
      putSettlement(tx, userId, settlement);
      putAccount(tx, userId, { last, changedFrom, importsSettled: importedDates.length });
    }
  };
}
