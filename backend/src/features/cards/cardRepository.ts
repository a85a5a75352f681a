import type { DateRange } from '@hourwell/domain/calendar';
import type { CardTransaction } from '@hourwell/domain/cards';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';

const transactions = defineCollection<CardTransaction>('cardTransactions');

const newest = defineQuery(transactions, {
  where: ['userId', 'matchedExpenseId'],
  orderBy: 'date',
  descending: true,
});

export const findCardTransaction = (db: Database, id: string) => db.get(transactions, id);

export const putCardTransaction = (tx: Transaction, transaction: CardTransaction) =>
  tx.put(transactions, transaction.id, transaction);

export const pageUnmatched = (db: Database, userId: string, cursor: string | null) =>
  db.page(newest({ userId, matchedExpenseId: null }), cursor);

export const countUnmatched = (db: Database, userId: string) =>
  db.count(newest({ userId, matchedExpenseId: null }));

export const listUnmatchedIn = (db: Database, userId: string, { from, to }: DateRange) =>
  db.list(newest({ userId, matchedExpenseId: null }, { from, to }));

/** Makes a transaction unmatched again. */
export async function releaseCardTransaction(tx: Transaction, id: string) {
  const transaction = await findCardTransaction(tx, id);
  if (transaction) putCardTransaction(tx, { ...transaction, matchedExpenseId: null, claimId: null });
}
