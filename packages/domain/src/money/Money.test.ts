import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertMoney, decimalText, money, moneyOfProduct, moneySchema, parseMoney, sumMoney } from '.';

test.each(['3038.14', '3038,14', '3 038,14', '3\u00a0038,14', '3,038.14', '3.038,14', "3'038.14"])(
  '%j is 3038.14',
  (text) => {
    expect(parseMoney(text, 'SEK')).toEqual(money(303814, 'SEK'));
  },
);

test('an amount follows its currency’s decimals', () => {
  expect(parseMoney('180:-', 'SEK').minor).toBe(18000);
  expect(parseMoney('1200.00', 'JPY').minor).toBe(1200);
  expect(parseMoney('1.234', 'KWD').minor).toBe(1234);
  expect(parseMoney('−12,5', 'EUR').minor).toBe(-1250);
});

test.each(['1,234', '1.000', '12,34,56', '1 2', 'kr', ''])('%j is not guessed at', (text) => {
  expect(parseMoney(text, 'SEK')).toBeNull();
});

test('a product rounds once, and a refund mirrors its purchase', () => {
  expect(moneyOfProduct([1.005, 1], 'SEK').minor).toBe(101);
  expect(convertMoney(money(1050, 'EUR'), '11.25', 'SEK').minor).toBe(11813);
  expect(convertMoney(money(-1050, 'EUR'), 11.25, 'SEK').minor).toBe(-11813);
  expect(convertMoney(money(1200, 'JPY'), 0.0685, 'SEK').minor).toBe(8220);
});

test('two currencies are never added', () => {
  expect(() => sumMoney([money(1, 'EUR')], 'SEK')).toThrow('EUR');
});

test('any text gives a valid amount that reads back, or none', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0123456789., -'), maxLength: 22 }),
      fc.constantFrom('SEK', 'JPY', 'KWD'),
      (text, currency) => {
        const amount = parseMoney(text, currency);
        if (amount) expect(parseMoney(decimalText(moneySchema.parse(amount)), currency)).toEqual(amount);
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});
