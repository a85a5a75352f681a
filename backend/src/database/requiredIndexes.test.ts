import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { format } from 'prettier';
import { expect, test } from 'vitest';
import { definedCollections } from './Collection';
import { definedQueries } from './Query';
import { requiredIndexes } from './requiredIndexes';

const root = join(import.meta.dirname, '..');
const sources = readdirSync(root, { recursive: true })
  .filter((path) => /(?<!\.test)\.ts$/.test(path) && !path.startsWith('database'))
  .map((path) => ({ path, code: readFileSync(join(root, path), 'utf8') }));

for (const { path } of sources.filter(({ code }) => /define(Query|Collection)[<(]/.test(code)))
  await import(join(root, path));

test('firestore.indexes.json has the index of every query (`npm run test:unit -- Indexes -u` rewrites it)', async () => {
  const indexes = requiredIndexes(
    definedCollections.map(({ name }) => name),
    definedQueries,
  );
  const text = await format(JSON.stringify(indexes), { parser: 'json', printWidth: 110 });
  await expect(text).toMatchFileSnapshot('../../firestore.indexes.json');
});

test('no query is made in any other way than by a declaration at module level', () => {
  expect(sources.flatMap(({ code }) => code.match(/defineQuery[<(]/g) ?? [])).toHaveLength(
    definedQueries.length,
  );
  const knowFirestore = sources.filter(({ code }) => code.includes('firebase-admin/firestore'));
  expect(knowFirestore.filter(({ path }) => !path.startsWith('adapters'))).toEqual([]);
});

test('no two features use the same collection', () => {
  const names = definedCollections.map(({ name }) => name);
  expect(names).toEqual([...new Set(names)]);
});

test('a query on several fields gets a composite index, and one on a single field keeps that field indexed', () => {
  const { indexes, fieldOverrides } = requiredIndexes(
    ['trips'],
    [
      { collection: 'trips', where: ['userId'], orderBy: 'date', descending: true },
      { collection: 'trips', where: ['claimId'] },
      { collection: 'trips' },
    ],
  );
  expect(indexes.map(({ fields }) => fields)).toEqual([
    [
      { fieldPath: 'userId', order: 'ASCENDING' },
      { fieldPath: 'date', order: 'DESCENDING' },
    ],
  ]);
  expect(fieldOverrides).toEqual([
    { collectionGroup: 'trips', fieldPath: '*', indexes: [] },
    {
      collectionGroup: 'trips',
      fieldPath: 'claimId',
      indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION' }],
    },
  ]);
});
