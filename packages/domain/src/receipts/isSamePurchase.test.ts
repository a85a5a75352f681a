import { expect, test } from 'vitest';
import { money } from '../money';
import { isSamePurchase } from './isSamePurchase';

const lunch = { merchant: 'Café Linné', date: '2026-03-04', total: money(14500, 'SEK') };

test.each(['Café Linné', 'CAFE LINNE', 'Cafe Linne Uppsala AB', null])(
  'a purchase is the same with its merchant written as %s',
  (merchant) => expect(isSamePurchase(lunch, { ...lunch, merchant })).toBe(true),
);

test.each([
  { merchant: 'Pressbyrån' },
  { date: '2026-03-05' },
  { total: money(14501, 'SEK') },
  { total: money(14500, 'NOK') },
])('a purchase that differs in %o is another', (change) => {
  expect(isSamePurchase(lunch, { ...lunch, ...change })).toBe(false);
});

test('two receipts with no total read are not the same purchase', () => {
  const partial = { ...lunch, total: null };
  expect(isSamePurchase(partial, partial)).toBe(false);
});
