import type { Accounts, KeyValueStore, PrivateFiles } from '@hourwell/mobile/src/services/core';

/** A phone's storage and files in memory. While `disk.full` is set, every write fails. */
export function memoryDisk() {
  const disk = { full: false };
  const values = new Map<string, string>();
  const contents = new Map<string, string>();
  const writeTo = (map: Map<string, string>) => async (key: string, value: string) => {
    if (disk.full) throw new Error('No space left on device');
    map.set(key, value);
  };
  const pathsUnder = (folder: string) => [...contents.keys()].filter((path) => path.startsWith(`${folder}/`));

  const storage: KeyValueStore = {
    getItem: async (key) => values.get(key) ?? null,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: writeTo(values),
    removeItem: async (key) => void values.delete(key),
  };
  const files: PrivateFiles = {
    write: writeTo(contents),
    read: async (path) => contents.get(path) ?? Promise.reject(new Error(`No such file: ${path}`)),
    remove: async (path) => [path, ...pathsUnder(path)].forEach((each) => contents.delete(each)),
    list: async (folder) => pathsUnder(folder).map((path) => path.slice(folder.length + 1)),
    uri: async (path) => `file:///${path}`,
  };
  return { disk, storage, files };
}

/** Accounts whose custom token, ID token and id are all the same word. */
export function memoryAccounts(signedIn: string | null): Accounts {
  const listeners = new Set<(accountId: string | null) => void>();
  async function become(accountId: string | null) {
    signedIn = accountId;
    listeners.forEach((listener) => listener(accountId));
  }
  return {
    onChange(listener) {
      listeners.add(listener);
      listener(signedIn);
      return () => listeners.delete(listener);
    },
    signIn: become,
    signOut: async (accountId) => (accountId === signedIn ? become(null) : undefined),
    idToken: async (accountId) => (accountId === signedIn ? accountId : null),
  };
}
