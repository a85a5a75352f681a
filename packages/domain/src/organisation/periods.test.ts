import { expect, test } from 'vitest';
import { deadlineFor, deadlinesSchema } from './deadlines';
import { periodAround, periodsIn } from './periods';

test.each([
  [{ every: 'month' }, '2028-02-10', '2028-02-01', '2028-02-29'],
  [{ every: 'half-month' }, '2027-02-15', '2027-02-01', '2027-02-15'],
  [{ every: 'half-month' }, '2027-02-16', '2027-02-16', '2027-02-28'],
  [{ every: 'week' }, '2027-01-03', '2026-12-28', '2027-01-03'],
  [{ every: 'two-weeks', from: '2027-01-04' }, '2027-01-18', '2027-01-18', '2027-01-31'],
  [{ every: 'two-weeks', from: '2027-01-04' }, '2027-01-03', '2026-12-21', '2027-01-03'],
])('under %j, %s lies in %s to %s', (periods, date, from, to) =>
  expect(periodAround(date, periods)).toEqual({ from, to }),
);

test('a range is covered by whole periods, and an empty one by none', () => {
  expect(periodsIn({ from: '2027-01-31', to: '2027-02-01' }, { every: 'month' })).toEqual([
    { from: '2027-01-01', to: '2027-01-31' },
    { from: '2027-02-01', to: '2027-02-28' },
  ]);
  expect(periodsIn({ from: '2027-01-20', to: '2027-01-10' }, { every: 'month' })).toEqual([]);
});

test('a deadline keeps its local time across a change of the clocks', () => {
  const settings = { deadlines: deadlinesSchema.parse({}), zone: 'Europe/Stockholm' };
  expect(deadlineFor('submitTime', '2027-03-27', settings)).toBe(Date.parse('2027-03-29T17:00+02:00'));
});
