import { describe, expect, test } from 'vitest';
import { claimant } from '../testing/claimant';
import { decide } from '../testing/decide';
import {
  approvedAbsence,
  approvedChange,
  approvedReport,
  exportBatch,
  FEBRUARY,
  setUp,
} from '../testing/payrollMonth';
import { reportTime } from '../testing/reportTime';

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

test('days that were filled from the schedule are not paid beyond a leaving date that comes before approval', async () => {
  const org = await setUp();
  await reportTime(org, 'anna').fill();
  await reportTime(org, 'anna').submit();
  await org.import({ people: { anna: { left: '2027-02-12' } } });
  await reportTime(org, 'anna').decide();
  expect((await exportBatch(org)).hours('anna', '100')).toBe(80);
});

test('time that turns up after a leaver’s last report is listed, and paid only once it is approved', async () => {
  const org = await setUp({ anna: { left: '2027-02-26' } });
  org.setTime('2027-03-02 09:00');
  await approvedReport(org, 'anna');
  await exportBatch(org);
  await reportTime(org, 'anna').addRow('2027-02-20', { minutes: 240 });
  const waiting = await exportBatch(org);
  expect(waiting.lines('balances')).toEqual([]);
  expect(waiting.lines('unreported', 'anna')).toEqual(['2027-03-01,2027-03-31,not submitted,Maria Sjöberg']);

  await approvedReport(org, 'anna', '2027-03-01');
  const { lines } = await exportBatch(org, '2027-03-01');
  expect([lines('time'), lines('unreported', 'anna')]).toEqual([['2027-02-20,100,,4.00,240,yes'], []]);
  expect(lines('balances')).toContain('2027-03-01,flex,left-employment,,4.00,240,,2027-02-26');
});

describe('someone who is locked out before submitting', () => {
  async function withUnsubmitted() {
    const org = await setUp();
    org.setTime('2027-02-03 09:00');
    await reportTime(org, 'anna').punch('2027-02-01 08:00', '2027-02-01 17:00');
    await reportTime(org, 'anna').addRow('2027-02-02', { minutes: 90 }, { timeCode: 'overtime' });
    const anna = claimant(org.as('anna'), '2027-02-02');
    const [claimId] = [await anna.newClaim(), await anna.newClaim({ title: 'Empty' })];
    await anna.addExpense(claimId);
    return { org, anna, claimId };
  }

  test.each([undefined, '2027-02-02'])(
    'has it listed in every batch until it is submitted, with %s as last day',
    async (left) => {
      const { org, anna, claimId } = await withUnsubmitted();
      expect((await exportBatch(org)).lines('locked-out')).toEqual([]);
      const { warnings } = await org.import({ people: { anna: { active: false, left } } });
      expect(warnings).toMatchObject([
        { message: expect.stringContaining('time or claims that are not submitted') },
      ]);
      await exportBatch(org);
      const listed = await exportBatch(org);
      expect(listed.lines('locked-out')).toEqual([
        '2027-02-01,100,8.00,480,,,',
        '2027-02-02,310,1.50,90,,,',
        '2027-02-02,,,,Site visit,80.00,SEK',
      ]);
      expect(listed.lines('unreported', 'anna')).toEqual([
        '2027-02-01,2027-02-28,not submitted,Maria Sjöberg',
      ]);

      await org.import({ people: { anna: { active: true, left: '2027-02-02' } } });
      await reportTime(org, 'anna').submit();
      await anna.submit(claimId);
      expect((await org.import({ people: { anna: { active: false } } })).warnings).toEqual([]);
      await reportTime(org, 'anna').decide();
      await decide(org.as('maria'), 'approve_claim', claimId);
      const { lines } = await exportBatch(org);
      expect(['locked-out', 'time', 'claims'].map((file) => lines(file).length)).toEqual([0, 2, 1]);
    },
  );

  test('is not hired again until that time is approved', async () => {
    const { org } = await withUnsubmitted();
    org.setTime('2027-05-03 09:00');
    await expect(org.import({ people: { anna: { hired: '2027-05-03' } } })).rejects.toThrow(
      '2027-02-01 to 2027-02-28',
    );
  });
});

describe('hiring again', () => {
  const hiredAgain = { people: { cia: { hired: '2027-04-26', left: undefined } } };

  test('waits until the last report of the earlier employment is approved', async () => {
    const org = await setUp({ cia: { left: '2027-02-05' } });
    org.setTime('2027-05-03 09:00');
    await expect(org.import(hiredAgain)).rejects.toThrow('2027-02-01 to 2027-02-28');
    await reportTime(org, 'cia', FEBRUARY).submit();
    await expect(org.import(hiredAgain)).rejects.toThrow('2027-02-01 to 2027-02-28');
  });

  test('closes the earlier employment’s absence to changes', async () => {
    const org = await setUp({ cia: { left: '2027-02-05' } });
    const vacation = await approvedAbsence(org, 'cia', '2027-02-02', '2027-02-02');
    org.setTime('2027-05-03 09:00');
    await approvedReport(org, 'cia');
    await exportBatch(org);
    await org.import(hiredAgain);
    await expect(approvedChange(org, 'cia', vacation, 'sick', '2027-02-02')).rejects.toThrow(
      'absence/too-early',
    );
  });
});
