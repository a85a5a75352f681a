import { addClaimTrips, getClaim, saveClaim, saveExpense, submitClaim } from '@hourwell/api/claims';
import { saveTrip } from '@hourwell/api/trips';
import { createBatch } from '@hourwell/backend/features/payroll/createBatch';
import { markBatchPaid } from '@hourwell/backend/features/payroll/markBatchPaid';
import { expect, test } from 'vitest';
import { decide } from '../testing/decide';
import {
  approvedAbsence,
  approvedChange,
  approvedReport,
  exportBatch,
  FEBRUARY,
  filesOf,
  setUp,
} from '../testing/payrollMonth';
import { reportTime } from '../testing/reportTime';
import { storeInFormat1 } from '../testing/storeInFormat1';

/** 120.50 kronor of parking, and 42 km at 2.50. */
async function approvedClaim(org, title = 'Site visit') {
  const [anna, date] = [org.as('anna'), '2027-02-02'];
  const { id } = await anna.call(saveClaim, { id: 'claim', heading: { title, from: date, to: date } });
  const expense = {
    date,
    merchant: 'City Park',
    amount: { minor: 12050, currency: 'SEK' },
    category: 'parking',
    dimensions: { project: 'P-100' },
  };
  await anna.call(saveExpense, { claimId: id, id: 'parking', entry: expense });
  const entry = {
    from: 'Office',
    to: 'Site',
    purpose: 'Survey',
    vehicle: 'private_car',
    distanceKm: 42,
    when: { date },
  };
  const { trip } = await anna.call(saveTrip, { id: 'trip', entry });
  await anna.call(addClaimTrips, { id, tripIds: [trip.id] });
  await anna.call(submitClaim, { id });
  await decide(org.as('maria'), 'approve_claim', id);
  return id;
}

