import { applyForAbsence } from '@hourwell/api/absence';
import { listColleagues } from '@hourwell/api/colleagues';
import { syncPunches } from '@hourwell/api/punch';
import { decideTask, listTasks } from '@hourwell/api/tasks';
import { beforeEach, expect, test } from 'vitest';
import { createOrganisation } from '../testing/createOrganisation';

const names = {
  anna: 'Anna Ek',
  bo: 'Bo Ek',
  cia: 'Cia Åberg',
  rolf: 'Rolf Berg',
  maria: 'Maria Alm',
  olof: 'Olof Alm',
};

let org;
beforeEach(async () => {
  const people = Object.fromEntries(Object.entries(names).map(([key, name]) => [key, { name }]));
  org = await createOrganisation({ now: '2026-03-02 10:00', people });
});

const list = (input = {}) => org.as('olof').call(listColleagues, input);
const statusOf = async (person) => (await list({ search: names[person] })).items[0]?.status ?? null;
const punch = (person, type) =>
  org.as(person).call(syncPunches, { punches: [{ id: `${person}-${type}`, type, at: org.now() }] });

const apply = (person, typeId) =>
  org.as(person).call(applyForAbsence, {
    id: person,
    typeId,
    from: '2026-03-02',
    to: '2026-03-06',
    comment: 'Migraine',
    acceptsUnpaid: true,
  });

async function approveAll() {
  for (const { id, revision } of (await org.as('maria').call(listTasks, {})).items) {
    await org.as('maria').call(decideTask, { id, revision, outcome: 'approved' });
  }
}

test('the answer holds name, status and the end of a vacation, and nothing else', async () => {
  await apply('anna', 'parental');
  await apply('bo', 'vacation');
  await apply('cia', 'sick');
  expect(await statusOf('cia')).toBe('at_work');
  await approveAll();

  expect(await list()).toStrictEqual({
    items: [
      { name: 'Maria Alm', status: 'at_work', until: null },
      { name: 'Olof Alm', status: 'at_work', until: null },
      { name: 'Cia Åberg', status: 'sick', until: null },
      { name: 'Bo Ek', status: 'vacation', until: '2026-03-06' },
      { name: 'Anna Ek', status: 'other_absence', until: null },
    ],
    next: null,
  });
  expect((await list({ search: 'EK', status: 'vacation' })).items).toMatchObject([{ name: 'Bo Ek' }]);
});

test('hiding sickness takes effect at once, and the filter does not give it away', async () => {
  await apply('cia', 'sick');
  await approveAll();
  expect(await statusOf('cia')).toBe('sick');
  await org.import({ settings: { colleagues: { sickAsOtherAbsence: true } } });

  expect(await statusOf('cia')).toBe('other_absence');
  expect((await list({ status: 'sick' })).items).toEqual([]);
});

test('a punch shows at once', async () => {
  expect(await statusOf('rolf')).toBeNull();
  await punch('rolf', 'in');
  expect(await statusOf('rolf')).toBe('at_work');
  org.setTime('2026-03-02 11:00');
  await punch('rolf', 'out');
  expect(await statusOf('rolf')).toBeNull();
});

test('a forgotten punch-out does not keep someone at work all the next day', async () => {
  await punch('rolf', 'in');
  org.setTime('2026-03-03 01:59');
  expect(await statusOf('rolf')).toBe('at_work');
  org.setTime('2026-03-03 02:00');
  expect(await statusOf('rolf')).toBeNull();
});

test('the list follows imported shifts and the clock, and leaves out those off duty', async () => {
  await org.import({
    files: { 'shifts.csv': [{ person: 'rolf', date: '2026-03-02', start: '09:00', end: '19:00' }] },
  });
  expect(await statusOf('rolf')).toBe('at_work');
  org.setTime('2026-03-02 18:00');
  expect((await list()).items).toMatchObject([{ name: 'Rolf Berg' }]);
  org.setTime('2026-04-03 10:00');
  expect((await list()).items, 'on Good Friday').toEqual([]);
});

test('a deactivated person leaves the list', async () => {
  await org.import({ people: { anna: { active: false } } });
  expect(await statusOf('anna')).toBeNull();
});

test('the scheduled run brings a large organisation up to date, and its pages hold everyone once', async () => {
  org.setTime('2026-03-02 20:00');
  const people = Array.from({ length: 130 }, (_, index) => [
    `p${index}`,
    { name: `Eva Berg ${index % 100}` },
  ]);
  await org.import({ people: Object.fromEntries(people) });
  org.setTime('2026-03-03 08:00');
  await org.runScheduled();

  const found = [];
  let cursor = null;
  do {
    const page = await list({ search: 'eva', cursor });
    found.push(...page.items.map(({ name }) => name));
    cursor = page.next;
  } while (cursor);
  expect(found).toEqual(people.map(([, { name }]) => name).sort());
});
