import { describe, expect, it } from 'vitest';
import { balancesOn, settledBalancesOn } from './balancesOn';
import { employee } from './employee.fixture';
import { payrollLines } from './payrollLines';

const swede = (policy = {}) =>
  employee({ preset: 'SE', ...policy }, { from: '2026-09-01', reportingMode: 'discrepancy' });
const ends = ({ settlements }) => settlements.map(({ through }) => through);

it('settles periods in date order', () => {
  const anna = swede().approve('2026-10');
  expect(ends(anna)).toEqual([]);
  expect(ends(anna.approve('2026-09'))).toEqual(['2026-09-30', '2026-10-31']);
});

it('counts a period that was approved before its end', () => {
  const anna = swede().away('vacation', '2026-09-28', '2026-10-02').approve('2026-09');
  expect(anna.on('2026-09-25')).toMatchObject({
    asOf: '2026-09-30',
    vacation: { value: 22, thisYear: { leftToBook: 20 } },
  });
});

describe('a back-dated change', () => {
  it('is a correction in the open period, and goes to payroll once', () => {
    const anna = swede().approve('2026-09').away('vacation', '2026-09-07');
    const correction = { date: '2026-10-01', amount: -1, corrects: { date: '2026-09-07', was: 0 } };
    expect(anna.on('2026-10-05').lines).toMatchObject([correction]);
    anna.approve('2026-10').away('sick', '2026-09-01').approve('2026-11');
    expect(anna.settlements.flatMap(payrollLines).filter(({ event }) => event === 'taken')).toMatchObject([
      { amount: 1, date: '2026-10-01', correctionOf: '2026-09-07' },
    ]);
  });

  it('can be changed again', () => {
    const anna = swede().approve('2026-09').away('vacation', '2026-09-07').approve('2026-10');
    const { lines, totals } = anna
      .away('vacation', '2026-09-07', '2026-09-07', { status: 'cancelled' })
      .on('2026-11-02');
    expect([lines, totals.vacation]).toMatchObject([[{ amount: 1, corrects: { was: -1 } }], 25]);
  });

  it('of time goes through the cap of its own period, by the rules of that time', () => {
    const anna = swede({ flex: { max: 1, overflow: 'comp' } })
      .work('2026-09-05', 60, 'simple')
      .approve('2026-09');
    anna.policy = { preset: 'SE' };
    expect(anna.work('2026-09-12', 100).on('2026-10-05').totals).toMatchObject({ flex: 60, comp: 90 + 40 });
  });
});

it("restores lapsed days on payroll's word, to the end of the leave year", () => {
  const anna = employee('DE', { from: '2026-01-01' })
    .open('vacation', 5, { year: 2025 })
    .adjust('vacation', '2026-05-04', 5, { year: 2025 });
  expect(anna.on('2026-05-04').vacation.lots[0]).toMatchObject({
    year: 2025,
    left: 5,
    lastDay: '2026-12-31',
  });
});

it('tells the balances as they were or will be on a date', () => {
  const anna = swede().away('vacation', '2026-09-07', '2026-09-11').approve('2026-09').work('2026-10-03', 90);
  const today = anna.away('vacation', '2026-12-07', '2026-12-08', { status: 'pending' }).on('2026-10-15');
  expect(settledBalancesOn('2026-09-08', anna.settlements[0])).toMatchObject({
    basis: 'approved',
    totals: { vacation: 23 },
  });
  expect(balancesOn('2026-10-02', today)).toMatchObject({
    basis: 'reported',
    totals: { vacation: 20, flex: 0 },
  });
  expect(balancesOn('2026-12-07', today)).toMatchObject({
    totals: { vacation: 19, flex: 90 },
    undecided: { vacation: -1, flex: 90 },
  });
  expect(balancesOn('2027-04-01', today)).toMatchObject({ basis: 'forecast', totals: { vacation: 30 } });
});
