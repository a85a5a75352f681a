import { afterEach, describe, expect, it, vi } from 'vitest';
import { shiftOn } from '../../schedule/schedule.fixture';
import { assertAffordable } from '../AbsenceEffect';
import { employee, sumOf, weekOf } from '../employee.fixture';

const german = (carried) =>
  employee('DE', { from: '2026-01-01', reportingMode: 'discrepancy' }).open('vacation', carried, {
    year: 2025,
  });
const swede = (terms) => employee('SE', { from: '2026-04-01', ...terms });
const short = (date, days) => ({ code: 'balances/vacation-short', details: { date, short: days } });

afterEach(() => vi.unstubAllEnvs());

it.each([
  [null, null, -10, 20],
  ['2026-03-02', '2026-03-11', -2, 20],
  ['2026-03-02', '2026-03-17', 0, 18],
  ['2026-03-31', '2026-04-01', -9, 19],
])('lapses only the unused part of a carry-over (leave %s to %s)', (from, to, lapsed, left) => {
  const { lines, totals } = (from ? german(10).away('vacation', from, to) : german(10)).on('2026-04-02');
  expect([sumOf(lines, 'lapse'), totals.vacation]).toEqual([lapsed, left]);
});

describe('one application across the end of the leave year', () => {
  function withDaysLeft(days) {
    const anna = employee({ preset: 'DE', vacation: { annualDays: 30 } }, { from: '2026-12-01' }).open(
      'vacation',
      days,
    );
    anna.holidays['2027-01-01'] = null;
    return anna;
  }

  it('is charged to each year by its dates', () => {
    expect(withDaysLeft(5).ask('2026-12-01', 'vacation', '2026-12-28', '2027-01-05')).toMatchObject({
      parts: [
        { leaveYear: '2026', cost: 4, left: 1 },
        { leaveYear: '2027', cost: 2, left: 29 },
      ],
      refusal: null,
    });
    expect(
      withDaysLeft(5).away('vacation', '2026-12-28', '2027-01-05').on('2027-01-06').totals.vacation,
    ).toBe(29);
  });

  it('is refused when the old year runs out before the new grant', () => {
    expect(withDaysLeft(3).ask('2026-12-01', 'vacation', '2026-12-28', '2027-01-05').refusal).toEqual(
      short('2026-12-31', 1),
    );
  });

  it("cannot use days that next year's leave relies on", () => {
    const anna = withDaysLeft(5).away('vacation', '2027-01-04', '2027-02-17');
    expect(anna.on('2026-12-01').vacation.thisYear).toMatchObject({
      leftToBook: 2,
      parts: { heldForLater: -3 },
    });
    expect(anna.ask('2026-12-01', 'vacation', '2026-12-07', '2026-12-08').refusal).toBeNull();
    expect(anna.ask('2026-12-01', 'vacation', '2026-12-07', '2026-12-09').refusal).toEqual(
      short('2027-02-17', 1),
    );
  });
});

it('charges nothing for a holiday inside leave', () => {
  const anna = swede();
  anna.holidays['2026-06-19'] = null;
  expect(anna.ask('2026-05-04', 'vacation', '2026-06-15', '2026-06-21').cost).toBe(4);
});

describe('a half holiday', () => {
  function ask(anna, times) {
    anna.holidays['2026-12-24'] = '12:00';
    return anna.ask('2026-12-01', 'vacation', '2026-12-24', '2026-12-24', times);
  }

  it('costs half a day, whether the day or its morning is taken', () => {
    expect(ask(german(0)).cost).toBe('1/2');
    expect(ask(german(0), { fromTime: '08:00', toTime: '12:00' }).cost).toBe('1/2');
  });

  it('has no afternoon to take off', () => {
    expect(ask(german(0), { fromTime: '13:00', toTime: '17:00' }).refusal.code).toBe(
      'balances/no-scheduled-time',
    );
  });

  it('is a whole day in Sweden, where a part of one is refused', () => {
    expect(ask(swede())).toMatchObject({ cost: 1, refusal: null });
    expect(ask(swede(), { toTime: '10:00' }).refusal.code).toBe('balances/whole-days-only');
  });
});

it('gives back the workdays on which someone on vacation was sick', () => {
  const anna = swede().away('vacation', '2026-07-06', '2026-07-17');
  expect(anna.on('2026-07-20').totals.vacation).toBe(15);
  const cancelledDates = ['2026-07-09', '2026-07-10', '2026-07-11', '2026-07-12', '2026-07-13'];
  anna
    .away('vacation', '2026-07-06', '2026-07-17', { cancelledDates })
    .away('sick', '2026-07-09', '2026-07-13');
  expect(anna.on('2026-07-20').totals).toMatchObject({ vacation: 18, flex: 0 });
});

it('reserves the days of a pending application until it is withdrawn', () => {
  const anna = swede()
    .open('vacation', 20)
    .away('vacation', '2026-09-07', '2026-09-18', { status: 'pending' });
  const second = () => anna.ask('2026-08-03', 'vacation', '2026-10-05', '2026-10-26');
  expect(anna.on('2026-08-03').vacation).toMatchObject({
    value: 20,
    lots: [{ left: 20, unbooked: 10 }],
    thisYear: { parts: { pending: -10 }, leftToBook: 10 },
  });
  expect(second().refusal).toEqual(short('2026-10-19', 6));
  anna.away('vacation', '2026-09-07', '2026-09-18', { status: 'withdrawn' });
  expect(second()).toMatchObject({ refusal: null, parts: [{ cost: 16, left: 4 }] });
});

