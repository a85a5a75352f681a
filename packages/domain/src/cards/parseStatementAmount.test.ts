import { expect, test } from 'vitest';
import { parseStatementAmount } from './parseStatementAmount';

test.each([
  ['1 295,00 kr', 129500],
  ['SEK 1,295.00', 129500],
  ['129,-', 12900],
  ['129,00-', -12900],
  ['(129.00)', -12900],
  ['(-129.00)', undefined],
  ['€129.00', undefined],
  ['1,295', undefined],
])('%s in a column of kronor is %s öre', (text, minor) => {
  expect(parseStatementAmount(text, 'SEK')?.minor).toBe(minor);
});
