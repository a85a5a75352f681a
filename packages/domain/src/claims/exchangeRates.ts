import { addDays, type CalendarDate } from '../calendar';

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
