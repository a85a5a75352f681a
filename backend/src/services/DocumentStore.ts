export type Fields = Record<string, unknown>;
export type Scalar = string | number | boolean | null;

export interface StoredDocument {
  id: string;
  fields: Fields;
}

export type Filter =
  | { field: string; operator: '==' | 'array-contains' | '>=' | '>' | '<=' | '<'; value: Scalar }
  | { field: string; operator: 'in'; value: readonly Scalar[] };

/** Documents come by `orderBy` and then by id, both in the same direction. */
export interface StoreQuery {
  collection: string;
  filters: Filter[];
  orderBy: string | null;
  descending: boolean;
  /** The `orderBy` value, if there is one, and the id of the document to start after. */
  after?: Scalar[];
  limit?: number;
}

/** Null fields delete the document. */
export interface Write {
  path: string;
  fields: Fields | null;
}

export interface StoreReader {
  getAll(paths: readonly string[]): Promise<(Fields | null)[]>;
  query(query: StoreQuery): Promise<StoredDocument[]>;
  count(query: StoreQuery): Promise<number>;
}

/** What the server needs of Firestore. */
export interface DocumentStore extends StoreReader {
  /** Commits the writes that `work` returns if nothing it read has changed, and otherwise runs it again. */
  transaction(work: (reader: StoreReader) => Promise<Write[]>): Promise<void>;
}
