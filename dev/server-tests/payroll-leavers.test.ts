import { expect, test } from 'vitest';
import { approvedAbsence, approvedChange, approvedReport, exportBatch, setUp } from '../testing/payrollMonth';

test('a change to a leaver’s balances goes out once, whether or not another report follows', async () => {
  const org = await setUp({ anna: { left: '2027-02-26' } });
  const vacation = await approvedAbsence(org, 'anna', '2027-02-08', '2027-02-09');
  org.setTime('2027-03-02 09:00');
  await approvedReport(org, 'anna');
  await exportBatch(org);
  await approvedChange(org, 'anna', vacation, 'sick', '2027-02-09');
  const events = async () =>
    (await exportBatch(org, '2027-03-01')).lines('balances').filter((line) => !line.includes('closing'));

  expect(await events()).toEqual([
    '2027-03-01,vacation,taken,-1,,,2026,2027-02-09',
    '2027-03-01,vacation,left-employment,1,,,2026,2027-02-26',
  ]);
  expect(await events()).toEqual([]);
  await approvedReport(org, 'anna', '2027-03-01');
  expect(await events()).toEqual([]);
});

test('a leaving date that comes after the last report was exported sends what was left', async () => {
  const org = await setUp();
  org.setTime('2027-03-02 09:00');
  await approvedReport(org, 'anna');
  await exportBatch(org);
  await org.import({ people: { anna: { left: '2027-02-28', active: false } } });
  expect((await exportBatch(org)).lines('balances')).toContain(
    '2027-03-01,vacation,left-employment,20,,,2026,2027-02-28',
  );
});

test('a leaver’s last hours go out after they are locked out, and nobody owes a report outside their employment', async () => {
  const org = await setUp({
    cia: { left: '2027-02-05' },
    bo: { hired: '2027-04-01' },
    rolf: { left: '2027-01-15' },
  });
  org.setTime('2027-04-01 09:00');
  await approvedReport(org, 'cia');
  await org.import({ people: { cia: { active: false } } });

  const { hours, lines } = await exportBatch(org, '2027-03-01');
  expect(hours('cia', '100')).toBe(40);
  expect(['cia', 'bo', 'rolf'].flatMap((person) => lines('unreported', person))).toEqual([]);
  expect(lines('unreported', 'anna')).toHaveLength(2);
});

test('someone is hired again only once their earlier time is exported, and the gap exports nothing', async () => {
  const org = await setUp({ cia: { left: '2027-02-05' } });
  org.setTime('2027-05-03 09:00');
  await approvedReport(org, 'cia');
  const hiredAgain = { people: { cia: { hired: '2027-04-26', left: undefined } } };
  await expect(org.import(hiredAgain)).rejects.toThrow('export the approved time first');
  expect((await exportBatch(org)).hours('cia', '100')).toBe(40);

  await org.import(hiredAgain);
  await approvedReport(org, 'cia', '2027-04-01');
  const { hours, lines } = await exportBatch(org, '2027-04-01');
  expect([hours('cia', '100'), lines('unreported', 'cia')]).toEqual([40, []]);
  expect(lines('balances', 'cia').filter((line) => !line.includes('closing'))).toEqual([]);
});

const morning = (date) => ({ person: 'cia', date, start: '08:00', end: '12:00' });

test.each([
  ['a leaving date', { people: { cia: { left: '2027-02-12' } } }, []],
  [
    'a roster',
    { files: { 'shifts.csv': ['2027-02-22', '2027-02-23'].map(morning) } },
    ['2027-02-23,SICK,4.00,240,4.00,1,'],
  ],
])(
  '%s that changes after approval alters the absence, and not the worked hours',
  async (_, change, absence) => {
    const org = await setUp();
    org.setTime('2027-03-02 09:00');
    await approvedAbsence(org, 'cia', '2027-02-23', '2027-02-23', { typeId: 'sick' });
    await approvedReport(org, 'cia');
    await org.import(change);
    const { hours, lines } = await exportBatch(org);
    expect([hours('cia', '100'), lines('absence')]).toEqual([152, absence]);
  },
);
