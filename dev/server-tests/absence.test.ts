import {
  getAbsence,
  listAbsences,
  previewAbsence,
  requestAbsenceChange,
  withdrawAbsence,
} from '@hourwell/api/absence';
import { getTask, listTasks } from '@hourwell/api/tasks';
import { submitTimeReport } from '@hourwell/api/time-report';
import { listAbsencesIn } from '@hourwell/backend/features/absence/absenceRepository';
import { addDays, datesIn } from '@hourwell/domain/calendar';
import { reportIdOf } from '@hourwell/domain/time-report';
import { beforeEach, describe, expect, it } from 'vitest';
import { applyFor } from '../testing/applyFor';
import { createOrganisation } from '../testing/createOrganisation';
import { decide } from '../testing/decide';

let org, anna, maria;
beforeEach(async () => {
  org = await createOrganisation({ now: '2026-06-01 09:00' });
  [anna, maria] = [org.as('anna'), org.as('maria')];
});

const preview = (from, to) => anna.call(previewAbsence, { id: 'form', typeId: 'vacation', from, to });
const daysLeft = async () => (await preview('2026-11-02', '2026-11-02')).effect.parts[0].left + 1;
const mine = async () => (await anna.call(listAbsences, {})).items;
const inbox = async () => (await maria.call(listTasks, {})).items;
const answer = ({ id }, outcome, comment) => decide(maria, 'approve_absence', id, outcome, comment);
const askTo = (kind, { id }, from, to) =>
  anna.call(requestAbsenceChange, { absenceId: id, id: `${kind}${from}`, kind, from, to });

async function approvedVacation(from = '2026-07-06', to = '2026-07-17') {
  const absence = await applyFor(anna, from, to);
  await answer(absence);
  return absence;
}

