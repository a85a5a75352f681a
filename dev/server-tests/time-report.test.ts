import { requestAbsenceChange } from '@hourwell/api/absence';
import { syncPunches } from '@hourwell/api/punch';
import { getTask } from '@hourwell/api/tasks';
import { editTimeReport } from '@hourwell/api/time-report';
import { balanceSummary } from '@hourwell/backend/features/balances/balanceSummary';
import { describe, expect, it } from 'vitest';
import { applyFor } from '../testing/applyFor';
import { createOrganisation } from '../testing/createOrganisation';
import { decide } from '../testing/decide';
import { punchAt, reportTime } from '../testing/reportTime';

const MON = '2026-09-07';

/** Time counts from September, and it is now 2 October. */
async function afterSeptember(person, sketch = {}) {
  const org = await createOrganisation({ now: '2026-09-01 08:00', ...sketch });
  org.setTime('2026-10-02 12:00');
  return { org, september: reportTime(org, person, MON), october: reportTime(org, person) };
}

describe('editing', () => {
  it('applies a resent edit once, also when it arrives after a later one or after submitting', async () => {
    const { org, september } = await afterSeptember('bo');
    const first = { id: 'first', periodStart: '2026-09-01', edit: { kind: 'cell', date: MON, minutes: 480 } };
    await org.as('bo').call(editTimeReport, first);
    await september.edit({ kind: 'cell', date: MON, minutes: 450 });
    await org.as('bo').call(editTimeReport, first);
    await september.submit();
    expect((await org.as('bo').call(editTimeReport, first)).rows).toMatchObject([{ minutes: 450 }]);
  });

  it('refuses 25 hours, and a row that overlaps one in the period before', async () => {
    const { september, october } = await afterSeptember('anna');
    await expect(september.addRow(MON, { minutes: 1500 })).rejects.toThrow('time-report/day-limit');
    await september.addRow('2026-09-30', { start: '20:00', end: '02:00' });
    await expect(october.addRow('2026-10-01', { start: '01:00', end: '03:00' })).rejects.toThrow(
      'time-report/overlap',
    );
  });

  it('takes only the organisation’s dimension values, and keeps their names', async () => {
    const { september } = await afterSeptember('anna', {
      settings: { dimensionKinds: [{ id: 'project', name: 'Project' }] },
      files: { 'dimensions.csv': [{ kind: 'project', code: 'P-1', name: 'Harbour' }] },
    });
    const book = (project) => september.addRow(MON, { minutes: 60 }, { dimensions: { project } });
    await expect(book('P-2')).rejects.toThrow('dimensions/unknown');
    await book('P-1');
    expect((await book('P-1')).dimensionValues).toEqual([{ kind: 'project', code: 'P-1', name: 'Harbour' }]);
  });

  it('fixes the periods, the zone and the time codes once time is reported', async () => {
    const ordinary = { id: 'ordinary', name: 'Work' };
    const settings = { timeReport: { timeCodes: [ordinary, { id: 'travel', name: 'Travel' }] } };
    const { org, september } = await afterSeptember('anna', { settings });
    await september.fill();
    const { errors } = await org.tryImport({
      settings: { periods: { every: 'week' }, zone: 'Europe/London', timeReport: { timeCodes: [ordinary] } },
    });
    expect(errors.map(({ column }) => column)).toEqual(['periods', 'zone', 'timeReport.timeCodes']);
  });
});

describe('submitting and deciding', () => {
  it('locks the report, opens it again on rejection, and locks it for good on approval', async () => {
    const { september } = await afterSeptember('anna');
    await september.fill();
    await september.submit();
    await expect(september.addRow(MON, { minutes: 30 })).rejects.toThrow('read-only');
    await september.decide('rejected', 'Monday is missing half an hour');
    expect(await september.read()).toMatchObject({
      status: 'rejected',
      rejectComment: 'Monday is missing half an hour',
    });

    await september.addRow(MON, { minutes: 30 });
    await september.submit();
    await september.decide();
    expect(await september.read()).toMatchObject({
      status: 'approved',
      rejectComment: null,
      review: { flexMinutes: 30 },
    });
    expect((await september.submit()).status).toBe('approved');
    await expect(september.addRow(MON, { minutes: 30 })).rejects.toThrow('read-only');
  });

  it.each([
    ['2026-09-30 08:00', 'in'],
    ['2026-10-02 08:00', undefined],
  ])('shows the approver an open punch only if it is in the period: %s', async (moment, shown) => {
    const { org, september } = await afterSeptember('anna');
    await org.as('anna').call(syncPunches, { punches: [punchAt('in', moment)] });
    const { id } = await september.submit();
    const { detail } = await org.as('maria').call(getTask, { id: `approve_time-${id}` });
    expect(detail.punch?.type).toBe(shown);
  });

  it('goes in date order', async () => {
    const { org, september, october } = await afterSeptember('cia');
    await expect(october.submit()).rejects.toThrow('submit-earlier-first');
    await september.submit();
    await october.submit();
    await expect(reportTime(org, 'cia', '2026-11-01').submit()).rejects.toThrow('not-started');
    await expect(october.decide()).rejects.toThrow('approve-earlier-first');
    await september.decide();
    await october.decide();
    expect((await october.read()).status).toBe('approved');
  });

  it('waits for a pending absence, then settles the schedule less that absence as rows', async () => {
    const { org, september } = await afterSeptember('cia');
    const sickness = await applyFor(org.as('cia'), MON, MON, { typeId: 'sick' });
    await september.submit();
    await expect(september.decide()).rejects.toThrow('absence-pending');
    await decide(org.as('maria'), 'approve_absence', sickness.id);
    await september.decide();
    const { rows, review } = await september.read();
    expect([rows.length, review.workedMinutes, review.flexMinutes]).toEqual([21, 21 * 480, 0]);
  });
});

