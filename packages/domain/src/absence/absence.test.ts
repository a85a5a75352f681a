import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, timeAtMinute } from '../calendar';
import {
  absenceDates,
  absenceSettingsSchema,
  applicableDates,
  applicationSchema,
  coveredMinutes,
  datesRefusal,
  decideAbsence,
  decideChange,
  endsBeforeStart,
  firstOverlap,
  newAbsence,
  overlapRefusal,
  possibleChanges,
  requestChange,
  stretchesOf,
} from '.';

const settings = absenceSettingsSchema.parse({});
const yes = { outcome: 'approved', comment: null, by: { id: 'm', name: 'Maja' }, at: 2 };

const applied = (from, to, more = {}) =>
  newAbsence(applicationSchema.parse({ id: `a${from}`, typeId: 'vacation', from, to, ...more }), {
    userId: 'u',
    settings,
    now: 1,
  });
const approved = (from, to, more) => decideAbsence(applied(from, to, more), yes);
const asked = (absence, kind, from, to) =>
  requestChange(absence, { id: from, kind, from, to, comment: '' }, settings, 3);
const changed = (absence, kind, from, to) =>
  decideChange(asked(absence, kind, from, to), yes, settings, 'sick-1');

describe('absence types', () => {
  it('fills in what follows from the kind, and parses its own output', () => {
    const parsed = absenceSettingsSchema.parse({
      types: [
        { id: 'sem', name: 'Semester', kind: 'vacation' },
        { id: 'tjl', name: 'Ledig', kind: 'unpaid' },
      ],
    });
    expect(parsed.types).toMatchObject([
      { draws: 'vacation', earnsVacationDays: 'all', payrollCode: 'SEM', name: { en: 'Semester' } },
      { draws: 'none', earnsVacationDays: 'none' },
    ]);
    expect(absenceSettingsSchema.parse(parsed)).toEqual(parsed);
  });

  it('refuses sickness that draws a balance, and an id used twice', () => {
    const sick = { id: 's', name: 'Sick', kind: 'sick' };
    expect(() => absenceSettingsSchema.parse({ types: [{ ...sick, draws: 'flex' }] })).toThrow('Sickness');
    expect(() => absenceSettingsSchema.parse({ types: [sick, sick] })).toThrow('same id');
  });
});

describe('the scheduled time that an absence covers', () => {
  const day = { date: '2026-09-09', start: '08:00', end: '17:00', breakMinutes: 60, breakStart: null };
  const night = { date: '2026-09-09', start: '23:00', end: '07:00', breakMinutes: 30, breakStart: '03:00' };

  it.each([
    ['a whole day', day, '2026-09-09', {}, 480],
    ['an afternoon from the start of lunch', day, '2026-09-09', { fromTime: '12:00' }, 240],
    ['a morning', day, '2026-09-09', { toTime: '10:30' }, 150],
    ['a night shift that starts on its date', night, '2026-09-09', {}, 450],
    ['none of the night before', night, '2026-09-10', {}, 0],
    ['the rest of a night, from 02:00', night, '2026-09-10', { fromTime: '02:00' }, 270],
  ])('takes %s', (_, shift, date, times, expected) => {
    expect(coveredMinutes(applied(date, date, times), shift)).toBe(expected);
  });
});

