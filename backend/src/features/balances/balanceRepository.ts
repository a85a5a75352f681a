import type { Adjustment, Checkpoint, Settlement } from '@hourwell/domain/balances';
import type { CalendarDate } from '@hourwell/domain/calendar';
import { sortBy, unionBy } from 'es-toolkit';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';

/** Where a person's ledger starts from. Calls write it; the balance imports never do. */
export interface BalanceAccount {
  last: Checkpoint | null;
  /** The earliest date of any absence or shift written since. */
  changedFrom: CalendarDate | null;
  /** How many of the imported dates the last settlement took in. */
  importsSettled: number;
}

/** What payroll has sent for a person. The balance imports write it; calls never do. */
export interface PayrollFigures {
  openings: Adjustment[];
  /** Calendar days away in the earning year before go-live, by absence type. */
  absentBefore: Record<string, number>;
  /** The date of every figure imported so far, in the order that they came. */
  importedDates: CalendarDate[];
  /** A copy of all adjustments after a date, or of every one while that is null. It spares most calls a query. */
  latest: { after: CalendarDate | null; adjustments: StoredAdjustment[] };
}

export interface StoredAdjustment extends Adjustment {
  userId: string;
  /** What the row said: the change, or for a reconciliation payroll's own figure. */
  given: Adjustment['amount'];
}

const accounts = defineCollection<BalanceAccount>('balances');
const payrollFigures = defineCollection<PayrollFigures>('payrollFigures', [
  (stored) => ({
    ...stored,
    latest: { after: (stored.importedDates as string[]).toSorted().at(-1) ?? null, adjustments: [] },
  }),
]);
const settlements = defineCollection<Settlement>('settlements');
const adjustments = defineCollection<StoredAdjustment>('adjustments');
const adjustmentsByDate = defineQuery(adjustments, { where: ['userId'], orderBy: 'date' });

const MOST_COPIED = 20;

const settlementId = (userId: string, through: CalendarDate) => `${userId}_${through}`;

export const getAccount = async (db: Database, userId: string): Promise<BalanceAccount> =>
  (await db.get(accounts, userId)) ?? { last: null, changedFrom: null, importsSettled: 0 };

export const putAccount = (tx: Transaction, userId: string, account: BalanceAccount) =>
  tx.put(accounts, userId, account);

export const getPayrollFigures = async (db: Database, userId: string): Promise<PayrollFigures> =>
  (await db.get(payrollFigures, userId)) ?? {
    openings: [],
    absentBefore: {},
    importedDates: [],
    latest: { after: null, adjustments: [] },
  };

export const putPayrollFigures = (tx: Transaction, userId: string, figures: PayrollFigures) =>
  tx.put(payrollFigures, userId, figures);

export const findSettlement = (db: Database, userId: string, through: CalendarDate) =>
  db.get(settlements, settlementId(userId, through));

export const findSettlements = (db: Database, userId: string, periodEnds: readonly CalendarDate[]) =>
  db.getMany(
    settlements,
    periodEnds.map((end) => settlementId(userId, end)),
  );

export const putSettlement = (tx: Transaction, userId: string, settlement: Settlement) =>
  tx.put(settlements, settlementId(userId, settlement.through), settlement);

export const findAdjustment = (db: Database, id: string) => db.get(adjustments, id);

export async function listAdjustmentsFrom(db: Database, userId: string, from: CalendarDate) {
  const { latest } = await getPayrollFigures(db, userId);
  return latest.after && from <= latest.after
    ? db.list(adjustmentsByDate({ userId }, { from }))
    : latest.adjustments.filter(({ date }) => date >= from);
}

export async function addAdjustments(tx: Transaction, userId: string, added: readonly StoredAdjustment[]) {
  const { importedDates, latest, ...figures } = await getPayrollFigures(tx, userId);
  const known = sortBy(
    unionBy(added, latest.adjustments, ({ id }) => id),
    ['date'],
  );
  const datedAfter = (after: CalendarDate | null) =>
    known.filter(({ date }) => after === null || date > after);
  const after = datedAfter(latest.after).at(-MOST_COPIED - 1)?.date ?? latest.after;
  putPayrollFigures(tx, userId, {
    ...figures,
    importedDates: [...importedDates, ...new Set(added.map(({ date }) => date))],
    latest: { after, adjustments: datedAfter(after) },
  });
  for (const adjustment of added) tx.put(adjustments, adjustment.id, adjustment);
}
