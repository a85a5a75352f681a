import { isDeepStrictEqual } from 'node:util';
import { chunk, sortBy } from 'es-toolkit';
import type { PendingWrites } from '../database/PendingWrites';
import { OperatorError } from '../server/OperatorError';
import type { DocumentStore, Fields, Write } from '../services/DocumentStore';
import type { ImportReport } from './ImportReport';

const DOCUMENTS_PER_COMMIT = 400;

/**
 * An import that is run again passes over what it finds done in these collections. So each is stored after all that
 * follows from it: a roster after its mark on the balances, a withdrawn shift after the denial of its requests.
 */
const STORED_LAST = ['tasks', 'shiftRequests', 'openShifts', 'rosters', 'adjustments', 'payslips'];

const collectionOf = (path: string) => path.split('/').at(-2) ?? '';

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
    const ofCollection = (counts[collectionOf(path)] ??= { added: 0, changed: 0, removed: 0 });
    ofCollection[!before ? 'added' : fields ? 'changed' : 'removed'] += 1;
  }
  return counts;
}

/** Never overwrites what someone saved in the app after the import read it. */
export async function storeChanges(store: DocumentStore, changes: Change[]) {
  const ordered = sortBy(changes, [({ path }) => STORED_LAST.indexOf(collectionOf(path))]);
  for (const some of chunk(ordered, DOCUMENTS_PER_COMMIT))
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