describe('applying', () => {
  const applicable = applicableDates({ balancesFrom: '2026-01-01', left: '2028-12-31' }, '2026-06-01');

  it.each([
    ['2026-06-05', '2026-06-04', {}, 'absence/ends-before-start'],
    ['2026-06-05', '2026-06-05', { fromTime: '13:00', toTime: '13:00' }, 'absence/ends-before-start'],
    ['2025-12-31', '2026-01-02', {}, 'absence/too-early'],
    ['2028-12-30', '2029-01-02', {}, 'absence/too-late'],
    ['2026-06-05', '2028-06-05', {}, 'absence/too-long'],
    ['2026-06-05', '2026-06-06', { fromTime: '13:00', toTime: '09:00' }, undefined],
  ])('%s to %s %o gives %s', (from, to, times, code) => {
    expect(datesRefusal(applied(from, to, times), applicable)?.code).toBe(code);
  });

  it('refuses 4–6 May on top of 3–5 May, naming the first shared date', () => {
    expect(
      overlapRefusal(applied('2027-05-04', '2027-05-06'), [approved('2027-05-03', '2027-05-05')], []),
    ).toMatchObject({ code: 'absence/overlap', details: { date: '2027-05-04' } });
  });

  it('frees the dates of a rejected, withdrawn or cancelled application', () => {
    const others = ['rejected', 'withdrawn', 'cancelled'].map((status) => ({
      ...applied('2027-05-03', '2027-05-05'),
      status,
    }));
    expect(overlapRefusal(applied('2027-05-04', '2027-05-06'), others, [])).toBeNull();
  });

  it('finds an overlap exactly when two stretches share a minute', () => {
    const hour = fc.option(fc.integer({ min: 0, max: 23 }));
    const stretch = fc
      .tuple(fc.nat(3), fc.nat(2), hour, hour)
      .map(([start, days, fromHour, toHour]) => ({
        hours: [start * 24 + (fromHour ?? 0), (start + days) * 24 + (toHour ?? 24)],
        absence: applied(addDays('2026-10-23', start), addDays('2026-10-23', start + days), {
          fromTime: fromHour === null ? null : timeAtMinute(fromHour * 60),
          toTime: toHour === null ? null : timeAtMinute(toHour * 60),
        }),
      }))
      .filter(({ absence }) => !endsBeforeStart(absence));
    fc.assert(
      fc.property(stretch, stretch, (a, b) => {
        expect(firstOverlap(a.absence, b.absence) !== null).toBe(
          a.hours[0] < b.hours[1] && b.hours[0] < a.hours[1],
        );
      }),
      { seed: 12, numRuns: 500 },
    );
  });
});

describe('changing an approved absence', () => {
  const vacation = approved('2026-07-06', '2026-07-17');

  it('alters no date while it waits, or when it is rejected', () => {
    const waiting = asked(vacation, 'cancel', '2026-07-06', '2026-07-08');
    expect(absenceDates(waiting)).toHaveLength(12);
    expect(possibleChanges(waiting, settings)).toEqual([]);
    const [after, ...more] = decideChange(
      waiting,
      { ...yes, outcome: 'rejected', comment: 'No' },
      settings,
      'x',
    );
    expect(after).toMatchObject({
      status: 'approved',
      cancelledDates: [],
      changes: [{ status: 'rejected', decisionComment: 'No' }],
    });
    expect(more).toEqual([]);
  });

  it('turns sick days into an approved sick leave that does not overlap the vacation', () => {
    const [rest, sick] = changed(vacation, 'sick', '2026-07-09', '2026-07-13');
    expect(stretchesOf(rest)).toMatchObject([
      { from: '2026-07-06', to: '2026-07-08' },
      { from: '2026-07-14', to: '2026-07-17' },
    ]);
    expect(sick).toMatchObject({
      from: '2026-07-09',
      to: '2026-07-13',
      status: 'approved',
      type: { kind: 'sick' },
      replacesId: vacation.id,
    });
    expect(firstOverlap(rest, sick)).toBeNull();
    expect(possibleChanges(sick, settings)).toEqual(['cancel']);
  });

  it('keeps earlier cancelled dates out of the sick leave, and the times of a part day', () => {
    const [rest] = changed(
      approved('2026-07-06', '2026-07-10', { fromTime: '13:00' }),
      'cancel',
      '2026-07-07',
      '2026-07-07',
    );
    const [, sick] = changed(rest, 'sick', '2026-07-06', '2026-07-08');
    expect(absenceDates(sick)).toEqual(['2026-07-06', '2026-07-08']);
    expect(sick.fromTime).toBe('13:00');
  });

  it('is cancelled once no date is left', () => {
    expect(changed(vacation, 'cancel', '2026-07-06', '2026-07-17')[0].status).toBe('cancelled');
  });

  it('refuses dates outside it, and any change to one that is not approved', () => {
    expect(() => asked(vacation, 'sick', '2026-07-16', '2026-07-20')).toThrow('absence/no-dates');
    expect(() => asked(applied('2026-07-06', '2026-07-17'), 'cancel', '2026-07-06', '2026-07-06')).toThrow(
      'absence/not-changeable',
    );
  });
});
