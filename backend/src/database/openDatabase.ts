import DataLoader from 'dataloader';
import { sum } from 'es-toolkit';
import type { DocumentStore, StoreQuery, StoreReader } from '../services/DocumentStore';
import type { Collection } from './Collection';
import { cursorAt, positionAt } from './cursor';
import type { Database, Transaction } from './Database';
import { PendingWrites } from './PendingWrites';
import type { Query } from './Query';
import { positionOf, selectDocuments } from './selectDocuments';

const PAGE_SIZE = 25;
/** Firestore's limit on the combinations of `in` values in one query. */
const MAX_ALTERNATIVES = 30;

export const ORGANISATIONS = 'organisations';
export const organisationPath = (organisationId: string) => `${ORGANISATIONS}/${organisationId}`;

const collectionPath = (organisationId: string, { name }: Collection<unknown>) =>
  `${organisationPath(organisationId)}/${name}`;

/** No id, whatever it holds, can reach outside its collection or be one that Firestore reserves. */
const storedId = (id: string) => encodeURIComponent(id).replace(/^(?=[._]|$)/, '%');

/** The same query as several that each keep within Firestore's limit; none if a list of values is empty. */
function withinLimit(query: StoreQuery): StoreQuery[] {
  const lists = query.filters.filter((filter) => filter.operator === 'in');
  const alternatives = lists.reduce((product, { value }) => product * value.length, 1);
  if (alternatives <= MAX_ALTERNATIVES) return alternatives === 0 ? [] : [query];
  const longest = lists.reduce((a, b) => (a.value.length > b.value.length ? a : b));
  const half = Math.ceil(longest.value.length / 2);
  return [longest.value.slice(0, half), longest.value.slice(half)].flatMap((value) =>
    withinLimit({
      ...query,
      filters: query.filters.map((filter) => (filter === longest ? { ...longest, value } : filter)),
    }),
  );
}

function readsFrom(reader: StoreReader, organisationId: string): Omit<Database, 'transaction'> {
  const loader = new DataLoader((paths: readonly string[]) => reader.getAll(paths), {
    cache: false,
    maxBatchSize: 500,
  });
  const scoped = (query: Query<unknown>) => ({
    ...query,
    collection: collectionPath(organisationId, query.collection),
  });

  async function run(query: StoreQuery) {
    const parts = await Promise.all(withinLimit(query).map((part) => reader.query(part)));
    return parts.length > 1 ? selectDocuments(parts.flat(), query) : parts.flat();
  }

  async function get<Doc>(collection: Collection<Doc>, id: string) {
    const stored = await loader.load(`${collectionPath(organisationId, collection)}/${storedId(id)}`);
    return stored && collection.fromStored(stored);
  }

  const list = async <Doc>(query: Query<Doc>, limit?: number) =>
    (await run({ ...scoped(query), limit })).map(({ fields }) => query.collection.fromStored(fields));

  return {
    get,
    list,
    getMany: async (collection, ids) =>
      (await Promise.all(ids.map((id) => get(collection, id)))).filter((doc) => doc !== null),
    first: async (query) => (await list(query, 1))[0] ?? null,
    async page(query, cursor, size = PAGE_SIZE) {
      const after = cursor === null ? undefined : positionAt(cursor, query.orderBy);
      const found = await run({ ...scoped(query), after, limit: size + 1 });
      const last = found.length > size ? found[size - 1] : null;
      return {
        items: found.slice(0, size).map(({ fields }) => query.collection.fromStored(fields)),
        next: last ? cursorAt(positionOf(last, query.orderBy)) : null,
      };
    },
    count: async (query) =>
      sum(await Promise.all(withinLimit(scoped(query)).map((part) => reader.count(part)))),
  };
}

/** A transaction that collects into `pending`. Whoever made `pending` commits it. */
export function transactionOver(pending: PendingWrites, organisationId: string): Transaction {
  const tx: Transaction = {
    ...readsFrom(pending, organisationId),
    put: (collection, id, doc) =>
      pending.write(collectionPath(organisationId, collection), storedId(id), collection.toStored(doc)),
    delete: (collection, id) => pending.write(collectionPath(organisationId, collection), storedId(id), null),
    afterCommit: (effect) => pending.effects.push(effect),
    transaction: async (work) => work(tx),
  };
  return tx;
}

export function openDatabase(store: DocumentStore, organisationId: string): Database {
  return {
    ...readsFrom(store, organisationId),
    async transaction<Result>(work: (tx: Transaction) => Result | Promise<Result>) {
      let lastAttempt!: { pending: PendingWrites; result: Result };
      await store.transaction(async (reader) => {
        const pending = new PendingWrites(reader);
        lastAttempt = { pending, result: await work(transactionOver(pending, organisationId)) };
        return pending.writes();
      });
      await Promise.all(lastAttempt.pending.effects.map((effect) => effect()));
      return lastAttempt.result;
    },
  };
}
