import { describe, expect, it } from 'vitest';
import { lateSuggestions, nextToSubmit, openPeriodFor, stayRow } from '.';
import { shiftOn } from '../schedule/schedule.fixture';
import { dayOf, edited, emptySheet, entered, punched } from './timesheet.fixture';

const MON = '2026-09-07';
const stays = (sheet, ...pairs) =>
  pairs.reduce((sofar, [from, to]) => punched(sofar, `${MON} ${from}`, `${MON} ${to}`), sheet);
const answered = (sheet, { date, pairs }, choice) =>
  edited(sheet, { kind: 'punches', date, ids: pairs.map(({ id }) => id), choice });

describe('a closed pair of punches', () => {
  it.each([
    ['spans the scheduled break', [['08:00', '17:20']], 500],
    ['ends during the break', [['08:00', '12:30']], 270],
    [
      'follows a punched lunch',
      [
        ['08:00', '12:00'],
        ['12:45', '17:00'],
      ],
      495,
    ],
    [
      'spans the break after an early lunch',
      [
        ['08:00', '11:00'],
        ['11:30', '17:00'],
      ],
      510,
    ],
    [
      'spans the break before a late lunch',
      [
        ['08:00', '13:30'],
        ['14:00', '17:00'],
      ],
      510,
    ],
    [
      'is split by a slip of the thumb',
      [
        ['08:00', '16:00'],
        ['16:01', '17:00'],
      ],
      479,
    ],
    [
      'is followed by an evening call-out',
      [
        ['08:00', '17:00'],
        ['19:00', '21:00'],
      ],
      600,
    ],
  ])('has the break deducted once when it %s', (_, pairs, worked) => {
    expect(dayOf(stays(emptySheet('day'), ...pairs), MON)).toMatchObject({
      workedMinutes: worked,
      suggestion: null,
    });
  });

  it('lands on the date of its night shift, after midnight too', () => {
    const roster = [shiftOn('2026-09-30', '23:00', '07:00', { breakMinutes: 30, breakStart: '03:00' })];
    const first = punched(emptySheet('day', { roster }), '2026-09-30 23:00', '2026-10-01 03:00');
    const both = punched(first, '2026-10-01 03:30', '2026-10-01 07:00');
    expect(dayOf(both, '2026-09-30')).toMatchObject({ workedMinutes: 450, flexMinutes: 0 });
  });

  it('is 20 minutes of the night shift when the clocks go back between 02:50 and 02:10', () => {
    const shifts = [shiftOn('2026-10-24', '22:00', '04:00'), shiftOn('2026-10-25', '14:00', '22:00')];
    const stay = { id: 'a', from: Date.UTC(2026, 9, 25, 0, 50), to: Date.UTC(2026, 9, 25, 1, 10) };
    expect(stayRow(stay, shifts, 'Europe/Stockholm')).toMatchObject({
      date: '2026-10-24',
      end: '02:10',
      minutes: 20,
    });
  });

  it('stays a punched row when only its comment changes', () => {
    const sheet = stays(emptySheet('day'), ['08:00', '17:00']);
    const save = (end) =>
      entered(
        sheet,
        MON,
        { start: '08:00', end, breakMinutes: 60 },
        { id: sheet.report.rows[0].id, comment: 'Hi' },
      );
    expect([save('17:00'), save('17:30')].map(({ report }) => report.rows[0].source)).toEqual([
      'punch',
      'manual',
    ]);
  });
});

