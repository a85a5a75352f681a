import { workDatesReached } from '@hourwell/domain/absence';
import { settle } from '@hourwell/domain/balances';
import type { Person } from '@hourwell/domain/people';
import type { TimeReport } from '@hourwell/domain/time-report';
import type { Context, Transaction } from '../../server';
import { getPayrollFigures, putAccount, putSettlement } from './balanceRepository';
import { loadFacts } from './loadFacts';

/** Works out what approving the report freezes. The function that it returns stores that. */
export async function prepareSettlement(ctx: Context, tx: Transaction, person: Person, approved: TimeReport) {
  const facts = await loadFacts({ ...ctx, db: tx }, person, {
    changedDates: approved.rows.map(({ date }) => date).filter((date) => date < approved.periodStart),
  });
  const reports = [...facts.reports.filter(({ periodEnd }) => periodEnd !== approved.periodEnd), approved];
  const settlements = settle({ ...facts, reports }, ctx.organisation, ctx.now);
  const { importedDates } = await getPayrollFigures(tx, person.id);
  // A pending application is left out of the settlement, so it still reaches back afterwards.
  const [changedFrom = null] = facts.absences
    .filter(({ status }) => status === 'pending')
    .map((absence) => workDatesReached(absence).from)
    .sort();

  return () => {
    for (const settlement of settlements) {
      const { lines, holidays, ...last } = settlement;
      putSettlement(tx, person.id, settlement);
      putAccount(tx, person.id, { last, changedFrom, importsSettled: importedDates.length });
    }
  };
}
