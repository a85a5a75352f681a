import type { Instant } from '@hourwell/domain/calendar';
import type { Receipt, ReadingAllowance } from '@hourwell/domain/receipts';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';

export interface StoredReceipt extends Receipt {
  userId: string;
  imageHash: string;
  purchaseKey: string | null;
  /** When each try at reading it began. */
  readingTries: Instant[];
}

const MOST_ALIKE = 20;

const receipts = defineCollection<StoredReceipt>('receipts');
const byExpense = defineQuery(receipts, {
  where: ['userId', 'expenseId'],
  orderBy: 'takenAt',
  descending: true,
});
const byImage = defineQuery(receipts, { where: ['userId', 'imageHash'] });
const byPurchase = defineQuery(receipts, { where: ['userId', 'purchaseKey'] });

/** One for each user, under their id. */
const allowances = defineCollection<ReadingAllowance>('readingAllowances');

export const findReceipt = (db: Database, id: string) => db.get(receipts, id);

export const putReceipt = (tx: Transaction, receipt: StoredReceipt) => tx.put(receipts, receipt.id, receipt);

export const removeReceipt = (tx: Transaction, id: string) => tx.delete(receipts, id);

export const pageInboxReceipts = (db: Database, userId: string, cursor: string | null) =>
  db.page(byExpense({ userId, expenseId: null }), cursor);

export const countInboxReceipts = (db: Database, userId: string) =>
  db.count(byExpense({ userId, expenseId: null }));

/** The user's receipts with this image or with this date and total, oldest first. */
export async function listReceiptsLike(
  db: Database,
  { userId, imageHash, purchaseKey }: Pick<StoredReceipt, 'userId' | 'imageHash' | 'purchaseKey'>,
) {
  const [sameImage, samePurchase] = await Promise.all([
    db.list(byImage({ userId, imageHash }), MOST_ALIKE),
    purchaseKey ? db.list(byPurchase({ userId, purchaseKey }), MOST_ALIKE) : [],
  ]);
  return [...sameImage, ...samePurchase.filter((receipt) => receipt.imageHash !== imageHash)].sort(
    (a, b) => a.takenAt - b.takenAt,
  );
}

export const findReadingAllowance = (db: Database, userId: string) => db.get(allowances, userId);

export const putReadingAllowance = (tx: Transaction, userId: string, allowance: ReadingAllowance) =>
  tx.put(allowances, userId, allowance);
