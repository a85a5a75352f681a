import { readFileSync } from 'node:fs';
import { listPeople } from '@hourwell/backend/features/people/peopleRepository';
import { describeNote } from '@hourwell/backend/importing/ImportReport';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { fromRoot } from '../stack/Stack';
import { createMemoryOrganisation } from '../testing/createMemoryOrganisation';
import { createOrganisation } from '../testing/createOrganisation';
import { watchStore } from '../testing/watchStore';

const NOW = '2027-03-10 10:00';
const CLEAN = readFileSync(fromRoot('docs/example-organisation/people.csv'), 'utf8');
const HEADINGS = 'Employee number,Name,E-mail,Manager,Hired,Reporting mode,Monday';

const peopleOf = async (org) => listPeople((await org.context()).db);
const personOf = async (org, id) => (await peopleOf(org)).find((person) => person.id === id);
const tryPeople = (org, content, options) => org.tryImport({ files: { 'people.csv': content } }, options);
const errorsOf = async (content) =>
  (await tryPeople(await createMemoryOrganisation({ now: NOW }), content)).errors.map(describeNote);

test('people get their manager, staff and dated terms, and a repeat changes nothing', async () => {
  const org = await createOrganisation({ now: NOW });
  expect(await tryPeople(org, CLEAN)).toMatchObject({
    errors: [],
    warnings: [],
    changes: { people: { added: 4 } },
  });

  expect(await personOf(org, '2')).toMatchObject({
    role: 'admin',
    managerOf: ['1', '3', '4'],
    terms: [{ minutesPerWeek: 38 * 60 }],
  });
  expect(await personOf(org, '3')).toMatchObject({
    name: 'Åsa Norén',
    managerId: '2',
    balancesFrom: '2027-03-01',
    terms: [
      { from: '2020-01-13', daysPerWeek: 5, minutesPerWeek: 2400 },
      { from: '2026-09-01', daysPerWeek: 4, minutesPerWeek: 1920 },
    ],
  });
  expect((await personOf(org, '4')).terms).toMatchObject([
    { pattern: null, daysPerWeek: 4.5, minutesPerWeek: 2295 },
  ]);

  org.setTime('2027-06-01');
  expect((await tryPeople(org, CLEAN)).changes).toEqual({});
});

