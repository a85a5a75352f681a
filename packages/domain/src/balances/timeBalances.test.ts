import { describe, expect, it } from 'vitest';
import { parseDuration as hours, sumMinutes } from '../minutes';
import { emptySheet, punched } from '../time-report/timesheet.fixture';
import { creditDay } from './creditDay';
import { employee, sumOf, weekOf } from './employee.fixture';
import { payrollLines } from './payrollLines';

const swede = (start, policy = {}) => employee({ preset: 'SE', ...policy }, { from: '2026-09-01', ...start });

function nightWorker(date, end, reportingMode = 'day') {
  const anna = swede({ from: `${date.slice(0, 7)}-01`, pattern: null, reportingMode });
  anna.roster = [
    { id: 'night', date, start: '23:00', end, breakMinutes: 30, breakStart: '03:00', open: false },
  ];
  return anna;
}

const rowsOfPunches = (from, to, roster) =>
  punched(emptySheet('day', { month: from.slice(0, 7), roster }), from, to).report.rows;

describe('a night shift', () => {
  it('lands whole on the date on which it starts, across the end of a month too', () => {
    const anna = nightWorker('2026-09-30', '07:00');
    const { days, lines } = anna
      .addRows(rowsOfPunches('2026-09-30 23:00', '2026-10-01 07:00', anna.roster))
      .on('2026-10-02');
    expect(days.filter(({ ordinary }) => ordinary > 0)).toMatchObject([
      { date: '2026-09-30', ordinary: hours('7:30'), progress: 'reported' },
    ]);
    expect(lines.filter(({ balance }) => balance === 'flex')).toEqual([]);
  });

  it('is one day of vacation', () => {
    expect(nightWorker('2026-09-30', '07:00').ask('2026-09-01', 'vacation', '2026-09-30')).toMatchObject({
      workdays: 1,
      cost: 1,
      refusal: null,
    });
  });

  it.each([
    ['2026-10-24', '2026-10-25', 60],
    ['2027-03-27', '2027-03-28', -60],
  ])('from %s moves flex by the hour of the clock change', (date, morning, flex) => {
    const anna = nightWorker(date, '07:30');
    anna.addRows(rowsOfPunches(`${date} 23:00`, `${morning} 07:30`, anna.roster));
    expect(anna.on(morning).totals.flex).toBe(flex);
    expect(nightWorker(date, '07:30', 'discrepancy').on(morning).totals.flex).toBe(flex);
  });

  it('is not missing before it is over', () => {
    expect(nightWorker('2026-09-29', '07:00').on('2026-09-30 02:00').warnings).toEqual([]);
    expect(nightWorker('2026-09-29', '07:00').on('2026-09-30 07:00').warnings).toMatchObject([
      { kind: 'unreported', first: '2026-09-29' },
    ]);
  });
});

it('adds minutes without drift', () => {
  const anna = swede();
  ['8:10', '8:10', '8:10', '8:10', '7:20'].forEach((worked, day) =>
    anna.work(`2026-09-${String(7 + day).padStart(2, '0')}`, hours(worked)),
  );
  expect([anna.on('2026-09-10').totals.flex, anna.on('2026-09-11').totals.flex]).toEqual([40, 0]);
  expect(sumMinutes(anna.on('2026-09-11').days.map(({ ordinary }) => ordinary))).toBe(hours('40:00'));
});

