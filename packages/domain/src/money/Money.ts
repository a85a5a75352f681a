import Fraction from 'fraction.js';
import { z } from 'zod';
import { parseDecimalDigits } from '../input';

const MAX_MINOR = 1e12;

/** An ISO 4217 code. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export const moneySchema = z.strictObject({
  minor: z.int().min(-MAX_MINOR).max(MAX_MINOR),
  currency: currencySchema,
});

/** An amount in whole minor units: öre, cents, yen. */
export type Money = z.infer<typeof moneySchema>;

const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** ISO 4217's minor unit. `Intl` differs between runtimes, and stored amounts must not. */
export function decimalsOf(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

export const money = (minor: number, currency: string): Money => ({ minor, currency });

/** Multiplies decimal factors exactly to an amount in major units, and rounds once, half away from zero. */
export function moneyOfProduct(factors: readonly (number | string)[], currency: string): Money {
  const exact = factors.reduce(
    (product: Fraction, factor) => product.mul(typeof factor === 'string' ? factor : factor.toFixed(8)),
    new Fraction(10 ** decimalsOf(currency)),
  );
  const size = exact.abs().round().valueOf();
  return money(exact.compare(0) < 0 ? 0 - size : size, currency);
}

/** `rate` is what one unit of the amount's currency is worth in `currency`. */
export const convertMoney = (amount: Money, rate: number | string, currency: string) =>
  moneyOfProduct([decimalText(amount), rate], currency);

export function sumMoney(amounts: readonly Money[], currency: string): Money {
  const foreign = amounts.find((amount) => amount.currency !== currency);
  if (foreign) throw new Error(`Cannot add ${foreign.currency} to ${currency}`);
  return money(
    amounts.reduce((sum, amount) => sum + amount.minor, 0),
    currency,
  );
}

/** For display only; arithmetic stays in minor units. */
export const majorUnits = (amount: Money) => amount.minor / 10 ** decimalsOf(amount.currency);

/** `1234.50`, with the currency's own number of decimals. */
export const decimalText = (amount: Money) => majorUnits(amount).toFixed(decimalsOf(amount.currency));

/** Reads a typed amount. More decimals than the currency has (`1,234` kronor) is ambiguous, and gives null. */
export function parseMoney(text: string, currency: string): Money | null {
  const digits = parseDecimalDigits(text.trim().replace(/[:,.][-–]$/, ''));
  if (!digits) return null;
  const decimals = decimalsOf(currency);
  const fraction = digits.fraction.length === 3 ? digits.fraction : digits.fraction.replace(/0+$/, '');
  if (fraction.length > decimals) return null;
  const size = Number(digits.whole + fraction.padEnd(decimals, '0'));
  return size > MAX_MINOR ? null : money(digits.negative ? 0 - size : size, currency);
}
