import { monthKeysIn } from '@hourwell/domain/calendar';
import { type ExpenseClaim, isClaimOpen } from '@hourwell/domain/claims';
import type { Page } from '@hourwell/domain/input';
import { uniq } from 'es-toolkit';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';

/** A claim holds its expenses, so that the two always change together. */
interface StoredClaim extends ExpenseClaim {
  open: boolean;
}

const MOST_OPEN_CLAIMS = 30;

const claims = defineCollection<StoredClaim>('claims');
const months = defineCollection<{ userId: string; claimIds: string[] }>('expenseMonths');

const monthId = (userId: string, month: string) => `${userId}:${month}`;

const newest = defineQuery(claims, { where: ['userId'], orderBy: 'createdAt', descending: true });
const newestOpen = defineQuery(claims, { where: ['userId', 'open'], orderBy: 'createdAt', descending: true });
const all = defineQuery(claims);
const byStatus = defineQuery(claims, { where: ['status'] });

const claimOf = ({ open, ...claim }: StoredClaim): ExpenseClaim => claim;

export async function findClaim(db: Database, id: string) {
  const stored = await db.get(claims, id);
  return stored && claimOf(stored);
}

export const putClaim = (tx: Transaction, claim: ExpenseClaim) =>
  tx.put(claims, claim.id, { ...claim, open: isClaimOpen(claim) });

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

/** Files a claim under a month of its expenses or trips. It stays there if they go, which costs one read. */
export async function fileClaimUnder(tx: Transaction, { id, userId }: ExpenseClaim, month: string) {
  const key = monthId(userId, month);
  const { claimIds = [] } = (await tx.get(months, key)) ?? {};
  if (!claimIds.includes(id)) tx.put(months, key, { userId, claimIds: [...claimIds, id] });
}

/** Other claims find its trips by its dates, when they look for a drive that is claimed twice. */
export const fileClaimByDates = (tx: Transaction, claim: ExpenseClaim) =>
  Promise.all(monthKeysIn([claim]).map((month) => fileClaimUnder(tx, claim, month)));

export async function claimIdsInMonths(db: Database, userId: string, wanted: string[]) {
  const filed = await db.getMany(
    months,
    wanted.map((month) => monthId(userId, month)),
  );
  return uniq(filed.flatMap(({ claimIds }) => claimIds));
}

/** Every claim of this person that has an expense in any of the months, and maybe some more. */
export async function listClaimsInMonths(db: Database, userId: string, wanted: string[], exceptId?: string) {
  const ids = (await claimIdsInMonths(db, userId, wanted)).filter((id) => id !== exceptId);
  return (await db.getMany(claims, ids)).map(claimOf);
}

export const hasAnyClaim = async (db: Database) => (await db.first(all({}))) !== null;

export const listApprovedClaims = async (db: Database) =>
  (await db.list(byStatus({ status: 'approved' }))).map(claimOf);

export const markClaimPaid = (tx: Transaction, claim: ExpenseClaim, payrollExportId: string) =>
  putClaim(tx, { ...claim, status: 'paid', payrollExportId });
