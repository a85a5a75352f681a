import { expect, test } from 'vitest';
import { mayApprove, termsOn } from '.';

test.each([
  ['2019-12-31', 'day'],
  ['2026-08-31', 'day'],
  ['2026-09-01', 'period'],
])('the terms on %s are those for %s mode', (date, mode) => {
  const terms = [
    { from: '2020-01-01', reportingMode: 'day' },
    { from: '2026-09-01', reportingMode: 'period' },
  ];
  expect(termsOn({ terms }, date).reportingMode).toBe(mode);
});

test('only an active admin approves, for their own staff and never for themselves', () => {
  const maria = { id: 'maria', role: 'admin', active: true, managerOf: ['anna', 'maria'] };
  expect(['anna', 'bo', 'maria'].map((id) => mayApprove(maria, id))).toEqual([true, false, false]);
  expect(mayApprove({ ...maria, role: 'employee' }, 'anna')).toBe(false);
  expect(mayApprove({ ...maria, active: false }, 'anna')).toBe(false);
});
