import { ledger, type PayrollLine, payrollLines } from '@hourwell/domain/balances';
import { addDays, type CalendarDate } from '@hourwell/domain/calendar';
import type { Person } from '@hourwell/domain/people';
import type { TimeReport } from '@hourwell/domain/time-report';
import { groupBy, sumBy } from 'es-toolkit';
import type { Context, Transaction } from '../../server';
import { loadFacts } from '../balances/loadFacts';
import { payrollLinesOf } from '../balances/payrollLinesOf';
import { getExportedUnsettled, putExportedUnsettled } from './payrollRepository';

const LEAVER_FOLLOWED_DAYS = 365;

/** What has changed in the settled periods since the last settlement. Time that is not approved is left out. */
async function unsettledCorrections(ctx: Context, person: Person) {
  const facts = await loadFacts(ctx, person);
  const last = facts.settled.at(-1);
  if (!last) return [];
  const reports = facts.reports.filter(({ status }) => status === 'approved');
  const lines = ledger({ ...facts, reports }, ctx.organisation, ctx.now, last.through).lines.filter(
    ({ corrects }) => corrects,
  );
  return payrollLines({ ...last, lines }).filter(({ event }) => event !== 'closing');
}

function netted(corrections: PayrollLine[]) {
  const subjects = groupBy(corrections, ({ correctionOf, balance, event, vacationYear, absenceId }) =>
    [correctionOf, balance, event, vacationYear, absenceId].join(),
  );
  return Object.values(subjects).flatMap((same) => {
    const amount = Number(sumBy(same, (line) => line.amount).toFixed(6));
    return same[0] && amount !== 0 ? { ...same[0], amount } : [];
  });
}

/**
 * The settlements of these reports. A leaver has no next report to settle a correction, so theirs go out unsettled,
 * less what went out that way before. `lastApproved` is null while an approved report waits for a later batch.
 */
export async function collectBalances(
  ctx: Context & { db: Transaction },
  person: Person,
  reports: TimeReport[],
  lastApproved: CalendarDate | null,
): Promise<PayrollLine[]> {
  const { left, balancesFrom } = person;
  const [settled, told] = await Promise.all([
    payrollLinesOf(ctx, reports).then((lines) => lines.flat()),
    getExportedUnsettled(ctx.db, person.id),
  ]);
  const isLeaver =
    left && lastApproved && left <= lastApproved && left >= addDays(ctx.today, -LEAVER_FOLLOWED_DAYS);
  const stillTold = reports.length > 0 ? [] : told;
  const unsettled = isLeaver ? await unsettledCorrections(ctx, person) : stillTold;
  if (unsettled !== told && unsettled.length + told.length > 0)
    putExportedUnsettled(ctx.db, person.id, unsettled);

  // When someone is hired again the ledger drops their earlier employment, which payroll has settled for good.
  const corrections = [
    ...settled,
    ...unsettled,
    ...told.map((line) => ({ ...line, amount: -line.amount })),
  ].filter(({ correctionOf }) => correctionOf && correctionOf >= balancesFrom);
  return [...netted(corrections), ...settled.filter(({ correctionOf }) => !correctionOf)];
}
