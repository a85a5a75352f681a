import type { QueryShape } from './Query';

type IndexField = { fieldPath: string } & (
  { order: 'ASCENDING' | 'DESCENDING' } | { arrayConfig: 'CONTAINS' }
);

const fieldsOf = ({ where = [], contains, orderBy, descending }: QueryShape): IndexField[] => [
  ...(contains ? [{ fieldPath: contains, arrayConfig: 'CONTAINS' } as const] : []),
  ...where.toSorted().map((fieldPath) => ({ fieldPath, order: 'ASCENDING' }) as const),
  ...(orderBy || descending
    ? [{ fieldPath: orderBy ?? '__name__', order: descending ? 'DESCENDING' : 'ASCENDING' } as const]
    : []),
];

/** Each once, in an order that does not depend on which module loaded first. */
const distinct = <Item>(items: Item[]): Item[] =>
  [...new Set(items.map((item) => JSON.stringify(item)))].sort().map((text) => JSON.parse(text));

/**
 * The content of `firestore.indexes.json`. Every other field is left unindexed: Firestore would otherwise
 * index each row of a report, and an indexed time limits its whole collection to 500 writes a second.
 */
export function requiredIndexes(collections: string[], queries: (QueryShape & { collection: string })[]) {
  const needed = queries.map((query) => ({
    collectionGroup: query.collection,
    queryScope: 'COLLECTION',
    fields: fieldsOf(query),
  }));
  const singles = needed.flatMap(({ collectionGroup, fields: [field, second] }) =>
    field && !second ? [{ collectionGroup, ...field }] : [],
  );
  const modesOf = (wanted: (typeof singles)[number]) =>
    singles.flatMap(({ collectionGroup, fieldPath, ...mode }) =>
      collectionGroup === wanted.collectionGroup && fieldPath === wanted.fieldPath
        ? [{ ...mode, queryScope: 'COLLECTION' }]
        : [],
    );

  return {
    indexes: distinct(needed.filter(({ fields }) => fields.length > 1)),
    fieldOverrides: distinct([
      ...collections.map((collectionGroup) => ({ collectionGroup, fieldPath: '*', indexes: [] })),
      ...singles.map((single) => ({
        collectionGroup: single.collectionGroup,
        fieldPath: single.fieldPath,
        indexes: distinct(modesOf(single)),
      })),
    ]),
  };
}