describe('a file as people save it gives the same people as the clean one', () => {
  const swedish = CLEAN.replaceAll(',', ';')
    .replace(/(\d)\.(\d)/g, '$1,$2')
    .replaceAll('\n', '\r\n');
  const dates = (spelling) => CLEAN.replace(/(\d{4})-0?(\d\d?)-0?(\d\d?)/g, spelling);

  test.each([
    ['Swedish Excel', iconv.encode(swedish, 'windows-1252')],
    [
      'Swedish headings',
      swedish
        .replace('Employee number;Name;E-mail;Role;Manager', 'Anst.nr;Namn;E-post;Roll;Chef')
        .replace('Monday', 'Måndag'),
    ],
    ['CSV UTF-8', `\uFEFF${CLEAN}`],
    ['Unicode text', iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf-16')],
    ['British dates', dates('$3/$2/$1')],
    ['American dates', dates('$2/$3/$1 12:00:00 AM')],
    ['German dates', dates('$3.$2.$1')],
    [
      'a title, empty rows and stray spaces',
      `sep=;\nStaff, March;;\n;;;\n${swedish.replaceAll(';', ' ; ').replaceAll('\r\n', ';\n\n')}`,
    ],
    ['capitals', CLEAN.replace(/^.*|admin|period|\w+@/g, (word) => word.toUpperCase())],
    ['employee numbers with a decimal', CLEAN.replace(/(^|admin,|employee,)(\d),/gm, '$1$2.0,')],
    ['the later terms first', CLEAN.replace(/^(3,.*\n)(3,.*\n)/m, '$2$1')],
  ])('%s', async (_, content) => {
    const [clean, saved] = await Promise.all(
      [1, 2].map(() => createMemoryOrganisation({ id: 'acme', now: NOW })),
    );
    await tryPeople(clean, CLEAN);
    expect((await tryPeople(saved, content)).errors).toEqual([]);
    expect(await peopleOf(saved)).toEqual(await peopleOf(clean));
  });
});

test.each([
  ['7,Eva,eva@x.se,maria,3/4/2020,day,8-17', 'row 2, Hired: “3/4/2020” can be read as more than one date'],
  ['7,Eva,eva@x.se,maria,2020-02-30,day,8-17', 'row 2, Hired: “2020-02-30” is not a date'],
  ['\n7,,eva@x.se,maria,2020-01-01,day,8-17', 'row 3, Name: Empty'],
  ['7,Eva,eva@x.se,99,2020-01-01,day,8-17', 'row 2, Manager: “99” is not a known employee number'],
  ['7,Eva,eva@x.se,007,2020-01-01,day,8-17', 'row 2, Manager: Nobody can be their own manager'],
  [
    '7,Eva,eva@x.se,maria,2020-01-01,weekly,8-17',
    'row 2, Reporting mode: “weekly” is not one of day, period, discrepancy',
  ],
  ['7,Eva,eva@x.se,maria,2020-01-01,day,9-5', 'row 2, Monday: 09:00 to 05:00 is more than 16 hours'],
  [
    '1.98E+11,Eva,eva@x.se,maria,2020-01-01,day,8-17',
    'row 2, Employee number: “1.98E+11” is not an employee number',
  ],
  ['7,Berg, Eva,eva@x.se,maria,2020-01-01,day,8-17', 'row 2: A cell has no heading'],
  ['7,"Eva,eva@x.se,maria,2020-01-01,day,8-17', 'row 2: A quotation mark'],
  [
    '7,Eva,eva@x.se,maria,2020-01-01,day,8-17\n07,Per,per@x.se,maria,2020-01-01,day,8-17',
    'row 3, Employee number: Listed twice; see row 2',
  ],
  [
    '7,Eva,eva@x.se,maria,2020-01-01,day,8-17\n8,Per,EVA@x.se,maria,2020-01-01,day,8-17',
    'row 3, E-mail: Eva and Per have the same address',
  ],
])('%j is refused at its row and column', async (rows, error) => {
  expect(await errorsOf(`${HEADINGS}\n${rows}`)).toEqual([expect.stringContaining(`people.csv, ${error}`)]);
});

test('a missing column, and a file that is no table, are named', async () => {
  expect(await errorsOf('Employee number,Name,Reporting mode\n7,Eva,day')).toEqual([
    'people.csv, row 1, Hired: This column is missing',
  ]);
  for (const content of ['', Buffer.from([0x50, 0x4b, 3, 4, 0, 0xff])])
    expect(await errorsOf(content)).toEqual([
      expect.stringContaining('people.csv: No row of headings was found'),
    ]);
});

test('nothing is written in a dry run, or when any file has an error', async () => {
  const org = await createOrganisation({ now: NOW });
  const { result, writes } = await watchStore(org.server.services, async () => [
    await tryPeople(org, CLEAN, { dryRun: true }),
    await org.tryImport({
      settings: { name: 'Renamed' },
      files: { 'people.csv': CLEAN, 'dimensions.csv': 'Kind,Code,Name\nplanet,1,Mars' },
    }),
    await org.tryImport({ files: { 'people.csv': CLEAN, 'staff.csv': CLEAN } }),
  ]);
  expect(result).toMatchObject([
    { errors: [], changes: { people: { added: 4 } }, stored: false },
    { errors: [{ file: 'dimensions.csv', row: 2, column: 'Kind' }], stored: false },
    { errors: [{ file: 'staff.csv' }], stored: false },
  ]);
  expect(writes).toEqual([]);
});

test('new terms need their date, so that they never rewrite the past', async () => {
  const org = await createOrganisation({ now: NOW });
  const anna = {
    employeeNumber: 'anna',
    name: 'Anna Lindqvist',
    hired: '2015-01-01',
    reportingMode: 'period',
  };
  expect((await tryPeople(org, [anna])).errors).toMatchObject([{ column: 'Terms from' }]);
  await tryPeople(org, [{ ...anna, termsFrom: '2027-04-01' }]);
  expect((await personOf(org, 'anna')).terms).toMatchObject([
    { from: '2015-01-01', reportingMode: 'day' },
    { from: '2027-04-01', reportingMode: 'period', minutesPerWeek: 2400 },
  ]);
});

test('a column that the file lacks, and a person that it lacks, stay as they were', async () => {
  const org = await createOrganisation({
    now: NOW,
    people: { olof: { employeeNumber: '0042', active: false } },
  });
  const before = await peopleOf(org);
  await tryPeople(org, [
    { employeeNumber: '42', name: 'Olof Ny', hired: '2015-01-01', reportingMode: 'day' },
  ]);
  expect(await peopleOf(org)).toEqual(
    before.map((person) => (person.id === '42' ? { ...person, name: 'Olof Ny' } : person)),
  );
});

test.each([
  ['anna', { friday: '08:00-12:00' }, { workdays: 5, daysPerWeek: 5, minutesPerWeek: 36 * 60 }],
  ['anna', { friday: 'off' }, { workdays: 4, daysPerWeek: 4, minutesPerWeek: 32 * 60 }],
  ['anna', { daysPerWeek: 5, hoursPerWeek: 38 }, { workdays: 5, daysPerWeek: 5, minutesPerWeek: 38 * 60 }],
  ['rolf', { hoursPerWeek: 30 }, { workdays: undefined, daysPerWeek: 5, minutesPerWeek: 30 * 60 }],
])('the rest of %s’s working time stays when a file has only %o', async (id, columns, expected) => {
  const org = await createMemoryOrganisation({ now: NOW });
  const row = { employeeNumber: id, name: id, hired: '2015-01-01', reportingMode: 'day' };
  expect((await tryPeople(org, [{ ...row, termsFrom: '2027-04-01', ...columns }])).errors).toEqual([]);
  const [, terms] = (await personOf(org, id)).terms;
  expect({ ...terms, workdays: terms.pattern?.filter(Boolean).length }).toMatchObject(expected);
});

test('a leaver’s employee number is not given to someone else', async () => {
  const org = await createMemoryOrganisation({ now: NOW, people: { bo: { active: false } } });
  const { errors } = await org.tryImport({
    people: { bo: { name: 'Eva Ny', hired: '2027-03-01', active: true } },
  });
  expect(errors.map(describeNote)).toEqual([expect.stringContaining('This number belongs to Bo Ekström')]);
});

test('a change of manager moves the person, and anyone left with no approver is warned of', async () => {
  const org = await createOrganisation({ now: NOW });
  const { warnings } = await org.import({
    people: { bo: { manager: 'olof' }, cia: { manager: null }, olof: { role: 'employee' } },
  });
  expect(warnings.map(({ message }) => message)).toEqual([
    'Bo Ekström has no approver, since Olof Nyberg is not an active admin',
    'Cia Åkesson has no approver',
    'Maria Sjöberg has no approver, since Olof Nyberg is not an active admin',
  ]);
  expect((await personOf(org, 'maria')).managerOf).toEqual(['anna', 'olof', 'rolf']);
});

test('a wrong setting is named with its line', async () => {
  const org = await createMemoryOrganisation({ id: 'acme' });
  const example = readFileSync(fromRoot('docs/example-organisation/organisation.yaml'), 'utf8');
  const errorsIn = async (text) =>
    (await org.tryImport({ files: { 'organisation.yaml': text } })).errors.map(describeNote);

  expect(
    await errorsIn(
      example.replace('Stockholm', 'Stokholm').replace('currency: SEK', '').replace('https:', 'http:'),
    ),
  ).toEqual([
    'organisation.yaml, row 3, zone: Unknown time zone',
    'organisation.yaml, currency: This setting is missing',
    'organisation.yaml, row 7, provider.issuer: Use an https address',
  ]);
  expect(await errorsIn(example.replace('deadlines', 'dedlines'))).toEqual([
    expect.stringContaining('row 11, dedlines'),
  ]);
  expect(await errorsIn(example.replace("'310'", '0310'))).toEqual([]);
  expect((await org.context()).organisation.timeReport.timeCodes[1].payrollCode).toBe('0310');
  expect(await errorsIn(`${example}claims: { mileagePayrollCode: 0810 }`)).toEqual([]);
  expect((await org.context()).organisation.claims.mileagePayrollCode).toBe('0810');
});

test('a policy that someone’s terms name cannot be removed', async () => {
  const org = await createOrganisation({
    settings: { balances: { policies: { shop: { preset: 'SE' } } } },
    people: { anna: { policy: 'SHOP' } },
  });
  expect((await org.tryImport({ settings: { balances: {} } })).errors).toMatchObject([
    { column: 'balances.policies.shop' },
  ]);
});

test('what follows an import is done by the next one if it was interrupted', async () => {
  const org = await createOrganisation({ now: NOW });
  const told = [];
  const afterImport = async (_, { people }) => {
    if (told.push(people.map(({ id }) => id)) === 1) throw new Error('Connection lost');
  };
  org.server.features = [...org.server.features, { afterImport }];
  const rename = () => org.import({ people: { bo: { name: 'Bo Ny' } } });

  await expect(rename()).rejects.toThrow('Connection lost');
  await rename();
  await rename();
  expect(told).toEqual([['bo'], ['bo'], []]);
});
