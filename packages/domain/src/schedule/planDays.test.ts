import { describe, expect, it } from 'vitest';
import { planDays, workDate } from '.';
import { officeWorker, shiftOn } from './schedule.fixture';

const WEEK = { from: '2026-12-21', to: '2026-12-27' };
const HOLIDAYS = { '2026-12-24': { closedFrom: '12:00' }, '2026-12-25': { closedFrom: null } };
const plan = (person, roster = [], holidays = {}) =>
  planDays(WEEK, { person, roster, holidayOn: (date) => holidays[date] ?? null });
const hours = (days) => days.map((day) => day.targetMinutes / 60);

describe('the planned days', () => {
  it('follow the weekly pattern, which holidays cut', () => {
    const days = plan(officeWorker(), [], HOLIDAYS);
    expect(hours(days)).toEqual([8, 8, 8, 4, 0, 0, 0]);
    expect(days[3]).toMatchObject({ uncutMinutes: 480, shifts: [{ end: '12:00', breakMinutes: 0 }] });
  });

  it('keep lunch where it was when the workplace closes in the afternoon', () => {
    const [monday] = plan(officeWorker(), [], { '2026-12-21': { closedFrom: '14:00' } });
    expect(monday).toMatchObject({ targetMinutes: 300, shifts: [{ end: '14:00', breakStart: '12:00' }] });
  });

  it('keep a rostered shift on a holiday', () => {
    const days = plan(officeWorker({ pattern: null }), [shiftOn('2026-12-25', '07:00', '13:00')], HOLIDAYS);
    expect(hours(days)).toEqual([0, 0, 0, 0, 6, 0, 0]);
  });

  it('let a rostered shift replace the pattern, and a granted open shift add to it', () => {
    const roster = [
      shiftOn('2026-12-21', '10:00', '14:00'),
      shiftOn('2026-12-22', '18:00', '21:00', { id: 'x', open: true }),
    ];
    expect(hours(plan(officeWorker(), roster))).toEqual([4, 11, 8, 8, 8, 0, 0]);
  });

  it('expect nothing before go-live or after the last day of employment', () => {
    const person = { ...officeWorker(), balancesFrom: '2026-12-22', left: '2026-12-23' };
    expect(hours(plan(person))).toEqual([0, 8, 8, 0, 0, 0, 0]);
  });

  it('change mode and pattern on the date that the terms do', () => {
    const person = officeWorker();
    person.terms.push({ ...person.terms[0], from: '2026-12-23', reportingMode: 'period', pattern: null });
    expect(
      plan(person)
        .map((day) => day.mode)
        .slice(1, 3),
    ).toEqual(['day', 'period']);
    expect(hours(plan(person))).toEqual([8, 8, 0, 0, 0, 0, 0]);
  });
});

describe('the work date', () => {
  const shifts = [shiftOn('2026-09-30', '23:00', '07:00'), shiftOn('2026-10-01', '08:00', '12:00')];

  it('is that of the shift overlapped most, or else the date of the start', () => {
    expect(workDate({ date: '2026-10-01', start: '03:30', end: '09:00' }, shifts)).toBe('2026-09-30');
    expect(workDate({ date: '2026-10-01', start: '06:30', end: '11:00' }, shifts)).toBe('2026-10-01');
    expect(workDate({ date: '2026-10-02', start: '22:00', end: '02:00' }, shifts)).toBe('2026-10-02');
  });
});
