import { isDeepStrictEqual } from 'node:util';
import { chunk } from 'es-toolkit';
import type { PendingWrites } from '../database/PendingWrites';
import { OperatorError } from '../server/OperatorError';
import type { DocumentStore, Fields, Write } from '../services/DocumentStore';
import type { ImportReport } from './ImportReport';

const DOCUMENTS_PER_COMMIT = 400;

export interface Change extends Write {
  before: Fields | null;
}

/** The pending writes that would make a difference. */
export async function changesOf(store: DocumentStore, pending: PendingWrites): Promise<Change[]> {
  const writes = pending.writes();
  const before = new Map(pending.seen);
  const unread = writes.map(({ path }) => path).filter((path) => !before.has(path));
  for (const paths of chunk(unread, DOCUMENTS_PER_COMMIT)) {
    const found = await store.getAll(paths);
    paths.forEach((path, index) => before.set(path, found[index] ?? null));
  }
  return writes
    .map((write) => ({ ...write, before: before.get(write.path) ?? null }))
    .filter((change) => !isDeepStrictEqual(change.before, change.fields));
}

export function countChanges(changes: Change[]): ImportReport['changes'] {
  const counts: ImportReport['changes'] = {};
  for (const { path, before, fields } of changes) {
    const ofCollection = (counts[path.split('/').at(-2) ?? ''] ??= { added: 0, changed: 0, removed: 0 });
    ofCollection[!before ? 'added' : fields ? 'changed' : 'removed'] += 1;
  }
  return counts;
}

/** Never overwrites what someone saved in the app after the import read it. */
export async function storeChanges(store: DocumentStore, changes: Change[]) {
  for (const some of chunk(changes, DOCUMENTS_PER_COMMIT))
    await store.transaction(async (reader) => {
      const current = await reader.getAll(some.map(({ path }) => path));
      const overtaken = some.find(
        ({ before, fields }, index) =>
          ![before, fields].some((known) => isDeepStrictEqual(known, current[index])),
      );
      if (overtaken)
        throw new OperatorError(`${overtaken.path} changed during the import. Run it again to finish.`);
      return some;
    });
}
