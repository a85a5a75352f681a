import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { money, sumMoney } from '../money';
import {
  claimedExpenses,
  claimSettingsSchema,
  claimTotals,
  decidedClaim,
  enterExpense,
  expenseEntrySchema,
  matchCard,
  newClaim,
  reimbursedLookalike,
  reviewClaim,
  submittedClaim,
  unmatchCard,
} from '.';

const sek = (major) => money(Math.round(major * 100), 'SEK');
const terms = {
  currency: 'SEK',
  claims: claimSettingsSchema.parse({
    categories: [
      { id: 'meals', name: 'Meals', payrollCode: '810' },
      { id: 'parking', name: 'Parking', receiptFree: true, payrollCode: '820' },
    ],
  }),
};
const rates = {
  EUR: { '2026-03-06': '11.2345', '2026-03-09': '12' },
  JPY: { '2026-03-06': '0.0655' },
  KWD: { '2026-03-06': '33.5' },
};
const empty = newClaim({ id: 'c', userId: 'eva', title: 'Fair', from: '2026-03-02', to: '2026-03-08' });
const lunch = {
  date: '2026-03-06',
  merchant: 'Café Linné',
  amount: sek(145),
  category: 'meals',
  receiptId: 'r',
};
const charge = {
  ...lunch,
  id: 't',
  userId: 'eva',
  originalAmount: null,
  matchedExpenseId: null,
  claimId: null,
};
const trip = { id: 'd', date: '2026-03-02', from: 'A', to: 'B', allowance: { perKm: 2.5, amount: sek(50) } };

const claimOf = (...changes) =>
  changes.reduce(
    (claim, change, at) =>
      enterExpense(claim, `e${at}`, expenseEntrySchema.parse({ ...lunch, ...change }), terms),
    empty,
  );
const factsOf = (claim, { trips = [], unmatched = [], others = [] } = {}) => ({
  claim,
  trips,
  unmatched,
  totals: claimTotals({ expenses: claim.expenses, trips, rates }, terms),
  claimed: claimedExpenses([claim, ...others], rates, terms),
  claimedTrips: trips,
});
const warningsOf = (...args) => reviewClaim(factsOf(...args), terms).map(({ kind }) => kind);
const submit = (...args) => submittedClaim(factsOf(...args), terms, 1);

describe('totals', () => {
  test('the company card counts in the total and not in what is paid out', () => {
    const { totals } = factsOf(claimOf({}, { amount: sek(1200), paidBy: 'company_card' }), { trips: [trip] });
    expect(totals).toMatchObject({ total: sek(1395), toBePaid: sek(195), complete: true });
  });

  test.each([
    [money(1999, 'EUR'), 224.58],
    [money(1250, 'JPY'), 81.88],
    [money(2125, 'KWD'), 71.19],
    [money(-1250, 'JPY'), -81.88],
  ])('%o is worth %d kronor', (amount, kronor) => {
    expect(factsOf(claimOf({ amount })).totals.total).toEqual(sek(kronor));
  });

  test('a Sunday takes Friday’s rate, never Monday’s', () => {
    const { totals } = factsOf(claimOf({ date: '2026-03-08', amount: money(10000, 'EUR') }));
    expect(totals.homeAmounts.e0).toEqual({
      amount: sek(1123.45),
      rate: { value: '11.2345', date: '2026-03-06' },
    });
  });

  test.each([
    ['an unknown currency', 'NOK', '2026-03-06'],
    ['a date before the first rate', 'EUR', '2026-03-05'],
    ['a rate that is too old', 'EUR', '2026-03-17'],
  ])('%s is named, and not counted one to one', (_, currency, date) => {
    const claim = claimOf({}, { date, amount: money(10000, currency) });
    expect(factsOf(claim).totals).toMatchObject({ total: sek(145), complete: false });
    expect(() => submit(claim)).toThrow(
      expect.objectContaining({
        code: 'claims/missing-rate',
        details: expect.objectContaining({ currency, date }),
      }),
    );
  });

  test('payroll gets own expenses by category code, and mileage', () => {
    const claim = claimOf({}, { amount: sek(-45) }, { category: 'parking' }, { paidBy: 'company_card' });
    expect(submit(claim, { trips: [trip] }).submission.payroll).toEqual([
      { payrollCode: 'MILEAGE', amount: sek(50) },
      { payrollCode: '810', amount: sek(100) },
      { payrollCode: '820', amount: sek(145) },
    ]);
  });

  test('the payroll amounts always add up to what is to be paid', () => {
    const entry = fc.record({
      amount: fc.record({
        minor: fc.integer({ min: -1e6, max: 1e6 }).filter(Boolean),
        currency: fc.constantFrom('SEK', 'EUR', 'JPY', 'KWD'),
      }),
      category: fc.constantFrom('meals', 'parking'),
      paidBy: fc.constantFrom('employee', 'company_card'),
    });
    fc.assert(
      fc.property(fc.array(entry), (entries) => {
        const { payroll, totals } = submit(claimOf(...entries), { trips: [trip] }).submission;
        expect(
          sumMoney(
            payroll.map(({ amount }) => amount),
            'SEK',
          ),
        ).toEqual(totals.toBePaid);
      }),
      { seed: 5 },
    );
  });
});

