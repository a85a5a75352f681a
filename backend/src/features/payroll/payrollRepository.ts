import type { Absence } from '@hourwell/domain/absence';
import type { PayrollLine } from '@hourwell/domain/balances';
import type { CalendarDate, Instant } from '@hourwell/domain/calendar';
import type { DimensionKind } from '@hourwell/domain/organisation';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';
import type { AbsenceDay } from './absenceLines';
import type { PayrollLines } from './PayrollLines';

export interface Batch {
  number: number;
  /** It holds what was approved up to this date and had not gone out before. */
  through: CalendarDate;
  createdAt: Instant;
  /** False while people are being added; an interrupted batch is taken up again. */
  complete: boolean;
  dimensionKinds: DimensionKind[];
}

/** One person's lines in one batch, frozen so that the batch can be written again unchanged. */
export interface BatchPart extends PayrollLines {
  employeeNumber: string;
  name: string;
}

const batches = defineCollection<Batch>('payrollBatches');
const newestBatches = defineQuery(batches, { orderBy: 'number', descending: true });

const parts = defineCollection<BatchPart & { batch: number }>('payrollParts', [
  (stored) => ({ ...stored, lockedOut: [] }),
]);
const partsOfBatch = defineQuery(parts, { where: ['batch'] });

const exportedTime = defineCollection<{ through: CalendarDate }>('payrollTime');
const exportedAbsences = defineCollection<{ days: AbsenceDay[] }>('payrollAbsences');
const exportedUnsettled = defineCollection<{ lines: PayrollLine[] }>('payrollBalances');
const exportedClaims = defineCollection<{ claimId: string; batch: number }>('payrollClaims');
const claimsOfBatch = defineQuery(exportedClaims, { where: ['batch'] });

/** The absences that may differ from what payroll has been told of them. */
const absencesDue = defineCollection<{ absenceId: string; userId: string }>('payrollAbsencesDue');
const allAbsencesDue = defineQuery(absencesDue);

export const listBatches = (db: Database, limit: number) => db.list(newestBatches({}), limit);
export const findBatch = (db: Database, number: number) => db.get(batches, String(number));
export const putBatch = (tx: Transaction, batch: Batch) => tx.put(batches, String(batch.number), batch);

export const hasPart = async (db: Database, batch: number, userId: string) =>
  (await db.get(parts, `${batch}_${userId}`)) !== null;
export const putPart = (tx: Transaction, batch: number, userId: string, part: BatchPart) =>
  tx.put(parts, `${batch}_${userId}`, { ...part, batch });
export const listParts = (db: Database, batch: number) => db.list(partsOfBatch({ batch }));

export const getExportedThrough = async (db: Database, userId: string) =>
  (await db.get(exportedTime, userId))?.through ?? null;
export const putExportedThrough = (tx: Transaction, userId: string, through: CalendarDate) =>
  tx.put(exportedTime, userId, { through });

export const getExportedDays = async (db: Database, absenceId: string) =>
  (await db.get(exportedAbsences, absenceId))?.days ?? [];
export const putExportedDays = (tx: Transaction, absenceId: string, days: AbsenceDay[]) =>
  tx.put(exportedAbsences, absenceId, { days });

/** The corrections to a leaver's balances that payroll has been told of and that no settlement holds. */
export const getExportedUnsettled = async (db: Database, userId: string) =>
  (await db.get(exportedUnsettled, userId))?.lines ?? [];
export const putExportedUnsettled = (tx: Transaction, userId: string, lines: PayrollLine[]) =>
  tx.put(exportedUnsettled, userId, { lines });

/** Call it when an absence is approved, and when an approved one changes. */
export const noteAbsenceForPayroll = (tx: Transaction, { id, userId }: Pick<Absence, 'id' | 'userId'>) =>
  tx.put(absencesDue, id, { absenceId: id, userId });
export const listAbsencesDue = (db: Database) => db.list(allAbsencesDue({}));
export const dropAbsenceDue = (tx: Transaction, absenceId: string) => tx.delete(absencesDue, absenceId);

export const isClaimExported = async (db: Database, claimId: string) =>
  (await db.get(exportedClaims, claimId)) !== null;
export const putClaimExported = (tx: Transaction, claimId: string, batch: number) =>
  tx.put(exportedClaims, claimId, { claimId, batch });
export const listClaimIdsOf = async (db: Database, batch: number) =>
  (await db.list(claimsOfBatch({ batch }))).map(({ claimId }) => claimId);
