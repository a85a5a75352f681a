import type { Collection } from './Collection';
import type { Database } from './Database';

/**
 * Gets each document once, so what will probably be needed can be asked for early, in a round trip that is made
 * anyway. It does not see later writes, so it is for work that only reads.
 */
export function rememberingGets(db: Database): Database {
  const asked = new Map<string, Promise<unknown>>();
  function get<Doc>(collection: Collection<Doc>, id: string) {
    const key = `${collection.name}/${id}`;
    const answer = asked.get(key) ?? db.get(collection, id);
    asked.set(key, answer);
    return answer as Promise<Doc | null>;
  }
  return {
    ...db,
    get,
    getMany: async (collection, ids) =>
      (await Promise.all(ids.map((id) => get(collection, id)))).filter((doc) => doc !== null),
  };
}