test('one month goes from import to export, and its later corrections go in the next batch', async () => {
  const org = await setUp();
  const vacation = await approvedAbsence(org, 'anna', '2027-02-08', '2027-02-09');
  org.setTime('2027-03-01 09:00');

  const annas = reportTime(org, 'anna', FEBRUARY);
  await annas.punch('2027-02-01 08:00', '2027-02-01 17:30');
  await annas.addRow('2027-02-02', { minutes: 180 }, { dimensions: { project: 'P-100' } });
  await annas.addRow('2027-02-02', { minutes: 120 }, { dimensions: { project: 'P-100' } });
  await annas.addRow('2027-02-02', { minutes: 180 });
  await annas.addRow('2027-02-02', { minutes: 120 }, { timeCode: 'overtime' });
  await approvedReport(org, 'anna');
  const claimId = await approvedClaim(org);
  await approvedAbsence(org, 'cia', '2027-02-12', '2027-02-15', { typeId: 'sick', fromTime: '14:00' });
  await approvedReport(org, 'cia');
  await reportTime(org, 'bo', FEBRUARY).fill();
  await reportTime(org, 'bo', FEBRUARY).submit();

  const first = await exportBatch(org);
  expect(first.lines('time', 'anna').slice(0, 4)).toEqual([
    '2027-02-01,100,,8.50,510,',
    '2027-02-02,100,P-100,5.00,300,',
    '2027-02-02,100,,3.00,180,',
    '2027-02-02,310,,2.00,120,',
  ]);
  expect(first.hours('anna', '100')).toBe(160 - 16 + 0.5);
  expect(first.hours('cia', '100')).toBe(160 - 3 - 8);
  expect(first.lines('absence')).toEqual([
    '2027-02-08,VACATION,8.00,480,8.00,1,',
    '2027-02-09,VACATION,8.00,480,8.00,1,',
    '2027-02-12,SICK,3.00,180,8.00,1,',
    '2027-02-13,SICK,0.00,0,0.00,1,',
    '2027-02-14,SICK,0.00,0,0.00,1,',
    '2027-02-15,SICK,8.00,480,8.00,1,',
  ]);
  expect(first.lines('balances', 'anna').sort()).toEqual([
    '2027-02-08,vacation,taken,1,,,2026,',
    '2027-02-09,vacation,taken,1,,,2026,',
    '2027-02-28,comp,closing,,3.00,180,,',
    '2027-02-28,flex,closing,,0.50,30,,',
    '2027-02-28,overtime,closing,,2.00,120,,',
    '2027-02-28,vacation,closing,18,,,,',
  ]);
  expect(first.lines('claims')).toEqual([
    `${claimId},Site visit,MILEAGE,105.00,SEK`,
    `${claimId},Site visit,EXPENSE,120.50,SEK`,
  ]);
  expect(first.lines('costs')).toEqual([
    `${claimId},2027-02-02,parking,City Park,P-100,employee,120.50,120.50,,SEK,`,
    `${claimId},2027-02-02,mileage,Office – Site,,employee,105.00,105.00,,SEK,42.00`,
  ]);
  expect(first.files.unreported.trim().split('\r\n')).toEqual([
    'Employee number,Name,From,To,Status,Manager',
    'bo,Bo Ekström,2027-02-01,2027-02-28,waiting for approval,Maria Sjöberg',
    'maria,Maria Sjöberg,2027-02-01,2027-02-28,not submitted,Olof Nyberg',
    'olof,Olof Nyberg,2027-02-01,2027-02-28,not submitted,Maria Sjöberg',
    'rolf,Rolf Haddad,2027-02-01,2027-02-28,not submitted,Maria Sjöberg',
  ]);

  // Afterwards: Bo is approved, a Saturday of Anna's turns up, one of her vacation days was a sick day, and so was a workday of Cia's.
  await reportTime(org, 'bo', FEBRUARY).decide();
  await reportTime(org, 'anna', '2027-03-01').addRow('2027-02-20', { minutes: 240 });
  await approvedChange(org, 'anna', vacation, 'sick', '2027-02-09');
  await approvedAbsence(org, 'cia', '2027-02-23', '2027-02-23', { typeId: 'sick' });
  org.setTime('2027-04-01 09:00');
  await approvedReport(org, 'anna', '2027-03-01');

  const second = await exportBatch(org, '2027-03-01');
  const inFebruary = (line) => line.startsWith('2027-02');
  expect(second.number).toBe(2);
  expect(second.hours('bo', '100')).toBe(160);
  expect(second.lines('time', 'anna').filter(inFebruary)).toEqual(['2027-02-20,100,,4.00,240,yes']);
  expect(second.lines('time', 'cia')).toEqual(['2027-02-23,100,,-8.00,-480,yes']);
  expect(second.lines('absence')).toEqual([
    '2027-02-09,VACATION,-8.00,-480,8.00,-1,yes',
    '2027-02-09,SICK,8.00,480,8.00,1,yes',
    '2027-02-23,SICK,8.00,480,8.00,1,yes',
  ]);
  expect(second.lines('balances', 'anna').filter((line) => line.includes('taken'))).toEqual([
    expect.stringContaining('vacation,taken,-1,'),
  ]);
  expect(second.lines('claims')).toEqual([]);

  const third = await exportBatch(org, '2027-03-01');
  expect(['time', 'absence', 'balances', 'claims', 'costs'].flatMap((file) => third.lines(file))).toEqual([]);

  await org.import({ people: { anna: { name: 'Anna Berg' } } });
  expect(await filesOf(org, 1)).toEqual(first.files);
});

test('an absence across two periods goes out with each, and a later period waits for its own batch', async () => {
  const org = await setUp();
  await approvedAbsence(org, 'cia', '2027-02-28', '2027-03-01', { typeId: 'unpaid' });
  org.setTime('2027-04-01 09:00');
  await approvedReport(org, 'cia');
  await approvedReport(org, 'cia', '2027-03-01');

  const february = await exportBatch(org);
  expect(february.hours('cia', '100')).toBe(160);
  expect(february.lines('absence')).toEqual(['2027-02-28,UNPAID,0.00,0,0.00,1,']);
  expect((await exportBatch(org, '2027-03-01')).lines('absence')).toEqual([
    '2027-03-01,UNPAID,8.00,480,8.00,1,',
  ]);
});

test('hours worked on a sick day are not also absence', async () => {
  const org = await setUp();
  org.setTime('2027-03-01 09:00');
  await reportTime(org, 'anna', FEBRUARY).addRow('2027-02-03', { minutes: 180 });
  await approvedAbsence(org, 'anna', '2027-02-03', '2027-02-03', { typeId: 'sick' });
  await approvedReport(org, 'anna');

  const { hours, lines } = await exportBatch(org);
  expect(hours('anna', '100')).toBe(155);
  expect(lines('absence')).toEqual(['2027-02-03,SICK,5.00,300,8.00,1,']);
});

