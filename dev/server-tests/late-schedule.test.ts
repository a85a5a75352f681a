import { getBalances } from '@hourwell/api/balances';
import { listOpenShifts, requestShift } from '@hourwell/api/shifts';
import { describe, expect, test } from 'vitest';
import { decide } from '../testing/decide';
import { approvedAbsence, approvedChange, approvedReport, exportBatch, setUp } from '../testing/payrollMonth';
import { reportTime } from '../testing/reportTime';

const MARCH = '2027-03-01';
const TUESDAY = '2027-02-09';
const SATURDAY = '2027-02-13';
const AFTERNOON = { typeId: 'unpaid', fromTime: '13:00' };

/** Cia reports only discrepancies. Her February, of 160 hours less any leave on the Tuesday, is with payroll. */
async function afterFebruary(leave?, people?, shifts = []) {
  const org = await setUp(people);
  org.setTime('2027-05-03 09:00');
  const roster = (...rows) =>
    org.import({
      files: { 'shifts.csv': rows.map(([date, start, end]) => ({ person: 'cia', date, start, end })) },
    });
  await roster(...shifts);
  const id = leave && (await approvedAbsence(org, 'cia', TUESDAY, TUESDAY, leave));
  await approvedReport(org, 'cia');
  const batches = [await exportBatch(org)];
  return {
    org,
    march: reportTime(org, 'cia', MARCH),
    cancelLeave: () => approvedChange(org, 'cia', id, 'cancel', TUESDAY),
    roster,
    corrections: async (month = MARCH) =>
      (await reportTime(org, 'cia', month).read()).review.corrections.map(
        ({ date, start, minutes }) => `${date} ${start} ${minutes / 60}`,
      ),
    /** Approves and exports these months too. Gives all hours paid for February, and flex in hours. */
    async outcome(months = [MARCH]) {
      for (const month of months) {
        await approvedReport(org, 'cia', month);
        batches.push(await exportBatch(org, month));
      }
      const paid = batches
        .flatMap(({ lines }) => lines('time', 'cia'))
        .filter((line) => line < MARCH)
        .reduce((sum, line) => sum + Number(line.split(',')[3]), 0);
      return [paid, (await org.as('cia').call(getBalances, {})).flex.value / 60];
    },
  };
}

describe('leave that is cancelled after approval', () => {
  test.each([
    [{}, '08:00 8'],
    [AFTERNOON, '13:00 4'],
  ])('goes on the open report, and is paid: %o', async (leave, row) => {
    const { cancelLeave, corrections, outcome } = await afterFebruary(leave);
    await cancelLeave();
    expect(await corrections()).toEqual([`${TUESDAY} ${row}`]);
    expect(await outcome()).toEqual([160, 0]);
  });

  test('passes over a report that is submitted', async () => {
    const { march, cancelLeave, corrections, outcome } = await afterFebruary({});
    await march.submit();
    await cancelLeave();
    expect(await corrections()).toEqual([]);
    expect(await outcome([MARCH, '2027-04-01'])).toEqual([160, 0]);
  });

  test.each([
    [{}, { minutes: 480 }, [160, 0]],
    [{}, { minutes: 0 }, [152, -8]],
    [{}, { start: '08:00', end: '12:00' }, [156, -4]],
    [AFTERNOON, { start: '13:00', end: '16:00' }, [159, -1]],
    [{}, { start: '18:00', end: '20:00' }, [162, 2]],
  ])('gives way to what the employee enters for the shift: %o, %o', async (leave, time, expected) => {
    const { march, cancelLeave, outcome } = await afterFebruary(leave);
    await cancelLeave();
    await march.addRow(TUESDAY, time);
    expect(await outcome()).toEqual(expected);
  });

  test('gives way to late punches that the employee uses', async () => {
    const { march, cancelLeave, outcome } = await afterFebruary({});
    await cancelLeave();
    await march.punch(`${TUESDAY} 08:00`, `${TUESDAY} 15:00`);
    const ids = (await march.read()).suggestions.map(({ id }) => id);
    await march.edit({ kind: 'punches', date: TUESDAY, ids, choice: 'replace' });
    expect(await outcome()).toEqual([158, -2]);
  });

  test('adds nothing to an earlier correction, until that is deleted', async () => {
    const { march, cancelLeave, corrections, outcome } = await afterFebruary({});
    await march.addRow(TUESDAY, { minutes: 420 }, { id: 'typed' });
    await cancelLeave();
    expect(await corrections()).toEqual([`${TUESDAY} null 7`]);
    expect((await march.edit({ kind: 'remove', date: TUESDAY, rowId: 'typed' })).rows).toHaveLength(1);
    expect(await outcome()).toEqual([160, 0]);
  });

  test.each([false, true])('is not paid as work if it was sickness (submitted: %s)', async (submitted) => {
    const { org, march, cancelLeave, outcome } = await afterFebruary({});
    await cancelLeave();
    if (submitted) await march.submit();
    await approvedAbsence(org, 'cia', TUESDAY, TUESDAY, { typeId: 'sick' });
    expect(await outcome()).toEqual([152, 0]);
  });

  test('adds nothing if the day was approved as worked', async () => {
    const { org, corrections, outcome } = await afterFebruary();
    const id = await approvedAbsence(org, 'cia', TUESDAY, TUESDAY);
    await approvedChange(org, 'cia', id, 'cancel', TUESDAY);
    expect([await corrections(), await outcome()]).toEqual([[], [160, 0]]);
  });
});

