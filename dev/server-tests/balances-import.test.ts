import { getBalances, getBalancesOn, getStatement } from '@hourwell/api/balances';
import { addDays } from '@hourwell/domain/calendar';
import { describe, expect, it, vi } from 'vitest';
import { createOrganisation } from '../testing/createOrganisation';
import { reportTime } from '../testing/reportTime';
import { storeInFormat1 } from '../testing/storeInFormat1';
import { watchStore } from '../testing/watchStore';

const inSeptember = (settings) => createOrganisation({ now: '2026-09-01', settings });
const balances = (org) => org.as('cia').call(getBalances, {});
const errorsOf = async (org, changes) =>
  (await org.tryImport(changes)).errors.map(({ row, column }) => [row, column]);

describe('opening balances', () => {
  const swedishExcel = [
    'Ingående saldon',
    'Anställningsnummer;Saldo;Värde;Semesterår;Tilldelade;Frånvarotyp',
    'cia;Flex;-12,5;;;',
    'cia;Komptid;3:20;;;',
    'cia;SEMESTER;7;;25;',
    'cia;Semester;2 1/3;2024/25;;',
    ';;;;;',
    'cia;Frånvaro;91;;;Tjänstledighet utan lön',
  ].join('\r\n');

  it('are read as Swedish Excel saves them, and a repeat changes nothing', async () => {
    const org = await inSeptember();
    const files = { 'opening-balances.csv': Buffer.from(swedishExcel, 'latin1') };
    await org.import({ files });
    expect((await org.import({ files })).changes).toEqual({});
    expect(await balances(org)).toMatchObject({
      flex: { value: -750 },
      comp: { value: 200 },
      vacation: {
        value: '28/3',
        lots: [
          { year: 2024, left: '7/3', lastDay: '2030-03-31' },
          { year: 2026, left: 7 },
        ],
        nextYear: { parts: { granted: 19 } },
      },
    });
  });

  it('can be put right after a period is approved', async () => {
    const org = await inSeptember();
    const open = (amount) =>
      org.import({ files: { 'opening-balances.csv': [{ person: 'cia', balance: 'flex', amount }] } });
    await open(10);
    org.setTime('2026-10-01');
    await reportTime(org, 'cia', '2026-09-01').submit();
    await reportTime(org, 'cia', '2026-09-01').decide();
    await open(1);
    const { items } = await org.as('cia').call(getStatement, { balance: 'flex' });
    expect(items).toMatchObject([
      { amount: -540, corrects: { was: 600 } },
      { amount: 600, state: 'settled' },
    ]);
  });

  it('name the row and column of each mistake, and store nothing', async () => {
    const org = await inSeptember();
    const rows = [
      { balance: 'flex', amount: '2' },
      { balance: 'flex', amount: '3' },
      { balance: 'vacation', amount: '7:30' },
      { balance: 'vacation', amount: 5, leaveYear: 2027 },
      { balance: 'vacation', amount: 30, leaveYear: 2025, granted: 25 },
      { balance: 'absence', amount: 10, absenceType: 'gardening' },
    ].map((row) => ({ person: 'cia', ...row }));
    expect(await errorsOf(org, { files: { 'opening-balances.csv': rows } })).toEqual([
      [3, 'balance'],
      [4, 'amount'],
      [5, 'leaveYear'],
      [6, 'granted'],
      [7, 'absenceType'],
    ]);
    expect((await balances(org)).flex.value).toBe(0);
  });
});