describe('leave added after the days that it would have used have lapsed', () => {
  const afterLapse = () =>
    german(5).away('vacation', '2026-01-12', '2026-01-13').approve('2026-01', '2026-02', '2026-03');

  it('comes out of the lapsed days, and not out of the balance', () => {
    expect(sumOf(afterLapse().on('2026-04-14').history, 'lapse')).toBe(-3);
    const { history, totals } = afterLapse().away('vacation', '2026-02-16').on('2026-04-14');
    expect([sumOf(history, 'lapse'), totals.vacation]).toEqual([-2, 20]);
  });

  it('moves nothing while it is pending', () => {
    const { history, vacation } = afterLapse()
      .away('vacation', '2026-02-16', '2026-02-16', { status: 'pending' })
      .on('2026-04-14');
    expect([sumOf(history, 'lapse'), vacation.value, vacation.thisYear.leftToBook]).toEqual([-3, 20, 20]);
  });
});

it('never lets a debt lapse, and repays it from the next grant', () => {
  const anna = employee({ preset: 'UK', vacation: { annualDays: 5, floor: -5 } }, { from: '2026-10-01' });
  anna.open('vacation', 1).away('vacation', '2026-10-19', '2026-10-23');
  expect(anna.on('2026-12-31').totals.vacation).toBe(-4);
  const { vacation, lines } = anna.on('2027-01-01');
  expect([vacation.lots, sumOf(lines, 'lapse')]).toMatchObject([[{ year: 2027, left: 1, lastDay: null }], 0]);
  expect(anna.ask('2026-11-02', 'vacation', '2026-11-09', '2026-11-10').refusal).toEqual(
    short('2026-11-10', 1),
  );
});

it.each(['Asia/Kolkata', 'America/Los_Angeles'])('costs the same on a phone in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(swede().ask('2026-06-01', 'vacation', '2026-06-09', '2026-06-11').cost).toBe(3);
});

describe('unpaid days', () => {
  it('are spent last, and only with consent', () => {
    const effect = employee('SE', { hired: '2027-01-11' }).ask(
      '2027-05-03',
      'vacation',
      '2027-07-05',
      '2027-07-16',
    );
    expect(effect).toMatchObject({ cost: 10, unpaid: 4, parts: [{ left: 0 }], refusal: null });
    expect(() => assertAffordable(effect, { acceptsUnpaid: false })).toThrow('balances/unpaid-unconfirmed');
    expect(() => assertAffordable(effect, { acceptsUnpaid: true })).not.toThrow();
  });

  it.each(['pending', 'approved'])('of a later, %s application do not hold up an earlier one', (status) => {
    const anna = employee('SE', { hired: '2027-01-11' })
      .away('vacation', '2027-07-05', '2027-07-09', { status: 'pending', createdAt: 1 })
      .away('vacation', '2027-08-02', '2027-08-06', { status, createdAt: 2, acceptsUnpaid: true });
    const [july, august] = anna.absences.map((one) =>
      anna.ask('2027-05-03', 'vacation', one.from, one.to, one),
    );
    expect([july.unpaid, august.unpaid]).toEqual([0, 4]);
    expect(() => assertAffordable(july, { acceptsUnpaid: false })).not.toThrow();
  });

  it('run out too', () => {
    expect(
      employee('SE', { hired: '2027-01-11' }).ask('2027-01-12', 'vacation', '2027-02-01', '2027-02-08')
        .refusal,
    ).toEqual(short('2027-02-08', 1));
  });

  it('make up the one last day that a remainder buys', () => {
    const anna = swede(weekOf(4)).open('vacation', 2);
    expect(anna.ask('2026-05-04', 'vacation', '2026-07-06', '2026-07-07')).toMatchObject({
      unpaid: '1/2',
      refusal: null,
    });
    expect(anna.ask('2026-05-04', 'vacation', '2026-07-06', '2026-07-08').refusal).toEqual(
      short('2026-07-08', 1.25),
    );
  });
});

it('estimates leave beyond the published roster from the days worked per week', () => {
  const anna = swede({ ...weekOf(3), pattern: null });
  expect(anna.ask('2026-05-04', 'vacation', '2026-07-06', '2026-07-19')).toMatchObject({
    cost: 10,
    workdays: 6,
    estimated: true,
  });
});

describe('approved leave of rostered staff', () => {
  function taken(...shiftDates) {
    const anna = swede({ pattern: null }).away('vacation', '2026-06-29', '2026-07-14');
    anna.roster = ['2026-06-26', ...shiftDates, '2026-07-20'].map((date) => shiftOn(date, '08:00', '16:00'));
    return sumOf(anna.on('2026-07-21').lines, 'absence');
  }

  it('costs its shifts, and nothing for the days off between them', () => {
    expect(taken('2026-06-29', '2026-06-30', '2026-07-08', '2026-07-09')).toBe(-4);
  });

  it('does not become free when the roster leaves the person out', () => {
    expect(taken()).toBe('-80/7');
    expect(taken('2026-06-29', '2026-06-30')).toBe(-12);
  });
});

it('refuses leave further ahead than the forecast reaches', () => {
  expect(swede().ask('2026-05-04', 'vacation', '2031-07-07').refusal.code).toBe('balances/too-far-ahead');
});

it('never checks sickness, or vacation that the policy does not keep', () => {
  expect(swede().ask('2026-05-04', 'sick', '2026-05-04', '2027-01-31')).toBeNull();
  const anna = employee({ preset: 'SE', vacation: { enabled: false } }, { from: '2026-04-01' });
  expect([anna.ask('2026-05-04', 'vacation', '2026-07-06'), anna.on('2026-05-04').vacation]).toEqual([
    null,
    null,
  ]);
});
