import { createHash } from 'node:crypto';
import {
  byDate,
  type Facts,
  ledger,
  linesOf,
  minus,
  negated,
  numberOf,
  plus,
  sumLines,
  unitOf,
} from '@hourwell/domain/balances';
import type { Person } from '@hourwell/domain/people';
import { column, defineImport, type ImportContext, refuseRepeats, type Row } from '../../server';
import { BALANCE_NAMES, balanceNamed, checkLot, lotColumns, readAmount } from './balanceColumns';
import { addAdjustments, findAdjustment, type StoredAdjustment } from './balanceRepository';
import { forEachPerson } from './forEachPerson';
import { loadFacts } from './loadFacts';

const columns = {
  person: column.person(),
  date: column.date().alias('Datum'),
  balance: column.custom(BALANCE_NAMES, balanceNamed).alias('Saldo'),
  kind: column
    .choice(['correction', 'payout', 'reconciliation'], {
      rättelse: 'correction',
      korrigering: 'correction',
      utbetalning: 'payout',
      avstämning: 'reconciliation',
    })
    .alias('Type', 'Typ'),
  amount: column.text(24).alias('Value', 'Värde', 'Antal'),
  reason: column.text(200).alias('Orsak', 'Anledning'),
  author: column.text(100).optional().alias('By', 'Av'),
  reference: column.text(100).optional().alias('Referens'),
  ...lotColumns,
};

type AdjustmentRow = Row<typeof columns>;

const isFigure = ({ kind }: AdjustmentRow) => kind === 'reconciliation';

// Neither amount nor reason is part of it, so an edited row can never be booked beside its first version.
const idOf = ({ person, date, balance, kind, leaveYear, reference }: AdjustmentRow) =>
  createHash('sha256')
    .update(JSON.stringify([person.id, date, balance, kind, leaveYear, reference]))
    .digest('hex')
    .slice(0, 32);

function dateError({ today }: ImportContext, { person, date, kind }: AdjustmentRow) {
  if (date < person.balancesFrom)
    return `This person’s balances begin on ${person.balancesFrom}; change the opening balance instead`;
  if (person.left && date > person.left)
    return `This person left on ${person.left}; use that date or an earlier one`;
  return kind === 'reconciliation' && date >= today
    ? 'A balance can be reconciled only for a day that is over'
    : null;
}

function adjustmentOf(ctx: ImportContext, row: AdjustmentRow): StoredAdjustment | null {
  const { person, date, balance, kind, leaveYear, lastDay, reason, author } = row;
  const [given, wrongDate] = [readAmount(row, 'amount', row.amount, balance), dateError(ctx, row)];
  if (wrongDate) row.error('date', wrongDate);
  if (kind === 'reconciliation' && leaveYear !== null)
    row.error('leaveYear', 'A reconciliation gives the whole balance; use a correction for one leave year');
  if (kind === 'payout' && (balance === 'overtime' || balance === 'unpaid'))
    row.error('kind', 'Only flex, comp and vacation can be paid out');
  checkLot(ctx.organisation, row, balance, date);
  if (given === null || wrongDate) return null;
  return {
    id: idOf(row),
    userId: person.id,
    balance,
    kind,
    date,
    given,
    amount: kind === 'payout' && numberOf(given) > 0 ? negated(given) : given,
    year: unitOf(balance) === 'days' ? leaveYear : null,
    granted: null,
    expires: lastDay,
    reason,
    author: author ?? '',
  };
}

/** What must be added for the balance to end the reconciliation's date at payroll's figure. */
function differenceTo(
  { date, balance, given }: StoredAdjustment,
  facts: Facts,
  { organisation, now }: ImportContext,
) {
  const absences = facts.absences.filter(({ status }) => status === 'approved');
  const { course } = ledger({ ...facts, absences }, organisation, now, date);
  const lines = linesOf(course.lines, balance).filter(
    (line) => line.date <= date && line.reason.kind !== 'leaving',
  );
  return minus(given, plus(course.opening[balance], sumLines(lines)));
}

/** A booked row may come again, also once its date lies outside the person's employment. */
function checkRepeat(row: AdjustmentRow, booked: StoredAdjustment) {
  const given = readAmount(row, 'amount', row.amount, row.balance);
  if (given !== null && given !== booked.given)
    row.error(
      'amount',
      `A ${row.kind} for this date was booked with another amount; add a row with its own Reference to change it`,
    );
}

/** The rows that have not been booked before, in the order in which the ledger takes them. */
async function newAmong(ctx: ImportContext, rows: readonly AdjustmentRow[]) {
  const found = await Promise.all(
    rows.map(async (row) => {
      const earlier = await findAdjustment(ctx.db, idOf(row));
      if (earlier) checkRepeat(row, earlier);
      const adjustment = earlier ? null : adjustmentOf(ctx, row);
      return adjustment ? [{ row, adjustment }] : [];
    }),
  );
  return found
    .flat()
    .sort((a, b) => byDate(a.row, b.row) || Number(isFigure(a.row)) - Number(isFigure(b.row)));
}

async function book(ctx: ImportContext, person: Person, rows: readonly AdjustmentRow[]) {
  const added = await newAmong(ctx, rows);
  if (added.length === 0) return;
  const changedDates = [...new Set(added.map(({ row }) => row.date))];
  const facts = added.some(({ row }) => isFigure(row))
    ? await loadFacts(ctx, person, { changedDates })
    : null;

  const booked: StoredAdjustment[] = [];
  for (const { row, adjustment } of added) {
    if (facts && isFigure(row)) {
      // After an interrupted import the facts can already hold these rows.
      const earlier = facts.adjustments.filter(({ id }) => !added.some((each) => each.adjustment.id === id));
      adjustment.amount = differenceTo(adjustment, { ...facts, adjustments: [...earlier, ...booked] }, ctx);
      if (!facts.settled.some(({ through }) => row.date <= through))
        row.warn(
          'date',
          'Its time report is not approved yet, so the balance for that date can still change',
        );
    }
    booked.push(adjustment);
  }
  await addAdjustments(ctx.db, person.id, booked);
}

/** Payroll's corrections, payouts and own figures. Each becomes a line that the employee sees, and is never altered. */
export const adjustmentsImport = defineImport({
  kind: 'adjustments',
  columns,
  apply: (ctx, rows) =>
    forEachPerson(refuseRepeats(rows, 'reference', idOf), (person, own) => book(ctx, person, own)),
});