describe('adjustments', () => {
  const file = (...rows) => ({
    files: {
      'adjustments.csv': rows.map((row) => ({
        person: 'cia',
        date: '2026-09-01',
        balance: 'flex',
        kind: 'correction',
        reason: 'Agreed',
        ...row,
      })),
    },
  });

  it('are visible lines with their reason, booked once', async () => {
    const org = await inSeptember();
    const changes = file(
      { amount: '10:30', reason: '=Course', author: 'Karin' },
      { kind: 'payout', amount: 4 },
    );
    await org.import(changes);
    expect((await org.import(changes)).changes).toEqual({});
    const { items, today } = await org.as('cia').call(getStatement, { balance: 'flex' });
    expect(today.summary.flex).toMatchObject({ value: 390, unapproved: 0 });
    expect(items.map(({ reason }) => reason)).toContainEqual(
      expect.objectContaining({ text: '=Course', author: 'Karin' }),
    );
  });

  it('are never booked twice because a row was edited', async () => {
    const org = await inSeptember();
    await org.import(file({ amount: 1 }));
    expect((await org.import(file({ amount: 1, reason: 'Agreed with Maria' }))).changes).toEqual({});
    expect(await errorsOf(org, file({ amount: 2 }))).toEqual([[2, 'amount']]);
    await org.import(file({ amount: 2, reference: 'second' }));
    expect((await balances(org)).flex.value).toBe(180);
  });

  it("bring a balance to payroll's own figure for a date, after that date's cap", async () => {
    const org = await inSeptember({
      balances: { policies: { capped: { preset: 'SE', flex: { max: 30, overflow: 'forfeit' } } } },
    });
    await org.import(file({ amount: 35 }));
    org.setTime('2026-10-10');
    await reportTime(org, 'cia', '2026-09-01').submit();
    await reportTime(org, 'cia', '2026-09-01').decide();
    await reportTime(org, 'cia').addRow('2026-10-03', { minutes: 20 });
    const figure = { date: '2026-09-30', kind: 'reconciliation' };
    const changes = file({ ...figure, amount: 29 }, { ...figure, balance: 'vacation', amount: '22,5' });
    await org.import(changes);
    await org.import(changes);
    expect((await org.as('cia').call(getBalancesOn, { date: '2026-10-01' })).totals).toMatchObject({
      flex: 29 * 60,
      vacation: '45/2',
    });
    expect((await balances(org)).flex).toMatchObject({ value: 29 * 60 + 20, unapproved: 20 });
  });

  const onDays = (count, first = 1) =>
    Array.from({ length: count }, (_, index) => ({ date: addDays('2026-08-31', first + index), amount: 1 }));

  it('all count, however many there are and in whatever order they come', async () => {
    const org = await inSeptember();
    org.setTime('2026-10-20');
    await org.import(file(...onDays(25, 10)));
    await org.import(file(...onDays(2)));
    expect((await balances(org)).flex.value).toBe(27 * 60);
    await reportTime(org, 'cia', '2026-09-01').submit();
    await reportTime(org, 'cia', '2026-09-01').decide();
    const { result, paths } = await watchStore(org.server.services, () => balances(org));
    expect(result.flex.value).toBe(27 * 60);
    expect(paths.join()).not.toContain('adjustments');
  });

  it('count when payroll’s figures are stored in format 1', async () => {
    const org = await inSeptember();
    org.setTime('2026-09-20');
    await org.import(file(...onDays(2)));
    await storeInFormat1(org, 'payrollFigures/cia', 'latest');
    expect((await balances(org)).flex.value).toBe(120);
    await org.import(file(...onDays(3)));
    expect((await balances(org)).flex.value).toBe(180);
  });

  it('all count once when an interrupted import is run again', async () => {
    const org = await inSeptember();
    org.setTime('2026-09-20');
    const many = Array.from({ length: 400 }, (_, index) => ({
      person: 'bo',
      amount: '0:01',
      reference: index,
    }));
    const changes = file({ kind: 'reconciliation', amount: 3 }, ...many, {
      person: 'anna',
      kind: 'reconciliation',
      amount: 2,
    });
    const { documents } = org.server.services;
    let commits = 0;
    const commit = documents.transaction.bind(documents);
    const interrupted = vi.spyOn(documents, 'transaction').mockImplementation((work) =>
      commit(async (reader) => {
        const writes = await work(reader);
        if (commits > 0) throw new Error('Connection lost');
        if (writes.length === 400) commits += 1;
        return writes;
      }),
    );
    await expect(org.import(changes)).rejects.toThrow('Connection lost');
    interrupted.mockRestore();
    await org.import(changes);
    const flexOf = async (person) => (await org.as(person).call(getBalances, {})).flex.value;
    expect(await Promise.all(['cia', 'bo', 'anna'].map(flexOf))).toEqual([180, 400, 120]);
  });

  it('are refused for dates on which there is no balance to adjust', async () => {
    const org = await inSeptember();
    const rows = [
      { date: '2026-08-31', amount: 1 },
      { kind: 'reconciliation', amount: 1 },
    ];
    expect(await errorsOf(org, file(...rows))).toEqual([
      [2, 'date'],
      [3, 'date'],
    ]);
  });
});

it('refuses a holiday calendar for a place that has no known holidays', async () => {
  const calendars = { a: { country: 'XX' }, b: { country: 'DE', region: 'ZZ' } };
  expect(
    await errorsOf(await inSeptember(), { settings: { holidays: { calendars, defaultCalendar: 'a' } } }),
  ).toMatchObject([
    [null, 'holidays.calendars.a.country'],
    [null, 'holidays.calendars.b.region'],
  ]);
});
