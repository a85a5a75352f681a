import type { Page } from '@hourwell/domain/input';
import type { Collection } from './Collection';
import type { Query } from './Query';

/** One organisation's documents. Nothing reached through it belongs to another. */
export interface Database {
  /** Gets that start together, as in one `Promise.all`, share a round trip. */
  get<Doc>(collection: Collection<Doc>, id: string): Promise<Doc | null>;
  /** The documents that exist, in the order of their ids. */
  getMany<Doc>(collection: Collection<Doc>, ids: readonly string[]): Promise<Doc[]>;
  list<Doc>(query: Query<Doc>, limit?: number): Promise<Doc[]>;
  first<Doc>(query: Query<Doc>): Promise<Doc | null>;
  page<Doc>(query: Query<Doc>, cursor: string | null, size?: number): Promise<Page<Doc>>;
  count<Doc>(query: Query<Doc>): Promise<number>;
  /** All or nothing. `work` runs again after a conflict. Inside a transaction it joins that one. */
  transaction<Result>(work: (tx: Transaction) => Result | Promise<Result>): Promise<Result>;
}

/** Writes are held until the commit, so reads may follow them, and see them. */
export interface Transaction extends Database {
  put<Doc>(collection: Collection<Doc>, id: string, doc: NoInfer<Doc>): void;
  delete<Doc>(collection: Collection<Doc>, id: string): void;
  /** For what cannot be undone, such as deleting a file. */
  afterCommit(effect: () => unknown): void;
}
