import { addDays, monthKeysIn } from '@hourwell/domain/calendar';
import type { ExpenseClaim, RateTable } from '@hourwell/domain/claims';
import { type Context, defineCollection, type Transaction } from '../../server';

/** A month of one currency's rates into the home currency, by date. */
export interface RateMonth {
  currency: string;
  homeCurrency: string;
  month: string;
  rates: Record<string, string>;
}

const rateMonths = defineCollection<RateMonth>('exchangeRates');

const idOf = ({ currency, homeCurrency, month }: RateMonth) => `${currency}-${homeCurrency}-${month}`;

export async function getRateMonth({ db, organisation }: Context, currency: string, month: string) {
  const empty: RateMonth = { currency, homeCurrency: organisation.currency, month, rates: {} };
  return (await db.get(rateMonths, idOf(empty))) ?? empty;
}

export const putRateMonth = (tx: Transaction, month: RateMonth) => tx.put(rateMonths, idOf(month), month);

/** The rates that these claims need. A submitted claim has its own, and the home currency needs none. */
export async function ratesFor(ctx: Context, claims: readonly ExpenseClaim[]): Promise<RateTable> {
  const { currency: home, claims: settings } = ctx.organisation;
  const foreign = claims
    .flatMap(({ submission, expenses }) => (submission ? [] : expenses))
    .filter(({ amount }) => amount.currency !== home);

  async function ratesOf(currency: string) {
    const ranges = foreign
      .filter(({ amount }) => amount.currency === currency)
      .map(({ date }) => ({ from: addDays(date, -settings.rateValidDays), to: date }));
    const months = await Promise.all(monthKeysIn(ranges).map((month) => getRateMonth(ctx, currency, month)));
    return [currency, Object.fromEntries(months.flatMap(({ rates }) => Object.entries(rates)))] as const;
  }
  const currencies = new Set(foreign.map(({ amount }) => amount.currency));
  return Object.fromEntries(await Promise.all([...currencies].map(ratesOf)));
}
