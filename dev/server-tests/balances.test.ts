import { previewAbsence, requestAbsenceChange, withdrawAbsence } from '@hourwell/api/absence';
import { getBalances, getBalancesOn, getStatement } from '@hourwell/api/balances';
import { syncPunches } from '@hourwell/api/punch';
import { editTimeReport, submitTimeReport } from '@hourwell/api/time-report';
import { payrollLinesOf } from '@hourwell/backend/features/balances/payrollLinesOf';
import { createBatch } from '@hourwell/backend/features/payroll/createBatch';
import { sumLines } from '@hourwell/domain/balances';
import { addMonths } from '@hourwell/domain/calendar';
import { reportIdOf } from '@hourwell/domain/time-report';
import { describe, expect, it } from 'vitest';
import { applyFor } from '../testing/applyFor';
import { createOrganisation } from '../testing/createOrganisation';
import { decide } from '../testing/decide';
import { punchAt, reportTime } from '../testing/reportTime';

const timeReport = {
  timeCodes: [
    { id: 'ordinary', name: 'Ordinary' },
    { id: 'overtime', name: 'Overtime', countsAsOvertime: true, compFactor: 1.5 },
  ],
};

const inSeptember = (more = {}) =>
  createOrganisation({ now: '2026-09-01', ...more, settings: { timeReport, ...more.settings } });
const balancesOf = (org, person) => org.as(person).call(getBalances, {});
const linesOf = async (org, person, balance) => (await org.as(person).call(getStatement, { balance })).items;
const corrections = async (...of) => (await linesOf(...of)).filter(({ corrects }) => corrects);

async function approveMonth(org, person, month) {
  org.setTime(addMonths(`${month}-02`, 1));
  const report = reportTime(org, person, `${month}-01`);
  await report.submit();
  await report.decide();
}

async function grant(org, person, ...application) {
  const absence = await applyFor(org.as(person), ...application);
  await decide(org.as('maria'), 'approve_absence', absence.id);
  return absence;
}

it('moves flex once for a long punched day, however often the punches are sent', async () => {
  const org = await inSeptember();
  org.setTime('2026-09-01 18:00');
  const punches = [punchAt('in', '2026-09-01 08:00'), punchAt('out', '2026-09-01 17:40')];
  await org.as('anna').call(syncPunches, { punches });
  await org.as('anna').call(syncPunches, { punches });
  expect((await balancesOf(org, 'anna')).flex).toMatchObject({ value: 40, unapproved: 40 });
  expect(await linesOf(org, 'anna', 'flex')).toMatchObject([
    { reason: { worked: 520, target: 480 }, state: 'provisional' },
  ]);
});

it('settles overtime and its comp time when the report is approved', async () => {
  const org = await inSeptember();
  org.setTime('2026-09-13');
  await reportTime(org, 'cia').addRow('2026-09-12', { minutes: 120 }, { timeCode: 'overtime' });
  expect(await balancesOf(org, 'cia')).toMatchObject({
    approvedThrough: null,
    comp: { value: 180, unapproved: 180 },
  });
  await approveMonth(org, 'cia', '2026-09');
  expect(await balancesOf(org, 'cia')).toMatchObject({
    approvedThrough: '2026-09-30',
    flex: { value: 0 },
    comp: { value: 180, unapproved: 0 },
    overtime: { value: 120, thisMonth: 0 },
  });
});

it('charges no vacation for Midsummer Eve', async () => {
  const org = await createOrganisation({ now: '2026-06-01' });
  const { effect } = await org
    .as('anna')
    .call(previewAbsence, { id: 'new', typeId: 'vacation', from: '2026-06-15', to: '2026-06-21' });
  expect(effect).toMatchObject({ cost: 4, parts: [{ left: 21 }] });
});

it('grants only one of two racing applications that the days do not both cover', async () => {
  const org = await inSeptember({
    files: { 'opening-balances.csv': [{ person: 'anna', balance: 'vacation', amount: 7 }] },
  });
  const answers = await Promise.allSettled([
    applyFor(org.as('anna'), '2026-10-05', '2026-10-09'),
    applyFor(org.as('anna'), '2026-11-09', '2026-11-13'),
  ]);
  expect(answers.flatMap(({ reason }) => reason?.toJSON() ?? [])).toEqual([
    { code: 'balances/vacation-short', details: { date: '2026-11-11', short: 3 } },
  ]);
  expect((await balancesOf(org, 'anna')).vacation.thisYear.leftToBook).toBe(2);
});

