import { allLanguages, countries, type Country, type DateOrder } from './countries';
import { besideAmount } from './figures';
import type { Finding } from './Finding';
import { english, type Language } from './languages';
import { rankCountries } from './rankCountries';
import type { Row } from './Row';

/** Where a receipt comes from, as far as it tells. */
export interface Origin {
  country: Country | null;
  currency: Finding<string>;
  dateOrder: Finding<DateOrder>;
  /** Those that its labels may be in. */
  languages: Language[];
  /** Finds rows that give an amount converted to another currency. */
  isConverted(row: Row): boolean;
}

/** Less than this says nothing about the country. */
const LEAST_SCORE = 2;
const SURE_LEAD = 2.5;

const CODES = [
  ...new Set(countries.map(({ currency }) => currency)),
  ...'BHD EGP ILS KRW KWD PHP QAR RON RSD SAR TWD UAH VND'.split(' '),
].map((code) => ({ code, pattern: besideAmount(code === 'EUR' ? 'euro?s?' : code) }));

const codesIn = (row: Row) =>
  CODES.filter(({ pattern }) => row.folded.search(pattern) >= 0).map(({ code }) => code);

function currencyOf(
  country: Finding<Country> | null,
  printed: readonly string[],
  home: string,
): Finding<string> {
  const [code] = printed;
  if (!country) return { value: code ?? home, sure: code !== undefined };
  const own = country.value.currency;
  if (!code || printed.includes(own)) return { value: own, sure: country.sure };
  // A shop at an airport or on a ferry may charge in another country's money, or only quote in it.
  const isRepeated = printed.lastIndexOf(code) > 0;
  return { value: isRepeated || !country.sure ? code : own, sure: false };
}

const dateOrderOf = (country?: Country) => country?.dateOrder ?? 'dmy';

export function findOrigin(rows: readonly Row[], homeCurrency: string): Origin {
  const ranked = rankCountries(rows, homeCurrency);
  const best = ranked.find(({ score }) => score >= LEAST_SCORE);
  /** No country that differs in this respect comes close. */
  const isSettled = (customOf: (country: Country) => string) =>
    best !== undefined &&
    ranked.every(
      ({ country, score }) => customOf(country) === customOf(best.country) || best.score - score >= SURE_LEAD,
    );
  const country = best ? { value: best.country, sure: isSettled(({ currency }) => currency) } : null;
  const currency = currencyOf(country, rows.flatMap(codesIn), homeCurrency);
  return {
    country: country?.value ?? null,
    currency,
    dateOrder: { value: dateOrderOf(best?.country), sure: isSettled(dateOrderOf) },
    languages: country?.sure ? [...new Set([...country.value.languages, english])] : allLanguages,
    isConverted(row) {
      const codes = codesIn(row);
      return codes.length > 0 && !codes.includes(currency.value);
    },
  };
}