describe('a schedule that changes after approval', () => {
  test.each([
    ['added', [[SATURDAY, '10:00', '14:00']], 164],
    ['longer', [[TUESDAY, '08:00', '19:00']], 163],
    ['moved within its day', [[TUESDAY, '12:00', '20:00']], 160],
  ])('pays each hour once of a shift that is %s', async (_, rows, hours) => {
    const { roster, outcome } = await afterFebruary();
    await roster(...rows);
    expect(await outcome()).toEqual([hours, 0]);
  });

  test.each([
    ['16:00', 8],
    ['18:00', 10],
  ])('pays only what a shift has grown by when it moves to another day, until %s', async (end, hours) => {
    const { roster, outcome } = await afterFebruary(null, { cia: { week: [] } }, [
      [TUESDAY, '08:00', '16:00'],
    ]);
    await roster([TUESDAY], [SATURDAY, '08:00', end]);
    expect(await outcome()).toEqual([hours, 0]);
  });

  test('sets nothing against a shift that sickness has already taken back', async () => {
    const { org, roster, outcome } = await afterFebruary(null, { cia: { week: [] } }, [
      [TUESDAY, '08:00', '16:00'],
    ]);
    await approvedAbsence(org, 'cia', TUESDAY, TUESDAY, { typeId: 'sick' });
    await roster([TUESDAY], [SATURDAY, '08:00', '14:00']);
    expect(await outcome()).toEqual([6, 0]);
  });

  test('follows the shift until it is paid, and then adds only what is new', async () => {
    const { roster, corrections, outcome } = await afterFebruary();
    await roster([SATURDAY, '10:00', '18:00']);
    await roster([SATURDAY]);
    expect(await corrections()).toEqual([]);
    await roster([SATURDAY, '10:00', '14:00']);
    expect(await outcome()).toEqual([164, 0]);
    await roster([SATURDAY, '10:00', '15:00']);
    expect(await corrections('2027-04-01')).toEqual([`${SATURDAY} 14:00 1`]);
    expect(await outcome(['2027-04-01'])).toEqual([165, 0]);
  });

  test('follows back-dated terms, also when they are put right again', async () => {
    const { org, corrections } = await afterFebruary();
    const week = Array(5).fill('08:00-17:00 60');
    const correct = async (days) => {
      const [{ from }] = (await org.context('cia')).caller.terms;
      await org.import({ people: { cia: { from, week: days } } });
    };
    await correct([...week, '10:00-12:00']);
    expect(await corrections()).toEqual(['06', '13', '20', '27'].map((day) => `2027-02-${day} 10:00 2`));
    await correct(week);
    expect(await corrections()).toEqual([]);
  });

  test('pays the days up to a later last day', async () => {
    const { org, outcome } = await afterFebruary(null, { cia: { left: '2027-02-24' } });
    await org.import({ people: { cia: { left: '2027-02-26' } } });
    expect(await outcome()).toEqual([160, 0]);
  });

  test('pays an open shift in a period that was approved in advance', async () => {
    const org = await setUp();
    await approvedReport(org, 'cia');
    await org.import({ files: { 'shifts.csv': [{ person: '', date: SATURDAY, start: 10, end: 14 }] } });
    const [{ shift }] = (await org.as('cia').call(listOpenShifts, {})).items;
    const { id } = await org.as('cia').call(requestShift, { shiftId: shift.id });
    await decide(org.as('maria'), 'approve_shift', id);
    expect((await reportTime(org, 'cia', MARCH).read()).rows).toMatchObject([
      { date: SATURDAY, minutes: 240 },
    ]);
  });
});
