import { FieldPath, type Firestore, type Query, type Transaction } from 'firebase-admin/firestore';
import type { DocumentStore, StoreQuery, StoreReader } from '../services/DocumentStore';

function queryOf(
  firestore: Firestore,
  { collection, filters, orderBy, descending, after, limit }: StoreQuery,
) {
  const direction = descending ? 'desc' : 'asc';
  let query: Query = firestore.collection(collection);
  for (const { field, operator, value } of filters) query = query.where(field, operator, value);
  if (orderBy) query = query.orderBy(orderBy, direction);
  query = query.orderBy(FieldPath.documentId(), direction);
  if (after) query = query.startAfter(...after);
  return limit === undefined ? query : query.limit(limit);
}

const readerOf = (firestore: Firestore, transaction?: Transaction): StoreReader => ({
  async getAll(paths) {
    const snapshots = await (transaction ?? firestore).getAll(...paths.map((path) => firestore.doc(path)));
    return snapshots.map((snapshot) => snapshot.data() ?? null);
  },
  async query(asked) {
    const query = queryOf(firestore, asked);
    const { docs } = await (transaction ? transaction.get(query) : query.get());
    return docs.map((snapshot) => ({ id: snapshot.id, fields: snapshot.data() }));
  },
  async count(asked) {
    const query = queryOf(firestore, asked).count();
    return (await (transaction ? transaction.get(query) : query.get())).data().count;
  },
});

export const firestoreDocuments = (firestore: Firestore): DocumentStore => ({
  ...readerOf(firestore),
  transaction: (work) =>
    firestore.runTransaction(async (transaction) => {
      for (const { path, fields } of await work(readerOf(firestore, transaction))) {
        if (fields) transaction.set(firestore.doc(path), fields);
        else transaction.delete(firestore.doc(path));
      }
    }),
});