describe('overtime', () => {
  const withOvertime = (weekday, saturday) =>
    swede().work('2026-09-08', 480).work('2026-09-08', 120, weekday).work('2026-09-12', 180, saturday);

  it('taken as time earns comp time by its factor, and no flex', () => {
    expect(withOvertime('simple', 'qualified').on('2026-09-13').totals).toMatchObject({
      overtime: 300,
      comp: 540,
      flex: 0,
    });
  });

  it('taken as money earns no comp time', () => {
    expect(withOvertime('paid', 'paid').on('2026-09-13').totals).toMatchObject({ overtime: 300, comp: 0 });
  });

  it("does not include a part-timer's hours up to full time", () => {
    const anna = swede(weekOf(5, 6))
      .work('2026-09-08', 360)
      .work('2026-09-08', 120, 'extra')
      .work('2026-09-08', 60, 'simple');
    expect(anna.on('2026-09-08').totals).toMatchObject({ comp: hours('3:30'), overtime: 60, flex: 0 });
  });

  it('is wholly unapproved until its report is approved', () => {
    const anna = withOvertime('simple', 'qualified');
    expect(anna.on('2026-10-01').comp).toMatchObject({ value: 540, unapproved: 540 });
    expect(anna.approve('2026-09').on('2026-10-01').comp).toMatchObject({ value: 540, unapproved: 0 });
  });

  it('is rounded half up once for each day and code', () => {
    const anna = swede()
      .work('2026-09-12', 1, 'simple')
      .work('2026-09-12', 1, 'simple')
      .work('2026-09-12', 1, 'simple');
    expect(anna.on('2026-09-12').totals.comp).toBe(5);
  });

  it('counts up by month and by year, and warns near each limit', () => {
    const anna = swede({ reportingMode: 'discrepancy' }).open('overtime', hours('165'));
    anna.work('2026-09-12', hours('20'), 'paid').work('2026-09-13', hours('20'), 'paid');
    expect(anna.on('2026-09-30').warnings).toMatchObject([
      { span: 'year', used: hours('205'), urgent: true },
      { span: 'month', used: hours('40'), urgent: false },
    ]);
    expect(anna.on('2026-10-01').overtime).toMatchObject({ value: hours('205'), thisMonth: 0 });
    expect(anna.on('2027-01-01').overtime).toMatchObject({ value: 0, unapproved: 0 });
  });
});

describe('caps', () => {
  const capped = (overflow = 'comp') =>
    swede({ reportingMode: 'discrepancy' }, { flex: { max: 30, overflow }, comp: { max: '30:00' } });

  it('move flex to comp time when the period ends', () => {
    const anna = capped().open('flex', hours('33:34'));
    expect(anna.on('2026-09-30')).toMatchObject({
      totals: { flex: hours('33:34') },
      warnings: [{ kind: 'over-cap', excess: hours('3:34'), date: '2026-09-30', outcome: 'comp' }],
    });
    expect(anna.on('2026-10-01').totals).toMatchObject({ flex: hours('30'), comp: hours('3:34') });
  });

  it('take flex first, and send comp time over its own cap to payroll', () => {
    const anna = capped().open('flex', hours('33:34')).open('comp', hours('28')).approve('2026-09');
    expect(anna.on('2026-10-01').totals).toMatchObject({ flex: hours('30'), comp: hours('30') });
    expect(payrollLines(anna.settlements[0]).filter(({ event }) => event !== 'closing')).toMatchObject([
      { balance: 'comp', event: 'payout', amount: hours('1:34') },
    ]);
  });

  it('take nothing of a peak within the period', () => {
    const anna = capped().open('flex', hours('35')).away('flex', '2026-09-21');
    expect(anna.on('2026-09-10').warnings).toEqual([]);
    expect(anna.on('2026-10-01').totals).toMatchObject({ flex: hours('27'), comp: 0 });
  });

  it('only warn unless the policy says where the excess goes', () => {
    expect(capped('warn').open('flex', hours('35')).on('2026-10-01')).toMatchObject({
      totals: { flex: hours('35') },
      warnings: [{ outcome: 'warn' }],
    });
  });
});

describe('absence for part of a day', () => {
  const leavingAt = (fromTime, type, worked) =>
    swede().work('2026-09-09', worked).away(type, '2026-09-09', '2026-09-09', { fromTime }).on('2026-09-09');

  it('charges comp leave once', () => {
    expect(leavingAt('12:00', 'comp', 240).totals).toMatchObject({ comp: -240, flex: 0 });
  });

  it('charges flex leave as the shortfall', () => {
    expect(leavingAt('12:00', 'flex', 240).totals).toMatchObject({ comp: 0, flex: -240 });
  });

  it('credits sickness only with what the day lacks', () => {
    expect(leavingAt(null, 'sick', 120).totals.flex).toBe(0);
    expect(creditDay(480, 120, [{ draws: 'none', minutes: 480 }]).credits).toEqual([hours('6:00')]);
  });
});

