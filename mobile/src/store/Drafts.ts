import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Shelf } from './Shelf';
import { unlessDiskFails } from './deviceRefusal';

/** Small values of one person that are read at once and survive a restart and an expired sign-in. */
export interface Drafts {
  store: StoreApi<Record<string, unknown>>;
  get<Value>(key: string): Value | null;
  /** Shows at once; resolves when it is on disk. */
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

export async function openDrafts(shelf: Shelf): Promise<Drafts> {
  const stored = await shelf.readAll();
  const store = createStore(() => stored);
  return {
    store,
    get: <Value>(key: string) => (store.getState()[key] ?? null) as Value | null,
    set(key, value) {
      store.setState({ [key]: value });
      return unlessDiskFails(shelf.write(key, value));
    },
    remove(key) {
      store.setState(({ [key]: _removed, ...rest }) => rest, true);
      return unlessDiskFails(shelf.remove(key));
    },
  };
}
