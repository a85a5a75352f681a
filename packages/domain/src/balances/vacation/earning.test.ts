import { describe, expect, it } from 'vitest';
import { clockTime } from '../../calendar';
import { employee, sumOf, weekOf } from '../employee.fixture';
import { payrollLines } from '../payrollLines';

const DE30 = { preset: 'DE', vacation: { annualDays: 30 } };
const lotsOf = ({ vacation }) => Object.fromEntries(vacation.lots.map(({ year, left }) => [year, left]));

describe('a Swedish hire in mid-year', () => {
  const anna = employee('SE', { hired: '2027-01-11' });

  it('earns a share of the days, rounded up, and unpaid days for the rest', () => {
    expect(anna.on('2027-04-01').totals).toMatchObject({ vacation: 6, unpaid: 19 });
  });

  it('has five unpaid days in the year of hire, or 25 if hired by 31 August', () => {
    expect(anna.on('2027-03-31').totals).toMatchObject({ vacation: 0, unpaid: 5 });
    expect(employee('SE', { hired: '2026-08-31' }).on('2026-09-01').totals.unpaid).toBe(25);
    expect(employee('SE', { hired: '2026-09-01' }).on('2026-09-01').totals.unpaid).toBe(5);
  });

  it('is not rounded up from a share that is already whole', () => {
    expect(employee('SE', { hired: '2027-01-18' }).on('2027-04-01').totals.vacation).toBe(5);
    expect(employee('SE', { hired: '2026-04-01' }).on('2027-04-01').totals).toMatchObject({
      vacation: 25,
      unpaid: 0,
    });
    expect(employee('SE', { hired: '2027-04-01' }).on('2028-04-01').totals.vacation).toBe(25);
  });

  it('sees what is earned for next year apart from what can be booked', () => {
    const { earnedForNextYear, thisYear, nextYear } = anna.on('2027-03-24').vacation;
    expect([earnedForNextYear, thisYear.leftToBook, nextYear.leftToBook]).toEqual([5, 0, 6]);
  });
});

describe('absence in the earning year', () => {
  const nextGrant = (anna) => anna.on('2027-04-01').vacation.thisYear.parts.granted;
  const swede = () => employee('SE', { from: '2026-04-01' });

  it('earns nothing when it is unpaid leave', () => {
    expect(nextGrant(swede().away('unpaid', '2026-09-01', '2026-11-30'))).toBe(19);
  });

  it('earns for the first 180 days when it is sickness', () => {
    expect(nextGrant(swede().away('sick', '2026-05-04', '2026-11-19'))).toBe(24);
  });

  it('is remembered through settlements', () => {
    const anna = swede().away('sick', '2026-05-04', '2026-08-31').away('sick', '2026-09-01', '2026-11-19');
    expect(nextGrant(anna.approve('2026-04', '2026-05', '2026-06', '2026-07', '2026-08', '2026-09'))).toBe(
      24,
    );
  });

  it('counts from before go-live', () => {
    const anna = employee('SE', { from: '2026-09-01' }).away('sick', '2026-09-01', '2026-11-19');
    anna.absentBefore = { daysByType: { sick: 120 }, notEarning: 0 };
    expect(nextGrant(anna)).toBe(24);
  });

  it('lowers no German grant', () => {
    expect(
      employee('DE', { from: '2026-01-01' }).away('sick', '2026-01-01', '2026-11-19').on('2026-12-01').totals
        .vacation,
    ).toBe(20);
  });
});

describe('gross counting', () => {
  const partTimer = (terms) => employee('SE', { from: '2026-04-01', ...terms });

  it('charges five days for a four-day week', () => {
    expect(partTimer(weekOf(4)).ask('2026-05-04', 'vacation', '2026-07-06', '2026-07-12')).toMatchObject({
      cost: 5,
      workdays: 4,
    });
  });

  it('leaves exactly nothing after five three-day weeks', () => {
    expect(partTimer(weekOf(3)).ask('2026-05-04', 'vacation', '2026-07-06', '2026-08-09')).toMatchObject({
      workdays: 15,
      parts: [{ leaveYear: '2026/27', cost: 25, left: 0 }],
      unpaid: 0,
      refusal: null,
    });
  });

  it('gives short days on five days a week the full 25, at one each', () => {
    expect(partTimer(weekOf(5, 6)).ask('2026-05-04', 'vacation', '2026-07-06').parts).toMatchObject([
      { cost: 1, left: 24 },
    ]);
  });
});

it('charges uneven shifts by their hours, without rounding', () => {
  const anna = employee(
    { preset: 'SE', vacation: { counting: 'hours' } },
    { from: '2026-09-01', pattern: null },
  );
  const shift = (date, end) => ({
    id: date,
    date,
    start: clockTime('07:00'),
    end,
    breakMinutes: 0,
    breakStart: null,
    open: false,
  });
  anna.roster = [shift('2026-09-07', '18:00'), shift('2026-09-08', '12:00')];
  const { lines, totals } = anna.away('vacation', '2026-09-07', '2026-09-08').on('2026-09-09');
  expect(lines.filter(({ reason }) => reason.kind === 'absence').map(({ amount }) => amount)).toEqual([
    '-11/8',
    '-5/8',
  ]);
  expect(totals.vacation).toBe(23);
});

