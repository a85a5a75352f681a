import { randomUUID } from 'node:crypto';
import { replayFrom } from '@hourwell/domain/balances';
import { type CalendarDate, datesIn } from '@hourwell/domain/calendar';
import { type Person, termsOn } from '@hourwell/domain/people';
import { rangeOver } from '@hourwell/domain/schedule';
import {
  correctionsOf,
  isEditable,
  isTooOldToCorrect,
  lateSchedule,
  nextToSubmit,
  periodOf,
  withoutLateSchedule,
} from '@hourwell/domain/time-report';
import type { Context, Transaction } from '../../server';
import { listAbsencesIn } from '../absence/absenceRepository';
import { getAccount } from '../balances/balanceRepository';
import { loadSettledDays } from '../payroll/loadSettledDays';
import { inTransactions } from '../tasks/inTransactions';
import { storeReport } from './corrections';
import { reportsAround, reportsCorrecting } from './loadTimesheet';
import { getProgress, getReport, putReport } from './reportRepository';

/**
 * Call it once the shifts, absence or corrections of these dates have changed. In discrepancy mode it keeps the open
 * report holding the scheduled time that has come to count in their periods since those were approved.
 */
export async function reportLateSchedule(
  given: Context,
  tx: Transaction,
  person: Person,
  changed: readonly CalendarDate[],
) {
  const ctx = { ...given, db: tx };
  const { periods, zone } = ctx.organisation;
  const byDeviation = changed.filter((date) => termsOn(person, date).reportingMode === 'discrepancy');
  if (byDeviation.length === 0) return;
  const progress = await getProgress(tx, person.id);
  const period = nextToSubmit(person, progress, periods);
  const settled = byDeviation.filter(
    (date) => date <= (progress.approvedThrough ?? '') && !isTooOldToCorrect(date, period),
  );
  if (settled.length === 0) return;

  const [open, originals] = await Promise.all([
    getReport(tx, person.id, period),
    reportsAround(ctx, person.id, settled),
  ]);
  const dates = originals.flatMap((report) => datesIn(periodOf(report)));
  // Periods before the first report, or between two employments, were never approved.
  const approved = originals.filter(({ status }) => status === 'approved');
  const [correcting, plans, absences] = await Promise.all([
    reportsCorrecting(ctx, person.id, approved),
    Promise.all(approved.map((report) => loadSettledDays(ctx, person, periodOf(report)))),
    listAbsencesIn(tx, person.id, rangeOver(dates)),
  ]);
  const later = correcting
    .filter(({ id }) => id !== open.id)
    .map((report) => (isEditable(report) ? withoutLateSchedule(report, dates) : report));
  for (const report of later.filter(isEditable)) putReport(tx, report);

  const cleared = withoutLateSchedule(open, dates);
  const held = [...approved, ...later, cleared].flatMap(({ rows }) => rows);
  const granted = absences.filter(({ status }) => status === 'approved');
  const late = plans
    .flatMap((days) => lateSchedule(days, held, granted, zone))
    .filter(({ date }) => !isTooOldToCorrect(date, period))
    .map((row) => ({ ...row, id: randomUUID() }));
  if (late.length > 0 || cleared.rows.length < open.rows.length)
    await storeReport(ctx, tx, { ...cleared, rows: [...cleared.rows, ...late] });
}

const everReportsDeviations = ({ terms }: Person) =>
  terms.some(({ reportingMode }) => reportingMode === 'discrepancy');

/** Back-dated terms, or a later last day, change the schedule too. */
export const reportChangedEmployment = (ctx: Context, people: readonly Person[]) =>
  inTransactions(ctx.db, people.filter(everReportsDeviations), async (tx, person) => {
    const [{ last }, progress] = await Promise.all([getAccount(tx, person.id), getProgress(tx, person.id)]);
    if (!last) return;
    const from = replayFrom(last, person, [], ctx.organisation);
    // A change that is undone differs from no settlement, and shows only in the corrections that it gave.
    const report = await getReport(tx, person.id, nextToSubmit(person, progress, ctx.organisation.periods));
    await reportLateSchedule(ctx, tx, person, [
      ...(from ? datesIn({ from, to: last.through }) : []),
      ...correctionsOf({ report }).map(({ date }) => date),
    ]);
  });
