import type { Fields, StoredDocument, StoreQuery, StoreReader, Write } from '../services/DocumentStore';
import { selectDocuments } from './selectDocuments';

/** Holds writes back, and answers reads as if they had been made. Nothing is fetched twice. */
export class PendingWrites implements StoreReader {
  /** Each document as it was in the store when it was read. */
  readonly seen = new Map<string, Fields | null>();
  readonly effects: (() => unknown)[] = [];
  private readonly byCollection = new Map<string, Map<string, Fields | null>>();
  private readonly answers = new Map<string, Promise<StoredDocument[]>>();
  private readonly store: StoreReader;

  constructor(store: StoreReader) {
    this.store = store;
  }

  write(collection: string, id: string, fields: Fields | null) {
    this.byCollection.set(collection, (this.byCollection.get(collection) ?? new Map()).set(id, fields));
  }

  writes(): Write[] {
    return [...this.byCollection].flatMap(([collection, documents]) =>
      [...documents].map(([id, fields]) => ({ path: `${collection}/${id}`, fields })),
    );
  }

  async getAll(paths: readonly string[]) {
    const unread = [...new Set(paths)].filter(
      (path) => !this.seen.has(path) && this.written(path) === undefined,
    );
    if (unread.length > 0) {
      const found = await this.store.getAll(unread);
      unread.forEach((path, index) => this.seen.set(path, found[index] ?? null));
    }
    return paths.map((path) => {
      const written = this.written(path);
      return written === undefined ? (this.seen.get(path) ?? null) : written;
    });
  }

  async query(query: StoreQuery) {
    const written = new Map(this.byCollection.get(query.collection));
    // Each pending write can push one stored document out of the answer.
    const stored = await this.askOnce({ ...query, limit: query.limit && query.limit + written.size });
    for (const { id, fields } of stored) this.seen.set(`${query.collection}/${id}`, fields);
    if (written.size === 0) return stored;
    const changed = [...written].flatMap(([id, fields]) => (fields ? [{ id, fields }] : []));
    return selectDocuments([...stored.filter(({ id }) => !written.has(id)), ...changed], query);
  }

  async count(query: StoreQuery) {
    return this.byCollection.has(query.collection)
      ? (await this.query(query)).length
      : this.store.count(query);
  }

  private askOnce(query: StoreQuery) {
    const key = JSON.stringify(query);
    const answer = this.answers.get(key) ?? this.store.query(query);
    this.answers.set(key, answer);
    return answer;
  }

  private written(path: string) {
    const cut = path.lastIndexOf('/');
    return this.byCollection.get(path.slice(0, cut))?.get(path.slice(cut + 1));
  }
}