describe('time that turns up late', () => {
  it('goes on the open report with its original date, shows on that date, and is not taken twice', async () => {
    const { org, september, october } = await afterSeptember('anna');
    await september.fill();
    await september.submit();
    await september.decide();
    await october.punch('2026-09-26 09:00', '2026-09-26 12:00');

    expect((await october.read()).review.corrections).toMatchObject([{ date: '2026-09-26', minutes: 180 }]);
    const { rows, review } = await september.read();
    expect([rows.length, review.days[25].workedMinutes]).toEqual([22, 180]);
    await expect(october.addRow('2026-09-26', { start: '11:00', end: '13:00' })).rejects.toThrow('overlap');
    await expect(october.addRow(MON, { start: '16:00', end: '18:00' })).rejects.toThrow('overlap');

    await october.fill();
    await october.submit();
    await october.decide();
    const ctx = await org.context('anna');
    expect((await balanceSummary(ctx, ctx.caller)).flex.value).toBe(180);
  });

  it('adds only the time beyond an approved day that it overlaps', async () => {
    const { september, october } = await afterSeptember('cia');
    await september.submit();
    await september.decide();
    await october.punch('2026-09-30 08:00', '2026-09-30 18:30');
    const [{ date, pairs }] = (await october.read()).review.suggestions;
    const { rows } = await october.edit({ kind: 'punches', date, ids: [pairs[0].id], choice: 'replace' });
    expect(rows).toMatchObject([{ date: '2026-09-30', minutes: 90 }]);
  });

  it('pays a day of cancelled leave once in discrepancy mode, and gives no flex for it', async () => {
    const { org, september, october } = await afterSeptember('cia');
    const { id } = await applyFor(org.as('cia'), MON, MON, { typeId: 'unpaid' });
    await decide(org.as('maria'), 'approve_absence', id);
    await september.submit();
    await september.decide();
    await org
      .as('cia')
      .call(requestAbsenceChange, { absenceId: id, id: 'undo', kind: 'cancel', from: MON, to: MON });
    await decide(org.as('maria'), 'approve_absence', id);
    await october.addRow(MON, { minutes: 480 });
    const ctx = await org.context('cia');
    expect((await balanceSummary(ctx, ctx.caller)).flex.value).toBe(0);
    expect((await september.read()).review.days[6]).toMatchObject({ workedMinutes: 480, flexMinutes: 0 });
  });

  it('leaves a submitted report as the approver sees it, and returns to it if it is rejected', async () => {
    const { september, october } = await afterSeptember('anna');
    await september.submit();
    await october.punch('2026-09-30 08:00', '2026-09-30 17:00');
    expect([(await september.read()).rows.length, (await october.read()).rows.length]).toEqual([0, 1]);
    await september.decide('rejected', 'It is empty');
    expect([(await september.read()).rows.length, (await october.read()).rows.length]).toEqual([1, 0]);
  });
});

it('charges flex leave on a day that was filled from the schedule, before and after approval', async () => {
  const { org, september } = await afterSeptember('anna');
  const takeOff = async (date, more) => {
    const { id } = await applyFor(org.as('anna'), date, date, { typeId: 'flex', ...more });
    await decide(org.as('maria'), 'approve_absence', id);
  };
  await september.fill();
  await september.addRow('2026-09-05', { minutes: 900 });
  await takeOff(MON, { fromTime: '15:00' });
  await takeOff('2026-09-08');
  await september.addRow('2026-09-08', { start: '09:00', end: '10:00' });
  expect((await september.read()).review).toMatchObject({
    flexMinutes: 900 - 120 - 420,
    workedWhileAbsent: [],
  });

  await september.submit();
  await september.decide();
  await takeOff('2026-09-09', { toTime: '09:00' });
  const ctx = await org.context('anna');
  expect((await balanceSummary(ctx, ctx.caller)).flex.value).toBe(360 - 60);
});

it('settles the flex that the review showed, the same for the same month in all three modes', async () => {
  const { org } = await afterSeptember('anna');
  const [day, period, discrepancy] = ['anna', 'bo', 'cia'].map((person) => reportTime(org, person, MON));
  await day.punch(`${MON} 08:00`, `${MON} 17:40`);
  await period.edit({ kind: 'cell', date: MON, minutes: 520 });
  await discrepancy.addRow(MON, { minutes: 40 });

  for (const report of [day, period, discrepancy]) {
    await report.fill();
    const { userId, review } = await report.read();
    await report.submit();
    await report.decide();
    const ctx = await org.context(userId);
    expect([review.flexMinutes, (await balanceSummary(ctx, ctx.caller)).flex.value]).toEqual([40, 40]);
  }
});
