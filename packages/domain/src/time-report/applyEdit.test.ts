import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { reportDays, reviewOf, rowsOverlap, rowsToSettle, totalMinutes } from '.';
import { timeAtMinute } from '../calendar';
import { Refusal } from '../refusal';
import { shiftOn } from '../schedule/schedule.fixture';
import { absenceOn, dayOf, edited, emptySheet, entered, punched } from './timesheet.fixture';

const MON = '2026-09-07';
const TUE = '2026-09-08';
const figures = (sheet, date) => [dayOf(sheet, date).workedMinutes, dayOf(sheet, date).flexMinutes];

describe('a row', () => {
  it('is its end less its start less its break', () => {
    const sheet = entered(emptySheet('day'), MON, { start: '08:00', end: '17:20', breakMinutes: 60 });
    expect(figures(sheet, MON)).toEqual([500, 20]);
  });

  it('cannot take the day past 24 hours', () => {
    expect(() => entered(emptySheet('day'), MON, { minutes: 25 * 60 })).toThrow('day-limit');
    const full = entered(emptySheet('day'), MON, { minutes: 24 * 60 });
    expect(() => entered(full, MON, { minutes: 1 })).toThrow('day-limit');
    expect(() => entered(emptySheet('discrepancy'), MON, { minutes: 17 * 60 })).toThrow('day-limit');
  });

  it('may touch another but not overlap it, across midnight too', () => {
    const sheet = entered(emptySheet('day'), '2026-09-12', { start: '20:00', end: '02:00' });
    expect(() => entered(sheet, '2026-09-13', { start: '01:00', end: '03:00' })).toThrow('overlap');
    expect(entered(sheet, '2026-09-13', { start: '02:00', end: '03:00' }).report.rows).toHaveLength(2);
  });

  it('is refused with a break as long as itself, an unknown code, a later date or a submitted report', () => {
    const sheet = emptySheet('day');
    expect(() => entered(sheet, MON, { start: '08:00', end: '09:00', breakMinutes: 60 })).toThrow(
      'break-too-long',
    );
    expect(() => entered(sheet, MON, { minutes: 60 }, { timeCode: 'nap' })).toThrow('unknown-code');
    expect(() => entered(sheet, '2026-10-01', { minutes: 60 })).toThrow('other-period');
    sheet.report.status = 'submitted';
    expect(() => entered(sheet, MON, { minutes: 60 })).toThrow('read-only');
  });

  it('replaces the row with its id, on whatever date that was', () => {
    const first = entered(emptySheet('day'), MON, { minutes: 60 }, { id: 'a' });
    expect(entered(first, TUE, { minutes: 90 }, { id: 'a' }).report.rows).toMatchObject([
      { date: TUE, minutes: 90 },
    ]);
  });

  it('earns no flex under an overtime code', () => {
    const sheet = entered(
      emptySheet('discrepancy'),
      TUE,
      { start: '17:00', end: '19:00' },
      { timeCode: 'overtime' },
    );
    expect(figures(sheet, TUE)).toEqual([600, 0]);
  });
});

describe('a night shift', () => {
  const night = shiftOn('2026-09-30', '23:00', '07:00', { breakMinutes: 30, breakStart: '03:00' });

  it('takes times after midnight as the next morning, and keeps them on its own date', () => {
    const evening = entered(emptySheet('day', { roster: [night] }), '2026-09-30', {
      start: '23:00',
      end: '03:00',
    });
    const whole = entered(evening, '2026-09-30', { start: '03:30', end: '07:00' });
    expect(figures(whole, '2026-09-30')).toEqual([450, 0]);
    expect(() => entered(whole, '2026-09-30', { start: '02:00', end: '03:15' })).toThrow('overlap');
  });

  it('cannot be reported in the period in which it only ends', () => {
    const october = emptySheet('day', { month: '2026-10', roster: [night] });
    expect(() => entered(october, '2026-10-01', { start: '03:30', end: '07:00' })).toThrow('other-period');
  });

  it.each([
    ['2026-10-24', [540, 60]],
    ['2027-03-27', [420, -60]],
  ])('from %s is paid by the real hours of the clock change, in every mode', (date, expected) => {
    const options = {
      month: date.slice(0, 7),
      roster: [shiftOn(date, '23:00', '07:30', { breakMinutes: 30 })],
    };
    const morning = `${date.slice(0, 8)}${Number(date.slice(8)) + 1} 07:30`;
    for (const sheet of [
      emptySheet('discrepancy', options),
      entered(emptySheet('day', options), date, { start: '23:00', end: '07:30', breakMinutes: 30 }),
      punched(emptySheet('period', options), `${date} 23:00`, morning),
      edited(emptySheet('day', options), { kind: 'fill', dates: [date] }),
    ])
      expect(figures(sheet, date)).toEqual(expected);
  });
});