describe('a suggestion', () => {
  const typed = entered(emptySheet('period'), MON, { minutes: 480 }, { dimensions: { project: 'P-1' } });

  it('is all that a pair becomes on a day with typed hours, until the employee answers it', () => {
    const sheet = stays(typed, ['08:00', '17:20']);
    const { workedMinutes, suggestion } = dayOf(sheet, MON);
    expect(workedMinutes).toBe(480);
    expect(suggestion.choices).toEqual([
      { choice: 'replace', total: 500 },
      { choice: 'add', total: 980 },
    ]);
    const after = (choice) => dayOf(answered(sheet, suggestion, choice), MON);
    expect(after('replace')).toMatchObject({
      suggestion: null,
      rows: [{ minutes: 500, dimensions: { project: 'P-1' } }],
    });
    expect(after('add')).toMatchObject({ suggestion: null, workedMinutes: 980 });
    expect(after('dismiss')).toMatchObject({ suggestion: null, workedMinutes: 480 });
  });

  it('cannot be added on top of a row that it mostly overlaps', () => {
    const sheet = stays(entered(emptySheet('day'), MON, { start: '08:00', end: '11:30' }), [
      '09:00',
      '12:00',
    ]);
    expect(dayOf(sheet, MON).suggestion.choices).toEqual([{ choice: 'replace', total: 180 }]);
  });

  it.each([
    ['a standing shift', emptySheet('discrepancy')],
    ['a filled day', edited(emptySheet('day'), { kind: 'fill', dates: [MON] })],
  ])('adds an evening punched just before the end of %s, less the shared minutes', (_, before) => {
    const sheet = stays(before, ['16:58', '20:00']);
    const { suggestion } = dayOf(sheet, MON);
    expect(suggestion.choices).toContainEqual({ choice: 'add', total: 660 });
    expect(dayOf(answered(sheet, suggestion, 'add'), MON)).toMatchObject({
      suggestion: null,
      rows: [{ minutes: 480 }, { start: '17:00', end: '20:00', minutes: 180 }],
    });
  });

  it('is not shown when the punches agree with the report', () => {
    expect(dayOf(stays(typed, ['08:00', '17:00']), MON).suggestion).toBeNull();
  });

  it('still holds the morning’s pair after the cell was typed over at lunch', () => {
    const atLunch = edited(stays(emptySheet('period'), ['08:00', '12:00']), {
      kind: 'cell',
      date: MON,
      minutes: 480,
    });
    expect(dayOf(atLunch, MON).suggestion).toBeNull();
    expect(dayOf(stays(atLunch, ['13:00', '17:30']), MON).suggestion.choices[0]).toEqual({
      choice: 'replace',
      total: 510,
    });
  });

  it('replaces the shift in discrepancy mode, and only when taken', () => {
    const sheet = stays(emptySheet('discrepancy'), ['08:00', '12:00'], ['13:00', '18:00']);
    const { workedMinutes, suggestion } = dayOf(sheet, MON);
    expect([workedMinutes, suggestion.choices]).toEqual([480, [{ choice: 'replace', total: 540 }]]);
    expect(dayOf(answered(sheet, suggestion, 'replace'), MON).workedMinutes).toBe(540);
  });
});

describe('using the punches', () => {
  const overtime = { timeCode: 'overtime', comment: 'Outage' };
  const project = (code) => ({ dimensions: { project: code } });
  const typed = (mode, ...rows) => rows.reduce((sheet, row) => entered(sheet, MON, ...row), emptySheet(mode));
  const used = (sheet) => answered(sheet, dayOf(sheet, MON).suggestion, 'replace');
  const booked = (sheet) =>
    dayOf(sheet, MON).rows.reduce((sums, { dimensions, timeCode, minutes }) => {
      const key = dimensions.project ?? timeCode;
      return { ...sums, [key]: (sums[key] ?? 0) + minutes };
    }, {});

  it.each([
    ['hours beside typed hours', typed('period', [{ minutes: 480 }], [{ minutes: 120 }, overtime])],
    ['the day’s only row', typed('day', [{ minutes: 120 }, overtime])],
    ['clock times', typed('day', [{ start: '17:00', end: '19:00' }, overtime])],
    ['hours beside a standing shift', typed('discrepancy', [{ minutes: 120 }, overtime])],
    ['times after a standing shift', typed('discrepancy', [{ start: '17:00', end: '19:00' }, overtime])],
  ])('keeps overtime typed as %s, and counts it once', (_, sheet) => {
    const after = used(stays(sheet, ['08:00', '19:20']));
    expect(booked(after)).toEqual({ ordinary: 500, overtime: 120 });
    expect(after.report.rows).toContainEqual(sheet.report.rows.at(-1));
    expect(dayOf(after, MON).suggestion).toBeNull();
  });

  it('takes from the punches only the part of the overtime that they cover', () => {
    const sheet = typed('day', [{ start: '17:00', end: '20:00' }, overtime]);
    expect(booked(used(stays(sheet, ['08:00', '18:00'])))).toEqual({ ordinary: 480, overtime: 180 });
  });

  it('replaces both halves of a split shift when the overtime is longer than one', () => {
    const roster = [
      shiftOn(MON, '08:00', '12:00', { id: 'early' }),
      shiftOn(MON, '16:00', '18:00', { id: 'late' }),
    ];
    const sheet = entered(emptySheet('discrepancy', { roster }), MON, { minutes: 180 }, overtime);
    const after = used(stays(sheet, ['07:00', '13:00'], ['16:00', '18:00']));
    expect(booked(after)).toEqual({ ordinary: 300, overtime: 180 });
  });

  it('takes the overtime off once when more punches follow', () => {
    const first = used(stays(typed('day', [{ minutes: 120 }, overtime]), ['08:00', '19:00']));
    expect(booked(used(stays(first, ['21:00', '21:30'])))).toEqual({ ordinary: 510, overtime: 120 });
  });

  it.each([
    ['17:20', 320],
    ['16:40', 280],
  ])('keeps a split between projects when the day ends at %s', (end, longest) => {
    const sheet = typed('period', [{ minutes: 180 }, project('P-1')], [{ minutes: 300 }, project('P-2')]);
    expect(booked(used(stays(sheet, ['08:00', end])))).toEqual({ 'P-1': 180, 'P-2': longest });
  });

  it('is not offered when they are shorter than what would stay', () => {
    const sheet = stays(typed('day', [{ minutes: 240 }, overtime]), ['08:00', '11:00']);
    expect(dayOf(sheet, MON).suggestion.choices).toEqual([{ choice: 'add', total: 420 }]);
    expect(() => used(sheet)).toThrow('punches-too-short');
  });

  it('is not asked about a call-out that is already typed as overtime', () => {
    const sheet = stays(typed('discrepancy', [{ minutes: 120 }, overtime]), ['19:00', '21:00']);
    expect(dayOf(sheet, MON)).toMatchObject({ suggestion: null, workedMinutes: 600 });
  });
});

