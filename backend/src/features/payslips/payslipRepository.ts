import type { Payslip } from '@hourwell/domain/payslips';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';

type StoredPayslip = Payslip & { userId: string };

const payslips = defineCollection<StoredPayslip>('payslips');
const latestFirst = defineQuery(payslips, { where: ['userId'], orderBy: 'payDate', descending: true });

const keyOf = (userId: string, id: string) => `${userId}:${id}`;
const plain = ({ userId, ...payslip }: StoredPayslip): Payslip => payslip;

export const pdfPathOf = (userId: string, id: string) => `payslips/${userId}/${id}.pdf`;

export async function findPayslip(db: Database, userId: string, id: string) {
  const stored = await db.get(payslips, keyOf(userId, id));
  return stored && plain(stored);
}

export async function pagePayslips(db: Database, userId: string, cursor: string | null) {
  const { items, next } = await db.page(latestFirst({ userId }), cursor);
  return { items: items.map(plain), next };
}

export const putPayslip = (tx: Transaction, userId: string, payslip: Payslip) =>
  tx.put(payslips, keyOf(userId, payslip.id), { ...payslip, userId });
