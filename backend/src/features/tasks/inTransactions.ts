import { type Database, inChunks, type Transaction } from '../../server';

const ITEMS_PER_TRANSACTION = 100;

/** Works through a list of any length, a part in each transaction. */
export async function inTransactions<Item>(
  db: Database,
  items: readonly Item[],
  work: (tx: Transaction, item: Item) => Promise<void>,
) {
  for (const part of inChunks(items, ITEMS_PER_TRANSACTION))
    await db.transaction((tx) => Promise.all(part.map((item) => work(tx, item))));
}