test('hours that turn up later for a sick day are taken off it', async () => {
  const org = await setUp();
  org.setTime('2027-04-01 09:00');
  await approvedAbsence(org, 'anna', '2027-02-03', '2027-02-04', { typeId: 'sick' });
  await approvedReport(org, 'anna');
  await exportBatch(org);
  const march = reportTime(org, 'anna', '2027-03-01');
  await march.addRow('2027-02-03', { minutes: 180 });
  await march.addRow('2027-02-04', { minutes: 60 }, { timeCode: 'overtime' });
  await approvedReport(org, 'anna', '2027-03-01');

  expect((await exportBatch(org, '2027-03-01')).lines('absence')).toEqual([
    '2027-02-03,SICK,-8.00,-480,8.00,-1,yes',
    '2027-02-03,SICK,5.00,300,8.00,1,yes',
  ]);
});

test('cancelling an absence that was added afterwards gives the worked time back', async () => {
  const org = await setUp();
  org.setTime('2027-03-01 09:00');
  await approvedReport(org, 'cia');
  const id = await approvedAbsence(org, 'cia', '2027-02-23', '2027-02-23', { typeId: 'unpaid' });
  expect((await exportBatch(org)).hours('cia', '100')).toBe(152);

  await approvedChange(org, 'cia', id, 'cancel', '2027-02-23');
  const { lines } = await exportBatch(org);
  expect(lines('time')).toEqual(['2027-02-23,100,,8.00,480,yes']);
  expect(lines('absence')).toEqual(['2027-02-23,UNPAID,-8.00,-480,8.00,-1,yes']);
});

test('an interrupted export is finished by the next, and two at once export nothing twice', async () => {
  const org = await setUp();
  org.setTime('2027-03-01 09:00');
  await approvedReport(org, 'cia');
  const ctx = await org.context();
  let commits = 0;
  const transaction = (work) =>
    ++commits === 3 ? Promise.reject(new Error('Connection lost')) : ctx.db.transaction(work);

  await expect(createBatch({ ...ctx, db: { ...ctx.db, transaction } }, FEBRUARY)).rejects.toThrow(
    'Connection lost',
  );
  await expect(filesOf(org, 1)).rejects.toThrow('Batch 1 was interrupted');
  const finished = await exportBatch(org);
  expect([finished.number, finished.hours('cia', '100')]).toEqual([1, 160]);

  await approvedReport(org, 'bo');
  const racing = new Map(
    (await Promise.all([exportBatch(org), exportBatch(org)])).map((batch) => [batch.number, batch]),
  );
  expect([...racing.values()].reduce((sum, batch) => sum + batch.hours('bo', '100'), 0)).toBe(160);
});

test('a batch that is stored in format 1 is written again unchanged', async () => {
  const org = await setUp();
  await approvedReport(org, 'cia');
  const { files } = await exportBatch(org);
  await storeInFormat1(org, 'payrollParts/1_cia', 'lockedOut');
  expect(await filesOf(org, 1)).toEqual(files);
});

test('no cell can become a formula, and Swedish Excel gets its own separators', async () => {
  const org = await setUp({ anna: { name: '@Anna' } });
  org.setTime('2027-03-01 09:00');
  const id = await approvedClaim(org, '=SUM(1;2)');
  await exportBatch(org);
  expect((await filesOf(org, 1, ';')).claims.split('\r\n')[2]).toBe(
    `anna;"'@Anna";${id};"'=SUM(1;2)";EXPENSE;120,50;SEK`,
  );
});

test('marking a batch paid shows its claims as paid, once', async () => {
  const org = await setUp();
  org.setTime('2027-03-01 09:00');
  await exportBatch(org);
  const id = await approvedClaim(org);
  await exportBatch(org);

  const ctx = await org.context();
  expect([await markBatchPaid(ctx, 1), await markBatchPaid(ctx, 2), await markBatchPaid(ctx, 2)]).toEqual([
    0, 1, 0,
  ]);
  expect((await org.as('anna').call(getClaim, { id })).claim.status).toBe('paid');
  await expect(markBatchPaid(ctx, 3)).rejects.toThrow('There is no batch 3');
});
