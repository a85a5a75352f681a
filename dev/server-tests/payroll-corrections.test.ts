import { requestAbsenceChange } from '@hourwell/api/absence';
import { getBalances } from '@hourwell/api/balances';
import { getTask } from '@hourwell/api/tasks';
import { reviewOf } from '@hourwell/domain/time-report';
import { describe, expect, test } from 'vitest';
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

const MARCH = '2027-03-01';
const DAY = '2027-02-09';

async function inApril(people?) {
  const org = await setUp(people);
  org.setTime('2027-04-01 09:00');
  return org;
}

const flexOf = async (org, person) => (await org.as(person).call(getBalances, {})).flex.value;

describe('a day of leave that was worked after all', () => {
  test.each([
    ['whole', {}, { minutes: 480 }, 152],
    ['afternoon', { typeId: 'unpaid', fromTime: '13:00' }, { start: '13:00', end: '17:00' }, 156],
  ])(
    'is paid once when its correction comes before the report is approved: %s',
    async (_, leave, time, own) => {
      const org = await inApril();
      const id = await approvedAbsence(org, 'cia', DAY, DAY, leave);
      await reportTime(org, 'cia', FEBRUARY).submit();
      await reportTime(org, 'cia', MARCH).addRow(DAY, time);
      await approvedChange(org, 'cia', id, 'cancel', DAY);
      const { detail } = await org.as('maria').call(getTask, { id: `approve_time-cia_${FEBRUARY}` });
      await reportTime(org, 'cia', FEBRUARY).decide();
      await approvedReport(org, 'cia', MARCH);

      expect((await exportBatch(org)).hours('cia', '100')).toBe(own);
      expect(reviewOf(detail.sheet).workedMinutes).toBe(own * 60);
      // March has 21 workdays.
      expect((await exportBatch(org, MARCH)).hours('cia', '100')).toBe(168 + 160 - own);
      expect(await flexOf(org, 'cia')).toBe(0);
    },
  );

  test.each([{ minutes: 240 }, { start: '13:00', end: '17:00' }])(
    'earns no flex when half of it is added after approval, as %o',
    async (time) => {
      const org = await inApril();
      const id = await approvedAbsence(org, 'cia', DAY, DAY, { typeId: 'unpaid', fromTime: '13:00' });
      await approvedReport(org, 'cia');
      await approvedChange(org, 'cia', id, 'cancel', DAY);
      await reportTime(org, 'cia', MARCH).addRow(DAY, time);
      await approvedReport(org, 'cia', MARCH);
      expect([(await exportBatch(org, MARCH)).hours('cia', '100'), await flexOf(org, 'cia')]).toEqual([
        160 + 168,
        0,
      ]);
    },
  );

  test('is paid when its cancellation and the report wait for the approver together', async () => {
    const org = await inApril();
    const absenceId = await approvedAbsence(org, 'cia', DAY, DAY);
    await org
      .as('cia')
      .call(requestAbsenceChange, { absenceId, id: 'undo', kind: 'cancel', from: DAY, to: DAY });
    await expect(approvedReport(org, 'cia')).rejects.toThrow('absence-pending');
    await decide(org.as('maria'), 'approve_absence', absenceId);
    await approvedReport(org, 'cia');
    expect((await exportBatch(org)).hours('cia', '100')).toBe(160);
  });
});

describe('two absences on one day, in different batches', () => {
  const morning = { typeId: 'sick', toTime: '10:00' };
  const afternoon = { typeId: 'parental', fromTime: '15:00' };
  const minutesIn = (...batches) =>
    batches
      .flatMap(({ lines }) => lines('absence'))
      .reduce((sum, line) => sum + Number(line.split(',')[3]), 0);

  test('together get no more than the day lacks', async () => {
    const org = await inApril();
    await reportTime(org, 'anna', FEBRUARY).addRow(DAY, { minutes: 300 });
    await approvedAbsence(org, 'anna', DAY, DAY, morning);
    await approvedReport(org, 'anna');
    const first = await exportBatch(org);
    await approvedAbsence(org, 'anna', DAY, DAY, afternoon);
    expect(minutesIn(first, await exportBatch(org))).toBe(180);
  });

  test('leave the whole of what it covers to the one that stays', async () => {
    const org = await inApril();
    await reportTime(org, 'anna', FEBRUARY).addRow(DAY, { minutes: 300 });
    const id = await approvedAbsence(org, 'anna', DAY, DAY, { ...morning, id: 'a' });
    await approvedAbsence(org, 'anna', DAY, DAY, { ...afternoon, id: 'b' });
    await approvedReport(org, 'anna');
    const first = await exportBatch(org);
    await approvedChange(org, 'anna', id, 'cancel', DAY);
    expect(minutesIn(first, await exportBatch(org))).toBe(120);
  });
});

