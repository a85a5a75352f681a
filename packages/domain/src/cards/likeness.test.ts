import { expect, test } from 'vitest';
import { money } from '../money';
import { likeliestFirst, resembles } from './likeness';
import { merchantsAgree } from './merchantWords';

const sek = (major) => money(major * 100, 'SEK');
const charge = {
  date: '2026-03-05',
  merchant: 'ZETTLE_*CAFE LINNE UPPS',
  amount: sek(200),
  originalAmount: null,
};
const lunch = { date: '2026-03-04', merchant: 'Café Linné', amount: sek(200), homeAmount: sek(200) };
const costing = (amount, homeAmount = amount) => ({ ...lunch, amount, homeAmount });

test.each([
  ['PRESSBYRAN 4308120', 'Pressbyrån', true],
  ['SJ AB OMBORD', 'SJ', true],
  ['SCANDICHOTELS.COM', 'Scandic Opalen', true],
  ['SumUp *Nordgrill AB', 'SumUp *Blomsterboden AB', false],
  ['SL 1234', 'Slottscaféet 1234', false],
])('%s and %s are one merchant: %s', (statement, receipt, same) => {
  expect(merchantsAgree(statement, receipt)).toBe(same);
});

test.each([
  ['was booked a day later', lunch, true],
  ['shows another name for the same amount', { ...lunch, merchant: 'Lunch' }, true],
  ['includes a tip', costing(sek(180)), true],
  ['was converted at the card’s own rate', costing(money(1750, 'EUR'), sek(196)), true],
  ['is another purchase at the same merchant', costing(sek(90)), false],
  ['lies a week away', { ...lunch, date: '2026-02-26' }, false],
  ['is the purchase, and the expense its refund', costing(sek(-200)), false],
  ['has only the amount in common, days apart', { ...lunch, merchant: 'Taxi', date: '2026-03-01' }, false],
])('a transaction that %s', (_, expense, same) => {
  expect(resembles(charge, expense)).toBe(same);
});

test('a foreign purchase is recognised by its original amount, with no rate', () => {
  const euros = money(1750, 'EUR');
  expect(
    resembles({ ...charge, originalAmount: euros }, { ...costing(euros, null), merchant: 'Lunch' }),
  ).toBe(true);
});

test('the likeliest expense comes first, and a refund is no candidate for a purchase', () => {
  const ranked = likeliestFirst(charge, [
    { ...costing(sek(1200)), merchant: 'Hotel', id: 'unrelated' },
    { ...lunch, date: '2026-02-04', id: 'last month' },
    { ...costing(sek(-200)), id: 'refund' },
    { ...costing(sek(180)), id: 'without tip' },
    { ...lunch, id: 'exact' },
  ]);
  expect(ranked.map(({ id }) => id)).toEqual(['exact', 'without tip', 'last month', 'unrelated']);
});