describe('after a period is approved', () => {
  it('returns the days of a vacation that turns out to have been sickness, and tells payroll with the next report', async () => {
    const org = await inSeptember();
    const { id } = await grant(org, 'cia', '2026-09-07', '2026-09-18');
    await approveMonth(org, 'cia', '2026-09');
    await org.as('cia').call(requestAbsenceChange, {
      absenceId: id,
      id: 'sick',
      kind: 'sick',
      from: '2026-09-10',
      to: '2026-09-14',
      comment: '',
    });
    expect((await balancesOf(org, 'cia')).vacation.value).toBe(15);
    await decide(org.as('maria'), 'approve_absence', id);
    expect(await balancesOf(org, 'cia')).toMatchObject({ vacation: { value: 18 }, flex: { value: 0 } });

    await approveMonth(org, 'cia', '2026-10');
    const [october] = await payrollLinesOf(await org.context(), [{ userId: 'cia', periodEnd: '2026-10-31' }]);
    expect(
      october
        .filter(({ event }) => event === 'taken')
        .map(({ amount, correctionOf }) => [amount, correctionOf]),
    ).toEqual([
      [-1, '2026-09-10'],
      [-1, '2026-09-11'],
      [-1, '2026-09-14'],
    ]);
    expect((await balancesOf(org, 'cia')).vacation.value).toBe(18);
  });

  it('keeps a back-dated application reserved through the next approval, until it is withdrawn', async () => {
    const org = await inSeptember();
    await approveMonth(org, 'cia', '2026-09');
    const { id } = await applyFor(org.as('cia'), '2026-09-21');
    await approveMonth(org, 'cia', '2026-10');
    expect((await balancesOf(org, 'cia')).vacation).toMatchObject({
      value: 25,
      thisYear: { leftToBook: 24 },
    });
    await org.as('cia').call(withdrawAbsence, { id });
    expect((await balancesOf(org, 'cia')).vacation.thisYear.leftToBook).toBe(25);
  });

  it('counts time that turns up late once, as a correction of its own date', async () => {
    const org = await inSeptember();
    org.setTime('2026-09-30 18:00');
    await reportTime(org, 'anna').fill();
    await approveMonth(org, 'anna', '2026-09');
    await reportTime(org, 'anna').punch('2026-09-26 09:00', '2026-09-26 10:30');
    const correction = { date: '2026-10-01', amount: 90, corrects: { date: '2026-09-26' } };
    expect(await linesOf(org, 'anna', 'flex')).toMatchObject([{ ...correction, state: 'provisional' }]);
    org.setTime('2026-10-31');
    await reportTime(org, 'anna').fill();
    await approveMonth(org, 'anna', '2026-10');
    expect(await linesOf(org, 'anna', 'flex')).toMatchObject([{ ...correction, state: 'settled' }]);
  });

  it('works a grant out anew when the import brings a last day of employment', async () => {
    const org = await createOrganisation({
      now: '2026-01-05',
      people: { cia: { policy: 'DE', annualDays: 30 } },
    });
    await approveMonth(org, 'cia', '2026-01');
    await org.import({ people: { cia: { left: '2026-06-30' } } });
    expect(await corrections(org, 'cia', 'vacation')).toMatchObject([{ amount: -15, corrects: { was: 30 } }]);
  });

  it('lets no change of settings reach into it', async () => {
    const org = await inSeptember();
    org.setTime('2026-09-30 18:00');
    await reportTime(org, 'anna').fill();
    await reportTime(org, 'anna').addRow('2026-09-12', { minutes: 120 }, { timeCode: 'overtime' });
    await approveMonth(org, 'anna', '2026-09');
    await org.import({
      settings: {
        timeReport: { timeCodes: [timeReport.timeCodes[0], { ...timeReport.timeCodes[1], compFactor: 2 }] },
        balances: { policies: { generous: { preset: 'SE', vacation: { annualDays: 30 } } } },
        holidays: {
          calendars: { own: { country: 'SE', closed: [{ date: '09-15', name: 'Founders’ day' }] } },
        },
      },
    });
    await grant(org, 'anna', '2026-09-01', '2026-09-01', { typeId: 'sick' });
    expect(await balancesOf(org, 'anna')).toMatchObject({
      flex: { value: 0 },
      comp: { value: 180 },
      vacation: { value: 25, nextYear: { parts: { granted: 30 } } },
    });
  });

  it('takes back an estimate for days off once the rest of the roster has shifts in the leave', async () => {
    const shift = (date) => ({ person: 'rolf', date, start: '08:00', end: '16:00' });
    const org = await inSeptember();
    await grant(org, 'rolf', '2026-09-29', '2026-10-05');
    await approveMonth(org, 'rolf', '2026-09');
    expect((await balancesOf(org, 'rolf')).vacation.thisYear.leftToBook).toBe(20);
    await org.import({ files: { 'shifts.csv': ['2026-10-03', '2026-10-04', '2026-10-09'].map(shift) } });
    expect((await balancesOf(org, 'rolf')).vacation.thisYear.leftToBook).toBe(23);
  });
});

