import { chunk } from 'es-toolkit';
import type { Database, Transaction } from '../../server';

const ITEMS_PER_TRANSACTION = 100;

/** Works through a list of any length, a part in each transaction. */
export async function inTransactions<Item>(
  db: Database,
  items: readonly Item[],
  work: (tx: Transaction, item: Item) => Promise<void>,
) {
  for (const part of chunk(items, ITEMS_PER_TRANSACTION))
    await db.transaction((tx) => Promise.all(part.map((item) => work(tx, item))));
}