describe('Swedish saved days', () => {
  const saver = () =>
    employee('SE', { from: '2026-04-01' })
      .open('vacation', 4, { year: 2021 })
      .open('vacation', 3, { year: 2024 });

  it("are spent after the year's own, oldest first, and lapse after five years", () => {
    const anna = saver().away('vacation', '2026-07-06', '2026-08-11');
    expect(anna.on('2026-08-12').vacation.lots).toMatchObject([
      { year: 2021, left: 2, lastDay: '2027-03-31' },
      { year: 2024, left: 3, lastDay: '2030-03-31' },
    ]);
    expect(lotsOf(anna.on('2027-04-01'))).toEqual({ 2024: 3, 2027: 25 });
    expect(sumOf(anna.on('2027-04-01').lines, 'lapse')).toBe(-2);
  });

  it('can be only those granted above twenty', () => {
    const afterTwenty = saver().away('vacation', '2026-07-06', '2026-07-31').on('2027-04-01');
    expect([afterTwenty.vacation.thisYear.parts.saved, sumOf(afterTwenty.lines, 'lapse')]).toEqual([8, -4]);
    expect(lotsOf(saver().on('2027-04-01'))).toEqual({ 2024: 3, 2026: 5, 2027: 25 });
  });

  it('go to payroll when they lapse', () => {
    const anna = employee('SE', { from: '2027-03-01' })
      .open('vacation', 4, { year: 2021 })
      .approve('2027-03', '2027-04');
    expect(payrollLines(anna.settlements[1])).toContainEqual(
      expect.objectContaining({ event: 'lapsed', amount: 4, vacationYear: 2021 }),
    );
  });
});

describe('German twelfths', () => {
  const granted = (policy, start) => sumOf(employee(policy, start).on('2026-12-31').lines, 'grant');

  it('round up from a half, and keep a smaller fraction', () => {
    expect(granted(DE30, { hired: '2026-08-01' })).toBe(13);
    expect(granted('DE', { hired: '2026-08-01' })).toBe('25/3');
  });

  it('give the whole year only to someone who stays past 30 June', () => {
    expect(granted(DE30, { from: '2026-01-01', left: '2026-06-30' })).toBe(15);
    expect(granted(DE30, { from: '2026-01-01', left: '2026-07-31' })).toBe(30);
  });

  it('count full months from the hire date until six have been served', () => {
    expect(granted(DE30, { hired: '2026-10-15' })).toBe(5);
    expect(granted(DE30, { hired: '2026-07-01' })).toBe(15);
    expect(granted(DE30, { hired: '2026-06-30' })).toBe(30);
    expect(granted(DE30, { hired: '2026-05-01', left: '2026-08-31' })).toBe(10);
  });

  it('follow a change of working days, and so does leave already approved', () => {
    const anna = employee(DE30, { from: '2026-01-01' })
      .away('vacation', '2026-09-07', '2026-09-13')
      .approve('2026-01');
    expect(anna.on('2026-06-01').vacation.thisYear.parts).toMatchObject({ granted: 30, booked: -5 });
    const { vacation, lines } = anna.changeTerms('2026-07-01', weekOf(4)).on('2026-06-01');
    expect(vacation.thisYear.parts).toMatchObject({ granted: 27, booked: -4 });
    expect(lines).toMatchObject([
      { date: '2026-02-01', amount: -3, corrects: { date: '2026-01-01', was: 30 } },
    ]);
  });
});

describe("the UK's 5.6 weeks", () => {
  const granted = (start) =>
    sumOf(employee('UK', { from: '2026-01-01', ...start }).on('2026-01-01').lines, 'grant');

  it('follow the days worked, up to five', () => {
    expect([3, 5, 6].map((days) => granted(weekOf(days)))).toEqual(['84/5', 28, 28]);
  });

  it('are cut by calendar days for a leaver', () => {
    expect(granted({ left: '2026-05-26' })).toBe('56/5');
  });
});

describe('a leaver', () => {
  it('hands payroll what remains, earned days included, and gets no later grant', () => {
    const anna = employee('SE', { from: '2026-09-01', left: '2026-09-30', reportingMode: 'discrepancy' });
    anna.open('vacation', 7).open('flex', -90).approve('2026-09');
    const final = payrollLines(anna.settlements[0]).filter(({ event }) => event === 'left-employment');
    expect(final.map(({ balance, amount, vacationYear }) => [balance, amount, vacationYear])).toEqual([
      ['vacation', 7, 2026],
      ['vacation', 13, 2027],
      ['flex', -90, null],
    ]);
    expect(anna.on('2027-04-02').totals).toMatchObject({ vacation: 0, flex: 0 });
  });

  it('has a grant that came in as an opening balance worked out anew', () => {
    const anna = employee(DE30, { from: '2026-03-01' })
      .open('vacation', 12, { granted: 30 })
      .approve('2026-03');
    const { lines } = anna.leave('2026-06-30').on('2026-07-01');
    expect([sumOf(lines, 'regrant'), sumOf(lines, 'leaving')]).toEqual([-15, 3]);
  });
});