it('knows next month’s shifts when a week that reaches into it is approved early', async () => {
  const org = await createOrganisation({ now: '2026-09-28', settings: { periods: { every: 'week' } } });
  const [rolf, periodStart] = [org.as('rolf'), '2026-09-28'];
  await org.import({
    files: { 'shifts.csv': [{ person: 'rolf', date: '2026-10-02', start: '08:00', end: '16:00' }] },
  });
  await rolf.call(editTimeReport, { id: 'fill', periodStart, edit: { kind: 'fill', dates: ['2026-10-02'] } });
  await rolf.call(submitTimeReport, { periodStart });
  await decide(org.as('maria'), 'approve_time', reportIdOf('rolf', periodStart));
  expect(await balancesOf(org, 'rolf')).toMatchObject({ approvedThrough: '2026-10-04', flex: { value: 0 } });
});

describe('someone who is hired again', () => {
  const files = {
    'opening-balances.csv': [
      { person: 'cia', balance: 'flex', amount: 10 },
      { person: 'cia', balance: 'vacation', amount: 7 },
      { person: 'cia', balance: 'absence', amount: 91, absenceType: 'unpaid' },
    ],
    'adjustments.csv': [
      { person: 'cia', date: '2026-09-01', balance: 'comp', kind: 'correction', amount: 2, reason: 'Owed' },
    ],
  };
  const afresh = {
    flex: { value: 0 },
    comp: { value: 0 },
    vacation: { value: 0, nextYear: { parts: { granted: 13 } } },
  };

  async function hiredAgain() {
    const org = await inSeptember({ people: { cia: { left: '2026-09-15' } }, files });
    await approveMonth(org, 'cia', '2026-09');
    await createBatch(await org.context(), '2026-09-01');
    await org.import({ people: { cia: { hired: '2026-10-01', left: null } } });
    return org;
  }

  it('does not get the opening balances again that went to payroll at leaving', async () => {
    const org = await hiredAgain();
    expect(await balancesOf(org, 'cia')).toMatchObject(afresh);
    await org.import({ files });
    expect(await balancesOf(org, 'cia')).toMatchObject(afresh);
  });

  it('sees no line of the earlier employment, also after a back-dated change', async () => {
    const org = await hiredAgain();
    expect(await linesOf(org, 'cia', 'flex')).toEqual([]);
    await approveMonth(org, 'cia', '2026-10');
    await grant(org, 'cia', '2026-10-05', '2026-10-05', { typeId: 'sick' });
    expect(await corrections(org, 'cia', 'vacation')).toEqual([]);
    expect(await balancesOf(org, 'cia')).toMatchObject(afresh);
  });
});

describe('half a year of history', () => {
  async function halfAYear() {
    const org = await inSeptember();
    for (const month of ['2026-09', '2026-10', '2026-11', '2026-12', '2027-01']) {
      org.setTime(`${month}-20`);
      await reportTime(org, 'cia').addRow(`${month}-15`, { minutes: 30 });
      await approveMonth(org, 'cia', month);
    }
    return org;
  }

  it('comes in pages whose lines add up to the headline', async () => {
    const cia = (await halfAYear()).as('cia');
    const first = await cia.call(getStatement, { balance: 'flex' });
    const second = await cia.call(getStatement, { balance: 'flex', cursor: first.next });
    expect([first.from, second.from, second.next]).toEqual(['2026-11-01', '2026-09-01', null]);
    expect([first.today.summary.flex.value, sumLines([...first.items, ...second.items])]).toEqual([150, 150]);
  });

  it('tells the balances on any date from go-live to three years ahead', async () => {
    const cia = (await halfAYear()).as('cia');
    const on = (date) => cia.call(getBalancesOn, { date });
    expect(await on('2026-10-14')).toMatchObject({ basis: 'approved', totals: { flex: 30, vacation: 25 } });
    expect(await on('2026-10-15')).toMatchObject({ totals: { flex: 60 } });
    expect(await on('2027-04-01')).toMatchObject({ basis: 'forecast', totals: { flex: 150, vacation: 30 } });
    await expect(on('2026-08-31')).rejects.toMatchObject({ code: 'balances/before-start' });
    await expect(on('2031-01-01')).rejects.toMatchObject({ code: 'balances/too-far-ahead' });
  });
});
