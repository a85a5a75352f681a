import type { DocumentStore, StoreReader, Write } from '@hourwell/backend/services/DocumentStore';
import type { ServerServices } from '@hourwell/backend/services/ServerServices';

export interface StoreUse {
  /** As Firestore bills them: a query costs at least one, and a count one for each thousand. */
  reads: number;
  writes: Write[];
  /** Calls to Firestore, commits included. */
  requests: number;
  /** Every document and collection that was read. */
  paths: string[];
}

/** Runs `work`, and tells what it did to the documents. Nothing else may use the services meanwhile. */
export async function watchStore<Result>(services: ServerServices, work: () => Promise<Result>) {
  const store = services.documents;
  const use: StoreUse = { reads: 0, writes: [], requests: 0, paths: [] };

  function noted<Answer>(paths: readonly string[], reads: number, answer: Answer) {
    use.requests += 1;
    use.reads += Math.max(1, reads);
    use.paths.push(...paths);
    return answer;
  }
  const watched = (reader: StoreReader): StoreReader => ({
    getAll: async (paths) => noted(paths, paths.length, await reader.getAll(paths)),
    query: (query) => reader.query(query).then((found) => noted([query.collection], found.length, found)),
    count: (query) =>
      reader.count(query).then((count) => noted([query.collection], Math.ceil(count / 1000), count)),
  });
  const documents: DocumentStore = {
    ...watched(store),
    async transaction(attempt) {
      let writes: Write[] = [];
      await store.transaction(async (reader) => (writes = await attempt(watched(reader))));
      use.requests += 1;
      use.writes.push(...writes);
    },
  };

  services.documents = documents;
  try {
    return { result: await work(), ...use };
  } finally {
    services.documents = store;
  }
}