describe('applying for absence', () => {
  it('shows the form, the employee and the approver the same figures', async () => {
    const { effect } = await preview('2026-06-15', '2026-06-21');
    expect(effect).toMatchObject({ cost: 4, parts: [{ left: 21 }] });
    const { id } = await applyFor(anna, '2026-06-15', '2026-06-21');
    const [task] = await inbox();
    expect(await anna.call(getAbsence, { id })).toMatchObject({ effect, actions: ['withdraw'] });
    expect((await maria.call(getTask, { id: task.id })).detail.effect).toEqual(effect);
  });

  it('stores a resent application once, and says so when it has been edited since', async () => {
    await applyFor(anna, '2026-07-06', '2026-07-10', { id: 'once' });
    const before = await inbox();
    await applyFor(anna, '2026-07-06', '2026-07-10', { id: 'once' });
    await expect(applyFor(anna, '2026-07-06', '2026-07-13', { id: 'once' })).rejects.toThrow(
      'absence/already-sent',
    );
    expect(await mine()).toMatchObject([{ to: '2026-07-10' }]);
    expect(await inbox()).toEqual(before);
  });

  it('refuses dates that overlap an approved absence, in the form too', async () => {
    await approvedVacation('2027-05-03', '2027-05-05');
    const overlap = { code: 'absence/overlap', details: { date: '2027-05-04' } };
    expect((await preview('2027-05-04', '2027-05-06')).refusal).toEqual(overlap);
    await expect(applyFor(anna, '2027-05-04', '2027-05-06')).rejects.toMatchObject(overlap);
    await expect(applyFor(anna, '2027-05-04', '2027-05-04', { typeId: 'sick' })).rejects.toMatchObject(
      overlap,
    );
  });

  it('finds an overlap in a period that is long since approved', async () => {
    const cia = org.as('cia');
    await answer(await applyFor(cia, '2026-06-08', '2026-06-09', { typeId: 'sick' }));
    org.setTime('2026-09-01 09:00');
    await cia.call(submitTimeReport, { periodStart: '2026-06-01' });
    await decide(maria, 'approve_time', reportIdOf('cia', '2026-06-01'));
    await expect(applyFor(cia, '2026-06-09', '2026-06-10')).rejects.toThrow('absence/overlap');
  });

  it('refuses two applications for the same hours of a night shift, whichever comes first', async () => {
    const nights = ['2026-06-08', '2026-06-15'].map((date) => ({
      person: 'rolf',
      date,
      start: '23:00',
      end: '07:00',
    }));
    await org.import({ files: { 'shifts.csv': nights } });
    const off = (date, fromTime) => applyFor(org.as('rolf'), date, date, { typeId: 'other', fromTime });
    await off('2026-06-08');
    await expect(off('2026-06-09', '03:00')).rejects.toThrow('absence/overlap');
    await off('2026-06-09', '07:00');
    await off('2026-06-16', '03:00');
    await expect(off('2026-06-15')).rejects.toThrow('absence/overlap');
  });

  it('takes one of two overlapping applications that race', async () => {
    const results = await Promise.allSettled([
      applyFor(anna, '2026-07-06', '2026-07-08', { typeId: 'parental' }),
      applyFor(anna, '2026-07-08', '2026-07-10', { typeId: 'unpaid' }),
    ]);
    expect(results.map(({ reason }) => reason?.code).sort()).toEqual(['absence/overlap', undefined]);
    expect(await mine()).toHaveLength(1);
  });

  it('takes one of two racing applications that the balance covers only one of', async () => {
    const results = await Promise.allSettled([
      applyFor(anna, '2026-07-06', '2026-07-24'),
      applyFor(anna, '2026-08-03', '2026-08-21'),
    ]);
    expect(results.map(({ reason }) => reason?.code).sort()).toEqual(['balances/vacation-short', undefined]);
    expect(await daysLeft()).toBe(10);
  });

  it('refuses an overdraft with the date and the amount short, but never sickness', async () => {
    await expect(applyFor(anna, '2026-07-06', '2026-08-11')).rejects.toMatchObject({
      code: 'balances/vacation-short',
      details: { date: '2026-08-10', short: 2 },
    });
    expect(await inbox()).toEqual([]);
    expect(await applyFor(anna, '2026-07-06', '2027-02-26', { typeId: 'sick' })).toMatchObject({
      status: 'pending',
    });
  });

  it('takes unpaid vacation only with the employee’s consent', async () => {
    await org.import({ people: { eva: { hired: '2026-06-01' } } });
    const apply = (acceptsUnpaid) => applyFor(org.as('eva'), '2026-07-06', '2026-07-10', { acceptsUnpaid });
    await expect(apply(false)).rejects.toThrow('balances/unpaid-unconfirmed');
    expect((await answer(await apply(true))).task.done).toBe(true);
  });

  it('checks the balance again at approval, and leaves the task open', async () => {
    const absence = await applyFor(anna, '2026-07-06', '2026-07-17');
    await org.import({
      files: { 'opening-balances.csv': [{ person: 'anna', balance: 'vacation', amount: 7 }] },
    });
    await expect(answer(absence)).rejects.toThrow('balances/vacation-short');
    await answer(absence, 'rejected', 'Too few days');
    expect(await mine()).toMatchObject([
      { status: 'rejected', decisionComment: 'Too few days', decidedBy: { id: 'maria' } },
    ]);
  });

  it('frees the dates, the days and the task on withdrawal, which only a pending one allows', async () => {
    const { id } = await applyFor(anna, '2026-07-06', '2026-07-17');
    expect(await daysLeft()).toBe(15);
    await anna.call(withdrawAbsence, { id });
    await anna.call(withdrawAbsence, { id });
    expect([await daysLeft(), await inbox()]).toEqual([25, []]);
    await expect(anna.call(withdrawAbsence, { id: (await approvedVacation()).id })).rejects.toThrow(
      'absence/already-decided',
    );
  });

  it('keeps an application’s meaning when its type is removed', async () => {
    const absence = await applyFor(anna, '2026-07-06', '2026-07-10', { typeId: 'parental' });
    await org.import({
      settings: { absence: { types: [{ id: 'vacation', name: 'Semester', kind: 'vacation' }] } },
    });
    await answer(absence);
    expect(await mine()).toMatchObject([
      { status: 'approved', type: { kind: 'parental', payrollCode: 'PARENTAL' } },
    ]);
    await expect(applyFor(anna, '2026-08-03', '2026-08-03', { typeId: 'parental' })).rejects.toThrow(
      'absence/unknown-type',
    );
  });
});

