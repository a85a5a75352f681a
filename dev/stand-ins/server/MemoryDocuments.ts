import { selectDocuments } from '@hourwell/backend/database/selectDocuments';
import type {
  DocumentStore,
  Fields,
  StoreQuery,
  StoreReader,
  Write,
} from '@hourwell/backend/services/DocumentStore';

const MAX_DOCUMENT_BYTES = 1_000_000;

const copyOf = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

const split = (path: string) =>
  [path.slice(0, path.lastIndexOf('/')), path.slice(path.lastIndexOf('/') + 1)] as const;

/** Firestore without the emulator: for screen tests, and for making months of history in seconds. */
export class MemoryDocuments implements DocumentStore {
  private readonly collections = new Map<string, Map<string, Fields>>();
  private lastTransaction: Promise<unknown> = Promise.resolve();

  async getAll(paths: readonly string[]) {
    return copyOf(
      paths.map(split).map(([collection, id]) => this.collections.get(collection)?.get(id) ?? null),
    );
  }

  async query(query: StoreQuery) {
    const documents = [...(this.collections.get(query.collection) ?? [])].map(([id, fields]) => ({
      id,
      fields,
    }));
    return copyOf(selectDocuments(documents, query));
  }

  async count(query: StoreQuery) {
    return (await this.query(query)).length;
  }

  /** Transactions take turns, so none ever conflicts. */
  transaction(work: (reader: StoreReader) => Promise<Write[]>) {
    const done = this.lastTransaction.then(async () => this.commit(await work(this)));
    this.lastTransaction = done.catch(() => null);
    return done;
  }

  everything(): Write[] {
    return [...this.collections].flatMap(([collection, documents]) =>
      [...documents].map(([id, fields]) => ({ path: `${collection}/${id}`, fields })),
    );
  }

  private commit(writes: Write[]) {
    const refused = writes.find(({ fields }) => JSON.stringify(fields).length > MAX_DOCUMENT_BYTES);
    if (refused) throw new Error(`Firestore would refuse ${refused.path}: it is too large`);
    for (const { path, fields } of writes) {
      const [collection, id] = split(path);
      const documents = this.collections.get(collection) ?? new Map<string, Fields>();
      this.collections.set(collection, documents);
      if (fields) documents.set(id, copyOf(fields));
      else documents.delete(id);
    }
  }
}