describe('leave taken from a time balance', () => {
  it('is refused with the date and the minutes short', () => {
    const anna = swede().open('comp', hours('10'));
    expect(anna.ask('2026-09-01', 'comp', '2026-09-07')).toMatchObject({
      parts: [{ cost: 480, left: 120 }],
      refusal: null,
    });
    expect(anna.ask('2026-09-01', 'comp', '2026-09-07', '2026-09-08').refusal).toEqual({
      code: 'balances/comp-short',
      details: { date: '2026-09-08', short: 360 },
    });
  });

  it('may take flex down to its minimum', () => {
    const anna = swede({}, { flex: { min: -10 } });
    expect(anna.ask('2026-09-01', 'flex', '2026-09-07')).toMatchObject({
      parts: [{ cost: 480, left: -480 }],
      refusal: null,
    });
    expect(anna.ask('2026-09-01', 'flex', '2026-09-07', '2026-09-08').refusal.code).toBe(
      'balances/flex-short',
    );
  });

  it('is checked for a past day that discrepancy mode took as worked', () => {
    const anna = swede({ reportingMode: 'discrepancy' }).approve('2026-09');
    expect(anna.ask('2026-10-05', 'comp', '2026-09-07')).toMatchObject({
      cost: 480,
      refusal: { code: 'balances/comp-short' },
    });
  });
});

it('starts from the opening figures on the day of go-live', () => {
  const { totals, vacation } = swede()
    .open('flex', hours('12:30'))
    .open('vacation', 7)
    .work('2026-09-01', hours('8:30'))
    .on('2026-09-01');
  expect(totals).toMatchObject({ flex: hours('13'), vacation: 7, unpaid: 0 });
  expect(vacation.thisYear.parts).toMatchObject({ granted: 25, taken: -18 });
});

describe('a day', () => {
  it('with a forgotten punch out moves nothing until the time is given', () => {
    const anna = swede({ from: '2026-09-07' });
    anna.punchedIn = '2026-09-07 08:00';
    expect(anna.on('2026-09-08 07:55')).toMatchObject({
      totals: { flex: 0 },
      warnings: [{ kind: 'open-punch', date: '2026-09-07' }],
    });
    anna.punchedIn = null;
    expect(
      anna.addRows(rowsOfPunches('2026-09-07 08:00', '2026-09-07 17:20')).on('2026-09-08 07:56').totals.flex,
    ).toBe(20);
  });

  it('counts once the workday is over, or as soon as its target is met', () => {
    const anna = swede().work('2026-09-01', 240);
    expect(anna.on('2026-09-01 12:30')).toMatchObject({
      totals: { flex: 0 },
      underway: { worked: 240, target: 480 },
    });
    expect(anna.on('2026-09-01 17:00')).toMatchObject({ totals: { flex: -240 }, underway: null });
    expect(anna.work('2026-09-01', 270).on('2026-09-01 15:30').totals.flex).toBe(30);
  });

  it('with nothing on it costs its target only while the report is submitted', () => {
    const anna = swede({ from: '2026-09-29' });
    expect(anna.on('2026-10-01 07:00')).toMatchObject({
      totals: { flex: 0 },
      warnings: [{ kind: 'unreported', count: 2 }],
    });
    expect(anna.mark('2026-09', 'submitted').on('2026-10-01 07:00').flex).toMatchObject({
      value: -960,
      unapproved: -960,
    });
    expect(anna.mark('2026-09', 'rejected').on('2026-10-01 07:00').totals.flex).toBe(0);
  });
});

it('warns of days that will lapse 90 days ahead, and urgently at 30', () => {
  const anna = swede({ reportingMode: 'discrepancy' }).open('vacation', 7);
  const warning = { kind: 'lapse', days: 2, toBook: 2, lastDay: '2027-03-31' };
  expect(anna.on('2026-12-30').warnings).toEqual([]);
  expect(anna.on('2026-12-31').warnings).toMatchObject([{ ...warning, urgent: false }]);
  expect(anna.on('2027-03-01').warnings).toMatchObject([{ ...warning, urgent: true }]);
  expect(
    sumOf(
      anna
        .away('vacation', '2027-03-08', '2027-03-09')
        .on('2027-03-01')
        .forecast.filter(({ date }) => date < '2028'),
      'lapse',
    ),
  ).toBe(0);
});

it("says how much must be booked to reach old days behind the year's own", () => {
  const anna = swede({ reportingMode: 'discrepancy' })
    .open('vacation', 4)
    .open('vacation', 2, { year: 2021 });
  expect(anna.on('2027-02-01').warnings).toMatchObject([{ days: 2, toBook: 6 }]);
  expect(anna.away('vacation', '2027-03-01', '2027-03-05').on('2027-02-01').warnings).toMatchObject([
    { days: 1, toBook: 1 },
  ]);
});
