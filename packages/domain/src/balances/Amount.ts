import Fraction from 'fraction.js';

/**
 * Minutes or days, exact and fit for JSON: a whole number, or a fraction in lowest terms such as `25/3`.
 * Equal amounts are identical, so `===` compares them.
 */
export type Amount = number | `${number}/${number}`;

const stored = (value: Fraction) =>
  (Number(value.d) === 1 ? value.valueOf() + 0 : value.toFraction()) as Amount;

/** A decimal from settings or a file: 16.8 is 84/5. */
export const amountOf = (decimal: number) =>
  Number.isInteger(decimal) ? decimal + 0 : stored(new Fraction(decimal.toFixed(6)));

export const plus = (a: Amount, b: Amount) =>
  typeof a === 'number' && typeof b === 'number' ? a + b : stored(new Fraction(a).add(b));

export const minus = (a: Amount, b: Amount) =>
  typeof a === 'number' && typeof b === 'number' ? a - b : stored(new Fraction(a).sub(b));

export const negated = (amount: Amount) => minus(0, amount);
export const times = (a: Amount, b: Amount) =>
  typeof a === 'number' && typeof b === 'number' ? a * b + 0 : stored(new Fraction(a).mul(b));
export const ratio = (a: Amount, b: Amount) => stored(new Fraction(a).div(b));
export const sumAmounts = (amounts: readonly Amount[]) => amounts.reduce(plus, 0);

/** For comparing, drawing and showing; sums stay exact. */
export const numberOf = (amount: Amount) =>
  typeof amount === 'number' ? amount : new Fraction(amount).valueOf();

export const lesser = (a: Amount, b: Amount) => (numberOf(a) <= numberOf(b) ? a : b);
export const atLeastZero = (amount: Amount) => (numberOf(amount) > 0 ? amount : 0);