describe('sickness on a day that was approved as scheduled', () => {
  async function lateSickness(org, period, from, times) {
    await approvedReport(org, 'cia');
    if (period === MARCH) await approvedReport(org, 'cia', MARCH);
    await exportBatch(org, period);
    await approvedAbsence(org, 'cia', from, from, { typeId: 'sick', ...times });
    return exportBatch(org, period);
  }

  test('takes back no break on a day of two shifts', async () => {
    const org = await inApril();
    const shift = (start, end, pause) => ({ person: 'cia', date: DAY, start, end, break: pause });
    await org.import({ files: { 'shifts.csv': [shift('08:00', '17:00', 60), shift('18:00', '20:00', 0)] } });
    const { lines } = await lateSickness(org, FEBRUARY, DAY, { fromTime: '10:00' });
    expect([lines('time'), lines('absence')]).toEqual([
      [`${DAY},100,,-8.00,-480,yes`],
      [`${DAY},SICK,8.00,480,10.00,1,yes`],
    ]);
  });

  test('takes back real hours on the night that the clocks go forward, and is one calendar day', async () => {
    const org = await inApril({ cia: { week: ['', '', '', '', '', '22:00-06:00'] } });
    const { lines } = await lateSickness(org, MARCH, '2027-03-28', { fromTime: '01:00' });
    // Of the night's 7 real hours, 22:00 to 01:00 stay.
    expect(lines('time')).toEqual(['2027-03-27,100,,-4.00,-240,yes']);
    expect(lines('absence')).toEqual([
      '2027-03-27,SICK,5.00,300,8.00,0,yes',
      '2027-03-28,SICK,0.00,0,0.00,1,yes',
    ]);
  });

  test('takes back a night once when it comes to cover another absence', async () => {
    const org = await inApril({ cia: { week: ['', '22:00-06:00'] } });
    const morning = '2027-02-10';
    const leave = (from, fromTime, toTime) =>
      approvedAbsence(org, 'cia', from, morning, { typeId: 'unpaid', fromTime, toTime });
    await approvedReport(org, 'cia');
    const id = await leave(DAY, '22:00', '01:00');
    await leave(morning, '04:00', '06:00');
    await approvedChange(org, 'cia', id, 'sick', DAY);
    // Three of the month's four nights stay.
    expect((await exportBatch(org)).hours('cia', '100')).toBe(24);
  });

  test('is paid by the holidays that the period was approved under', async () => {
    const org = await inApril();
    await approvedReport(org, 'cia');
    const calendars = { own: { country: 'SE', closed: [{ date: '02-09', name: 'Founders’ day' }] } };
    await org.import({ settings: { holidays: { calendars } } });
    await approvedAbsence(org, 'cia', DAY, DAY, { typeId: 'sick' });
    const { hours, lines } = await exportBatch(org);
    expect([hours('cia', '100'), lines('absence')]).toEqual([152, [`${DAY},SICK,8.00,480,8.00,1,`]]);
  });
});

describe('a change of reporting mode', () => {
  const change = (org, person, reportingMode, from) =>
    org.import({ people: { [person]: { laterTerms: [{ from, reportingMode }] } } });

  test('cannot turn typed days into additions to the schedule', async () => {
    const org = await inApril();
    await reportTime(org, 'anna', FEBRUARY).addRow(DAY, { minutes: 480 });
    await reportTime(org, 'anna', FEBRUARY).fill();
    await expect(change(org, 'anna', 'discrepancy', FEBRUARY)).rejects.toThrow(`reported for ${DAY}`);
    await change(org, 'anna', 'period', FEBRUARY);
    await change(org, 'anna', 'discrepancy', '2027-02-10');
    await approvedReport(org, 'anna');
    expect([(await exportBatch(org)).hours('anna', '100'), await flexOf(org, 'anna')]).toEqual([160, 0]);
  });

  test('cannot empty a period that was submitted as scheduled', async () => {
    const org = await inApril();
    await reportTime(org, 'cia', FEBRUARY).submit();
    await expect(change(org, 'cia', 'day', DAY)).rejects.toThrow('reported for 2027-02-28');
    await change(org, 'cia', 'day', MARCH);
    await approvedReport(org, 'cia');
    expect((await exportBatch(org)).hours('cia', '100')).toBe(160);
  });
});
