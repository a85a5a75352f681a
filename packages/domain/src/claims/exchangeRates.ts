import Fraction from 'fraction.js';
import { addDays, type CalendarDate } from '../calendar';
import { parseDecimalDigits } from '../input';

/** What one unit of a currency was worth in the home currency on a day, as exact decimal text. */
export interface ExchangeRate {
  value: string;
  date: CalendarDate;
}

/** Rates by currency and then by date. */
export type RateTable = Record<string, Record<string, string>>;

/** The day's rate or, as none is published on holidays, the last one at most `validDays` before it. */
export function rateOn(
  rates: RateTable,
  currency: string,
  day: CalendarDate,
  validDays: number,
): ExchangeRate | null {
  for (let age = 0; age <= validDays; age++) {
    const date = addDays(day, -age);
    const value = rates[currency]?.[date];
    if (value) return { value, date };
  }
  return null;
}

/** A typed rate, quoted for `units` of the currency, as the exact rate for one. Null unless it is above zero. */
export function parseRate(text: string, units: 1 | 10 | 100 | 1000 = 1): string | null {
  const digits = parseDecimalDigits(text);
  if (!digits || digits.negative || digits.whole.length > 6) return null;
  const rate = new Fraction(`${digits.whole}.${digits.fraction || 0}`).div(units);
  return rate.equals(0) ? null : rate.toString(30);
}