describe('time that turns up for a period that is handed in', () => {
  const LAST = '2026-08-31';
  const late = (mode, elsewhere) =>
    punched(emptySheet(mode, { elsewhere, approvedThrough: LAST }), `${LAST} 08:00`, `${LAST} 18:00`);

  it('is a row with its original date', () => {
    expect(late('day', []).report.rows).toMatchObject([{ date: LAST, minutes: 540 }]);
  });

  it('adds only what goes beyond the hours already reported', () => {
    const sheet = late(
      'day',
      entered(emptySheet('day', { month: '2026-08' }), LAST, { minutes: 480 }).report.rows,
    );
    expect(sheet.report.rows).toEqual([]);
    const taken = answered(sheet, lateSuggestions(sheet)[0], 'replace');
    expect(taken.report.rows).toMatchObject([{ date: LAST, minutes: 60 }]);
    expect(lateSuggestions(taken)).toEqual([]);
  });

  it.each([
    [{ minutes: 480 }, '19:00', '21:00', [{ choice: 'add', total: 600 }]],
    [{ start: '08:00', end: '17:00', breakMinutes: 60 }, '16:58', '20:00', [{ choice: 'add', total: 660 }]],
    [{ minutes: 480 }, '08:05', '16:50', undefined],
  ])('after %j, offers a shorter pair %s–%s only if it lies outside the shift', (time, from, to, choices) => {
    const elsewhere = entered(emptySheet('day', { month: '2026-08' }), LAST, time).report.rows;
    const sheet = punched(
      emptySheet('day', { elsewhere, approvedThrough: LAST }),
      `${LAST} ${from}`,
      `${LAST} ${to}`,
    );
    expect(lateSuggestions(sheet)[0]?.choices).toEqual(choices);
  });

  it('cannot lie inside a shift that a submitted report already counts', () => {
    const sheet = emptySheet('discrepancy');
    expect(() => entered(sheet, LAST, { start: '16:00', end: '19:00' })).toThrow('overlaps-shift');
    expect(entered(sheet, LAST, { start: '17:00', end: '19:00' }).report.rows).toHaveLength(1);
  });

  it('goes to the first report that is still open', () => {
    const progress = { approvedThrough: '2026-07-31', submitted: ['2026-08-01', '2026-10-01'] };
    const periods = { every: 'month' };
    expect(openPeriodFor('2026-06-15', progress, periods).from).toBe('2026-09-01');
    expect(openPeriodFor('2026-10-15', progress, periods).from).toBe('2026-11-01');
    expect(nextToSubmit({ balancesFrom: '2026-01-12' }, progress, periods).from).toBe('2026-09-01');
  });
});
