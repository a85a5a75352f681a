import type { KeyValueStore } from '../services/core';
import { takeTurns } from './takeTurns';

/** Every key starts with the format of what it holds. A later format migrates these keys before it reads. */
const FORMAT = 'v1';

/** AsyncStorage makes each key a variable of one query, and up to Android 11 SQLite takes no more. */
const KEYS_PER_READ = 999;

/** JSON values under one prefix of the phone's storage. Writes land in the order that they were made. */
export interface Shelf {
  read<Value>(key: string): Promise<Value | null>;
  readAll<Value>(): Promise<Record<string, Value>>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  within(name: string): Shelf;
}

function shelfAt(storage: KeyValueStore, prefix: string): Shelf {
  const inTurn = takeTurns();

  return {
    read: async (key) => JSON.parse((await storage.getItem(prefix + key)) ?? 'null'),
    async readAll() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const entries: [string, string | null][] = [];
      while (keys.length)
        entries.push(...Object.entries(await storage.getMany(keys.splice(0, KEYS_PER_READ))));
      return Object.fromEntries(
        entries.flatMap(([key, json]) => (json ? [[key.slice(prefix.length), JSON.parse(json)]] : [])),
      );
    },
    write(key, value) {
      const json = JSON.stringify(value);
      return inTurn(() => storage.setItem(prefix + key, json));
    },
    remove: (key) => inTurn(() => storage.removeItem(prefix + key)),
    within: (name) => shelfAt(storage, `${prefix}${encodeURIComponent(name)}/`),
  };
}

/** What belongs to the phone, whoever is signed in. */
export const deviceShelf = (storage: KeyValueStore) => shelfAt(storage, `${FORMAT}/device/`);

export const accountShelf = (storage: KeyValueStore, accountId: string) =>
  shelfAt(storage, `${FORMAT}/accounts/`).within(accountId);