describe('a cell of the grid', () => {
  it('replaces what its own line holds on its date, and keeps the comment', () => {
    let sheet = entered(emptySheet('period'), MON, { start: '08:00', end: '12:00' }, { comment: 'Audit' });
    sheet = edited(sheet, { kind: 'cell', date: MON, dimensions: { project: 'P-1' }, minutes: 120 });
    sheet = edited(sheet, { kind: 'cell', date: MON, minutes: 300 });
    expect(sheet.report.rows).toMatchObject([
      { minutes: 120 },
      { minutes: 300, comment: 'Audit', start: null },
    ]);
    expect(edited(sheet, { kind: 'cell', date: MON, minutes: null }).report.rows).toMatchObject([
      { minutes: 120 },
    ]);
  });
});

describe('discrepancy mode', () => {
  it('counts the schedule less approved absence', () => {
    const absences = [absenceOn(MON, { fromTime: '10:00' }), absenceOn(TUE, { pending: true })];
    const sheet = emptySheet('discrepancy', { absences });
    expect(figures(sheet, MON)).toEqual([120, 0]);
    expect(dayOf(sheet, MON).absences).toMatchObject([{ minutes: 360 }]);
    expect(figures(sheet, TUE)).toEqual([480, 0]);
  });

  it('lets a deviation replace the shift or add to the day', () => {
    const sheet = emptySheet('discrepancy');
    expect(figures(entered(sheet, MON, { minutes: 360 }, { replacesShiftId: `${MON}_1` }), MON)).toEqual([
      360, -120,
    ]);
    expect(figures(entered(sheet, MON, { minutes: 0 }, { replacesShiftId: `${MON}_1` }), MON)).toEqual([
      0, -480,
    ]);
    expect(figures(entered(sheet, MON, { minutes: 30 }), MON)).toEqual([510, 30]);
    expect(() => entered(sheet, MON, { minutes: 30 }, { replacesShiftId: `${TUE}_1` })).toThrow(
      'unknown-shift',
    );
  });

  it('does not count twice the part of an added row that lies inside the shift', () => {
    expect(figures(entered(emptySheet('discrepancy'), MON, { start: '16:00', end: '19:00' }), MON)).toEqual([
      600, 120,
    ]);
  });

  it('keeps a deviation whose shift would come back on top of the next day’s row', () => {
    const night = emptySheet('discrepancy', {
      roster: [shiftOn(MON, '22:00', '06:00'), shiftOn(TUE, '08:00', '16:00')],
    });
    const leftEarly = entered(
      night,
      MON,
      { start: '22:00', end: '01:00' },
      { id: 'a', replacesShiftId: `${MON}_1` },
    );
    const sheet = entered(leftEarly, TUE, { start: '05:00', end: '16:00' });
    expect(() => edited(sheet, { kind: 'remove', date: MON, rowId: 'a' })).toThrow('overlap');
  });

  it('is settled as rows, which a later change of schedule does not add to', () => {
    const rows = rowsToSettle(emptySheet('discrepancy'));
    const changed = emptySheet('discrepancy', {
      roster: [shiftOn('2026-09-12', '08:00', '12:00')],
      approvedThrough: '2026-09-30',
    });
    changed.report.rows = rows;
    expect([totalMinutes(rows), reviewOf(changed).workedMinutes]).toEqual([22 * 480, 22 * 480]);
  });
});

