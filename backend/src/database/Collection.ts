import type { Fields } from '../services/DocumentStore';

/** Turns a document of one format version into the next. */
export type Upgrade = (stored: Fields) => Fields;

export interface Collection<Doc> {
  name: string;
  fromStored(stored: Fields): Doc;
  toStored(doc: Doc): Fields;
}

/** Every collection that the loaded repositories have defined. */
export const definedCollections: Collection<unknown>[] = [];

/** A document's format version starts at 1, and each upgrade added to the list raises it by one. */
export function defineCollection<Doc extends object>(
  name: string,
  upgrades: Upgrade[] = [],
): Collection<Doc> {
  const current = upgrades.length + 1;
  const collection: Collection<Doc> = {
    name,
    fromStored({ formatVersion, ...fields }) {
      if (typeof formatVersion !== 'number' || formatVersion > current)
        throw new Error(
          `A document in ${name} has format ${formatVersion}; this release reads up to ${current}`,
        );
      return upgrades.slice(formatVersion - 1).reduce((older, upgrade) => upgrade(older), fields) as Doc;
    },
    toStored: (doc) => JSON.parse(JSON.stringify({ ...doc, formatVersion: current })),
  };
  definedCollections.push(collection);
  return collection;
}
