import { openDatabase } from '@hourwell/backend/database/openDatabase';
import { defineCollection, defineQuery } from '@hourwell/backend/server/index';
import { beforeAll, expect, test } from 'vitest';
import { MemoryDocuments } from '../stand-ins/server/MemoryDocuments';
import { createOrganisation } from '../testing/createOrganisation';
import { watchStore } from '../testing/watchStore';

const notes = defineCollection('notes');
const byRank = defineQuery(notes, { where: ['owner'], orderBy: 'rank', descending: true });
const byTag = defineQuery(notes, { contains: 'tags', orderBy: 'rank' });
const NOTES = Array.from({ length: 80 }, (_, n) => ({
  id: `n${n}`,
  owner: `p${n % 40}`,
  rank: n % 9 === 0 ? null : n % 7,
  tags: [`t${n % 3}`],
}));
const everyOwner = [...new Set(NOTES.map(({ owner }) => owner))];
const putAll = (tx) => NOTES.forEach((note) => tx.put(notes, note.id, note));

let org, db;
beforeAll(async () => {
  org = await createOrganisation();
  ({ db } = await org.context());
  await db.transaction(putAll);
});

test('queries answered in memory agree with Firestore', async () => {
  const inMemory = openDatabase(new MemoryDocuments(), org.id);
  await inMemory.transaction(putAll);
  const queries = [
    byRank({ owner: everyOwner }),
    byRank({ owner: everyOwner }, { to: 3 }),
    byTag({ tags: 't0' }),
    byTag({ tags: 't1' }, { after: 2, before: 6 }),
  ];
  for (const query of queries) expect(await inMemory.list(query, 30)).toEqual(await db.list(query, 30));
});

test('pages hold each document once, also among equal values and past the limit on “in”', async () => {
  const seen = [];
  let cursor = null;
  do {
    const page = await db.page(byRank({ owner: everyOwner }), cursor, 7);
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.next;
  } while (cursor);
  expect(seen.sort()).toEqual(NOTES.map(({ id }) => id).sort());
  expect(await db.count(byRank({ owner: [...everyOwner, ...everyOwner] }))).toBe(80);
  expect(await db.list(byRank({ owner: [] }))).toEqual([]);
});

test('a transaction sees its own writes, and leaves none when it fails', async () => {
  let effects = 0;
  const attempt = db.transaction(async (tx) => {
    tx.delete(notes, 'n41');
    tx.put(notes, 'new', { id: 'new', owner: 'p1', rank: 0 });
    tx.afterCommit(() => (effects += 1));
    expect(await tx.get(notes, 'n41')).toBeNull();
    expect((await tx.list(byRank({ owner: 'p1' }), 2)).map(({ id }) => id)).toEqual(['n1', 'new']);
    throw new Error('Second thoughts');
  });
  await expect(attempt).rejects.toThrow('Second thoughts');
  expect((await db.list(byRank({ owner: 'p1' }))).map(({ id }) => id)).toEqual(['n41', 'n1']);
  expect(effects).toBe(0);
});

test('of two transactions on one document, neither change is lost', async () => {
  const add = () =>
    db.transaction(async (tx) => tx.put(notes, 'sum', { sum: ((await tx.get(notes, 'sum'))?.sum ?? 0) + 1 }));
  await Promise.all([add(), add()]);
  expect(await db.get(notes, 'sum')).toEqual({ sum: 2 });
});

test('gets that start together are one request', async () => {
  const { services } = org.server;
  const use = await watchStore(services, () =>
    openDatabase(services.documents, org.id).getMany(notes, ['n1', 'missing', 'n2']),
  );
  expect(use).toMatchObject({ requests: 1, reads: 3, result: [{ id: 'n1' }, { id: 'n2' }] });
});

test.each(['../people/anna', 'a/b/c', '..', '', '__name__'])(
  'the id “%s” stays inside its collection',
  async (id) => {
    expect(await db.get(notes, id)).toBeNull();
    await db.transaction((tx) => tx.put(notes, id, { id }));
    expect(await db.get(notes, id)).toEqual({ id });
  },
);

test('an older format is upgraded when read, and a newer one is never misread', async () => {
  const later = defineCollection('notes', [({ owner, ...rest }) => ({ ...rest, owners: [owner] })]);
  const upgraded = await db.get(later, 'n2');
  expect(upgraded).toEqual({ id: 'n2', owners: ['p2'], rank: 2, tags: ['t2'] });
  await db.transaction((tx) => tx.put(later, 'upgraded', { owners: ['p2'] }));
  expect(await db.get(later, 'upgraded')).toEqual({ owners: ['p2'] });
  await expect(db.get(notes, 'upgraded')).rejects.toThrow('has format 2');
});