describe('changing an approved absence', () => {
  it('gives back the three workdays of a sick Thursday to Monday, once that is approved', async () => {
    const vacation = await approvedVacation();
    org.setTime('2026-07-20 09:00');
    await askTo('sick', vacation, '2026-07-09', '2026-07-13');
    const [task] = await inbox();
    expect(task).toMatchObject({ isChange: true, dates: { from: '2026-07-09', to: '2026-07-13' } });
    expect((await maria.call(getTask, { id: task.id })).detail.returns).toBe(3);
    expect(await daysLeft()).toBe(15);

    await answer(vacation);
    expect(await daysLeft()).toBe(18);
    expect(await mine()).toMatchObject([
      { id: vacation.id, status: 'approved' },
      { from: '2026-07-09', to: '2026-07-13', status: 'approved', type: { kind: 'sick' } },
    ]);
  });

  it('frees cancelled dates for a new application', async () => {
    const vacation = await approvedVacation();
    await askTo('cancel', vacation, '2026-07-08', '2026-07-09');
    await expect(applyFor(anna, '2026-07-08', '2026-07-09', { typeId: 'parental' })).rejects.toThrow(
      'absence/overlap',
    );
    await answer(vacation);
    await applyFor(anna, '2026-07-08', '2026-07-09', { typeId: 'parental' });
    expect(await daysLeft()).toBe(17);

    await askTo('cancel', vacation, '2026-07-06', '2026-07-17');
    expect((await anna.call(getAbsence, { id: vacation.id })).returns).toBe(8);
    await answer(vacation);
    expect(await anna.call(getAbsence, { id: vacation.id })).toMatchObject({
      absence: { status: 'cancelled' },
      actions: [],
    });
    expect(await daysLeft()).toBe(25);
  });

  it('stays as it was when the request is withdrawn or rejected', async () => {
    const vacation = await approvedVacation();
    const { changes } = await askTo('cancel', vacation, '2026-07-06', '2026-07-10');
    await anna.call(withdrawAbsence, { id: vacation.id, changeId: changes[0].id });
    await askTo('cancel', vacation, '2026-07-13', '2026-07-17');
    await askTo('cancel', vacation, '2026-07-13', '2026-07-17');
    await answer(vacation, 'rejected', 'Your cover is booked');
    expect(await mine()).toMatchObject([
      { status: 'approved', changes: [{ status: 'withdrawn' }, { status: 'rejected' }] },
    ]);
    expect(await daysLeft()).toBe(15);
  });
});

describe('finding absence', () => {
  it('pages the list, the latest first', async () => {
    for (let day = 0; day < 27; day++)
      await applyFor(anna, addDays('2026-07-01', day), undefined, { typeId: 'other' });
    const first = await anna.call(listAbsences, {});
    const second = await anna.call(listAbsences, { cursor: first.next });
    expect(first.items[0].from).toBe('2026-07-27');
    expect(second).toMatchObject({ items: [{ from: '2026-07-02' }, { from: '2026-07-01' }], next: null });
  });

  it('knows old absence however many have come since, and whichever are withdrawn', async () => {
    const dates = datesIn({ from: '2026-07-01', to: '2026-07-23' });
    const made = [];
    for (const date of dates) made.push(await applyFor(anna, date, date, { typeId: 'other' }));
    for (const { id } of [made[1], ...made.slice(-4)]) await anna.call(withdrawAbsence, { id });
    await applyFor(anna, '2026-06-30');

    const held = ['2026-06-30', dates[0], ...dates.slice(2, -4)];
    const { db } = await org.context();
    for (const from of ['2026-06-01', '2026-07-02', '2026-07-03', '2026-07-04']) {
      const found = await listAbsencesIn(db, 'anna', { from, to: '2026-07-31' });
      expect(found.map(({ to }) => to)).toEqual(held.filter((date) => date >= from));
    }
    expect((await preview('2026-07-01', '2026-07-01')).refusal.code).toBe('absence/overlap');
    expect((await preview('2026-07-02', '2026-07-02')).refusal).toBeNull();
  });

  it('finds leave from 03:00 on New Year’s Day for the night shift of the year before', async () => {
    const { id } = await applyFor(anna, '2027-01-01', '2027-01-01', { typeId: 'sick', fromTime: '03:00' });
    const { db } = await org.context();
    expect(await listAbsencesIn(db, 'anna', { from: '2026-12-01', to: '2026-12-31' })).toMatchObject([
      { id },
    ]);
    expect(await listAbsencesIn(db, 'anna', { from: '2026-12-28', to: '2027-01-03' })).toMatchObject([
      { id },
    ]);
    expect(await listAbsencesIn(db, 'anna', { from: '2026-11-01', to: '2026-11-30' })).toEqual([]);
  });
});
