import { type ExpenseClaim, isClaimOpen } from '@hourwell/domain/claims';
import type { Page } from '@hourwell/domain/input';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';
import { monthsOf } from './monthsOf';

/** A claim holds its expenses, so that the two always change together. The added fields serve queries. */
interface StoredClaim extends ExpenseClaim {
  open: boolean;
  expenseMonths: string[];
}

const MOST_OPEN_CLAIMS = 30;

const claims = defineCollection<StoredClaim>('claims');

const newest = defineQuery(claims, { where: ['userId'], orderBy: 'createdAt', descending: true });
const newestOpen = defineQuery(claims, { where: ['userId', 'open'], orderBy: 'createdAt', descending: true });
const byMonth = defineQuery(claims, { where: ['userId'], contains: 'expenseMonths' });
const all = defineQuery(claims);
const byStatus = defineQuery(claims, { where: ['status'] });
const byExport = defineQuery(claims, { where: ['payrollExportId'] });

const claimOf = ({ open, expenseMonths, ...claim }: StoredClaim): ExpenseClaim => claim;

export async function findClaim(db: Database, id: string) {
  const stored = await db.get(claims, id);
  return stored && claimOf(stored);
}

export const putClaim = (tx: Transaction, claim: ExpenseClaim) =>
  tx.put(claims, claim.id, {
    ...claim,
    open: isClaimOpen(claim),
    expenseMonths: monthsOf(claim.expenses.map(({ date }) => date)),
  });

export const dropClaim = (tx: Transaction, id: string) => tx.delete(claims, id);

export async function pageClaims(
  db: Database,
  userId: string,
  cursor: string | null,
): Promise<Page<ExpenseClaim>> {
  const { items, next } = await db.page(newest({ userId }), cursor, 12);
  return { items: items.map(claimOf), next };
}

export const listNewestOpenClaims = async (db: Database, userId: string) =>
  (await db.list(newestOpen({ userId, open: true }), MOST_OPEN_CLAIMS)).map(claimOf);

/** These people's claims that have an expense in any of the months. */
export async function listClaimsInMonths(db: Database, userId: string | string[], months: string[]) {
  const found = await Promise.all(months.map((month) => db.list(byMonth({ userId, expenseMonths: month }))));
  return [...new Map(found.flat().map((stored) => [stored.id, claimOf(stored)])).values()];
}

export const hasAnyClaim = async (db: Database) => (await db.first(all({}))) !== null;

export const listApprovedClaims = async (db: Database) =>
  (await db.list(byStatus({ status: 'approved' }))).map(claimOf);

export const listClaimsPaidBy = async (db: Database, payrollExportId: string) =>
  (await db.list(byExport({ payrollExportId }))).map(claimOf);

export const markClaimPaid = (tx: Transaction, claim: ExpenseClaim, payrollExportId: string) =>
  putClaim(tx, { ...claim, status: 'paid', payrollExportId });
