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

const isScalar = (value: unknown) => typeof value !== 'object' || value === null;
const isFlat = (value: unknown) => isScalar(value) || (Array.isArray(value) && value.every(isScalar));

const withNested = (fields: object, convert: (nested: { json: string }) => unknown): Fields =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, isFlat(value) ? value : convert(value)]),
  );

// No query looks inside a nested value, and Firestore moves one text far faster than a deep map.
const pack = (doc: object) =>
  withNested(JSON.parse(JSON.stringify(doc)), (nested) => ({ json: JSON.stringify(nested) }));
const unpack = (stored: Fields) => withNested(stored, ({ json }) => JSON.parse(json));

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
      return upgrades
        .slice(formatVersion - 1)
        .reduce((older, upgrade) => upgrade(older), unpack(fields)) as Doc;
    },
    toStored: (doc) => ({ ...pack(doc), formatVersion: current }),
  };
  definedCollections.push(collection);
  return collection;
}