describe('review', () => {
  test('an empty claim cannot be submitted, and one with only a trip can', () => {
    expect(() => submit(empty)).toThrow('claims/empty');
    expect(submit(empty, { trips: [trip] }).status).toBe('submitted');
  });

  test('a receipt is needed unless the category is receipt-free', () => {
    expect(() => submit(claimOf({ receiptId: null }))).toThrow('claims/missing-receipt');
    expect(warningsOf(claimOf({ receiptId: null, category: 'parking' }))).toEqual([]);
  });

  test('a trip with no mileage rate blocks', () => {
    expect(() => submit(empty, { trips: [{ ...trip, allowance: null }] })).toThrow(
      'claims/missing-mileage-rate',
    );
  });

  test('an unmatched transaction blocks only within the dates, and until it is taken off', () => {
    const hotel = { ...charge, merchant: 'Hotel', amount: sek(900) };
    expect(() => submit(claimOf({}), { unmatched: [hotel] })).toThrow('claims/unmatched-card');
    expect(warningsOf(claimOf({}), { unmatched: [{ ...hotel, date: '2026-03-09' }] })).toEqual([]);
    expect(warningsOf({ ...claimOf({}), takenOffCardTxIds: ['t'] }, { unmatched: [hotel] })).toEqual([]);
  });

  test('taking a transaction off does not hide that it resembles an own-paid expense', () => {
    const claim = { ...claimOf({}), takenOffCardTxIds: ['t'] };
    expect(warningsOf(claim, { unmatched: [charge] })).toEqual(['resembles-card']);
  });

  test('the same purchase on another claim warns without blocking', () => {
    const others = [{ ...empty, id: 'earlier', expenses: [{ ...lunch, id: 'old', cardTxId: null }] }];
    expect(warningsOf(claimOf({ merchant: 'CAFE LINNE' }), { others })).toEqual(['duplicate']);
    expect(submit(claimOf({}), { others }).status).toBe('submitted');
  });

  test('two identical purchases with a transaction each are no duplicates', () => {
    const first = matchCard(claimOf({}, {}), 'e0', charge).claim;
    expect(warningsOf(first)).toEqual(['duplicate', 'duplicate', 'resembles-card']);
    expect(warningsOf(matchCard(first, 'e1', { ...charge, id: 'u' }).claim)).toEqual([]);
  });

  test('a rejection thaws the totals and an approval keeps them', () => {
    const claim = submit(claimOf({}));
    expect(decidedClaim(claim, { outcome: 'rejected' })).toMatchObject({
      status: 'rejected',
      submission: null,
    });
    expect(decidedClaim(claim, { outcome: 'approved' }).submission).toEqual(claim.submission);
  });
});

describe('card matching', () => {
  test('a match makes the card the payer, also after an edit, and undoing it pays the employee again', () => {
    const { claim } = matchCard(claimOf({}), 'e0', charge);
    const edited = enterExpense(claim, 'e0', expenseEntrySchema.parse({ ...lunch, note: 'With Bo' }), terms);
    expect(factsOf(edited).totals.toBePaid).toEqual(sek(0));
    expect(factsOf(unmatchCard(edited, edited.expenses[0])).totals.toBePaid).toEqual(sek(145));
  });

  test('matches are one to one', () => {
    const { claim, transaction } = matchCard(claimOf({}, {}), 'e0', charge);
    expect(() => matchCard(claim, 'e1', transaction)).toThrow('cards/transaction-matched');
    expect(() => matchCard(claim, 'e0', { ...charge, id: 'u' })).toThrow('cards/expense-matched');
    expect(matchCard(claim, 'e0', transaction)).toEqual({ claim, transaction });
  });

  test('a refund matches only a refund', () => {
    const refund = { ...charge, amount: sek(-145) };
    expect(() => matchCard(claimOf({}), 'e0', refund)).toThrow('cards/refund-mismatch');
    const { claim } = matchCard(claimOf({ amount: sek(-145) }), 'e0', refund);
    expect(factsOf(claim).totals).toMatchObject({ total: sek(-145), toBePaid: sek(0) });
  });

  test('a match with another amount is pointed out', () => {
    const { claim } = matchCard(claimOf({}), 'e0', { ...charge, amount: sek(20) });
    expect(warningsOf(claim)).toEqual(['card-amount-differs']);
  });

  test('a late transaction is flagged against a reimbursed expense, not against a draft or a card expense', () => {
    const flagged = (claim) => reimbursedLookalike(charge, claimedExpenses([claim], rates, terms));
    expect(flagged(submit(claimOf({})))).toMatchObject({ id: 'e0', claim: { title: 'Fair' } });
    expect(flagged(claimOf({}))).toBeNull();
    expect(flagged(submit(claimOf({ paidBy: 'company_card' })))).toBeNull();
  });
});

test.each([
  { amount: sek(0) },
  { vat: sek(146) },
  { vat: sek(-10) },
  { vat: money(100, 'EUR') },
  { merchant: ' ' },
])('an expense with %o is refused', (change) =>
  expect(expenseEntrySchema.safeParse({ ...lunch, ...change }).success).toBe(false),
);

test('by default every category needs a receipt, and stored settings parse to themselves', () => {
  const settings = claimSettingsSchema.parse(undefined);
  expect(settings.categories.filter(({ receiptFree }) => receiptFree)).toEqual([]);
  expect(claimSettingsSchema.parse(terms.claims)).toEqual(terms.claims);
});
