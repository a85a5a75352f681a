import { convertMoney, type Money, sumMoney } from '../money';
import type { PricedTrip } from '../trips';
import { rateOn, type RateTable } from './exchangeRates';
import type { Expense, PaidBy } from './Expense';
import type { ClaimTotals, HomeAmount, PayrollAmount } from './ExpenseClaim';
import type { ClaimSettings } from './settings';

/** The part of an organisation that claims depend on. */
export interface ClaimTerms {
  currency: string;
  claims: ClaimSettings;
}

export const categoryOf = ({ category }: Pick<Expense, 'category'>, terms: ClaimTerms) =>
  terms.claims.categories.find(({ id }) => id === category);

export function homeAmountOf(
  { amount, date }: Pick<Expense, 'amount' | 'date'>,
  rates: RateTable,
  terms: ClaimTerms,
): HomeAmount | null {
  if (amount.currency === terms.currency) return { amount, rate: null };
  const rate = rateOn(rates, amount.currency, date, terms.claims.rateValidDays);
  return rate && { amount: convertMoney(amount, rate.value, terms.currency), rate };
}

/** Each line is rounded once, so the lines on screen add up to the total. */
export function claimTotals(
  { expenses, trips, rates }: { expenses: Expense[]; trips: PricedTrip[]; rates: RateTable },
  terms: ClaimTerms,
): ClaimTotals {
  const sum = (amounts: (Money | undefined)[]) =>
    sumMoney(
      amounts.filter((amount) => amount !== undefined),
      terms.currency,
    );
  const homeAmounts = Object.fromEntries(
    expenses.map((expense) => [expense.id, homeAmountOf(expense, rates, terms)]),
  );
  const paidBy = (payer: PaidBy) =>
    sum(expenses.filter((expense) => expense.paidBy === payer).map(({ id }) => homeAmounts[id]?.amount));

  const [ownExpenses, cardExpenses] = [paidBy('employee'), paidBy('company_card')];
  const mileage = sum(trips.map(({ allowance }) => allowance?.amount));
  return {
    ownExpenses,
    cardExpenses,
    mileage,
    tripCount: trips.length,
    total: sum([ownExpenses, cardExpenses, mileage]),
    toBePaid: sum([ownExpenses, mileage]),
    homeAmounts,
    complete: Object.values(homeAmounts).every(Boolean) && trips.every(({ allowance }) => allowance),
  };
}

/** What is to be paid, split by payroll code. */
export function payrollAmounts(expenses: Expense[], totals: ClaimTotals, terms: ClaimTerms): PayrollAmount[] {
  const byCode = new Map([[terms.claims.mileagePayrollCode, [totals.mileage]]]);
  for (const expense of expenses.filter(({ paidBy }) => paidBy === 'employee')) {
    const [category, home] = [categoryOf(expense, terms), totals.homeAmounts[expense.id]];
    if (!category || !home) throw new Error(`Expense ${expense.id} is not ready for payroll`);
    byCode.set(category.payrollCode, [...(byCode.get(category.payrollCode) ?? []), home.amount]);
  }
  return [...byCode]
    .map(([payrollCode, amounts]) => ({ payrollCode, amount: sumMoney(amounts, terms.currency) }))
    .filter(({ amount }) => amount.minor !== 0);
}