describe('the review', () => {
  it('lists the unreported days, and filling them from the schedule leaves absence and reported days alone', () => {
    const absences = [absenceOn(TUE), absenceOn('2026-09-09', { fromTime: '13:00' })];
    const sheet = entered(emptySheet('day', { absences }), MON, { minutes: 0 });
    const { unreported, flexMinutes } = reviewOf(sheet);
    expect([unreported.length, flexMinutes]).toEqual([20, -20.5 * 480]);
    const filled = edited(sheet, { kind: 'fill', dates: reportDays(sheet).map(({ date }) => date) });
    expect(reviewOf(filled)).toMatchObject({ unreported: [], flexMinutes: -480, workedMinutes: 19.5 * 480 });
  });

  it('counts a day with only overtime as unreported, and fills around it', () => {
    const sheet = entered(emptySheet('day'), MON, { start: '16:00', end: '19:00' }, { timeCode: 'overtime' });
    expect(dayOf(sheet, MON).unreportedMinutes).toBe(480);
    expect(figures(edited(sheet, { kind: 'fill', dates: [MON] }), MON)).toEqual([600, -60]);
  });

  it('points out a full day reported on top of sickness, and not a few minutes’ overrun', () => {
    const absences = [absenceOn(MON), absenceOn(TUE, { fromTime: '10:00' })];
    const sheet = entered(entered(emptySheet('day', { absences }), MON, { minutes: 480 }), TUE, {
      minutes: 130,
    });
    expect(reviewOf(sheet).workedWhileAbsent).toMatchObject([{ date: MON }]);
  });

  it('adds minutes without drift', () => {
    const week = [490, 490, 490, 490, 440].reduce(
      (sheet, minutes, day) => entered(sheet, `2026-09-${14 + day}`, { minutes }),
      emptySheet('day'),
    );
    expect(reviewOf(week).workedMinutes).toBe(2400);
  });
});

it('no mix of rows, cells, punches and answers makes a day overlap itself or pass 24 hours', () => {
  const step = fc.record({
    kind: fc.constantFrom('timed', 'cell', 'punch', 'replace', 'add', 'fill'),
    day: fc.integer({ min: 10, max: 13 }),
    from: fc.integer({ min: 0, max: 47 }),
    length: fc.integer({ min: 1, max: 28 }),
  });
  const roster = [
    shiftOn('2026-09-10', '22:00', '06:00', { breakMinutes: 30 }),
    shiftOn('2026-09-12', '08:00', '17:00', { breakMinutes: 60 }),
  ];
  function take(sheet, { kind, day, from, length }) {
    const [date, start, end] = [
      `2026-09-${day}`,
      timeAtMinute(from * 30),
      timeAtMinute((from + length) * 30),
    ];
    if (kind === 'timed') return entered(sheet, date, { start, end });
    if (kind === 'cell') return edited(sheet, { kind, date, minutes: length * 45 });
    if (kind === 'fill') return edited(sheet, { kind, dates: [date] });
    if (kind === 'punch')
      return punched(sheet, `${date} ${start}`, `2026-09-${end < start ? day + 1 : day} ${end}`);
    const ids = dayOf(sheet, date).suggestion?.pairs.map(({ id }) => id);
    return ids ? edited(sheet, { kind: 'punches', date, ids, choice: kind }) : sheet;
  }
  fc.assert(
    fc.property(
      fc.constantFrom('day', 'discrepancy'),
      fc.array(step, { minLength: 6, maxLength: 14 }),
      (mode, steps) => {
        let sheet = emptySheet(mode, { roster });
        for (const next of steps)
          try {
            sheet = take(sheet, next);
          } catch (error) {
            if (!(error instanceof Refusal)) throw error;
          }
        const days = reportDays(sheet);
        const rows = days.flatMap((day) => day.rows);
        expect(Math.max(...days.map((day) => day.workedMinutes))).toBeLessThanOrEqual(1440);
        expect(rows.filter((row) => rows.some((other) => other !== row && rowsOverlap(row, other)))).toEqual(
          [],
        );
      },
    ),
    { seed: 7, numRuns: 100 },
  );
});
