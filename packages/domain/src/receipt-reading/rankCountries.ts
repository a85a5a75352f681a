import { companyFormPattern } from './companyFormPattern';
import { allLanguages, countries, type Country } from './countries';
import { besideAmount, percentagesIn, PRICE_LAST } from './figures';
import { bestFirst, sumOf } from './Finding';
import { entriesOf, fold, lettersOf } from './fold';
import { english, type Language } from './languages';
import type { Row } from './Row';

const POINTS = {
  code: 5,
  repeatedCode: 1,
  sign: 1.5,
  mark: 3,
  hint: 1,
  street: 1.5,
  place: 3,
  contact: 3,
  companyForm: 1.5,
  word: 1,
  english: 0.5,
  vatRate: 1,
  home: 0.5,
};
const MOST_SIGNS = 2;
const MOST_HINTS = 2;
const MOST_REPEATS = 2;
const MOST_WORDS = 10;
const HEAD_ROWS = 8;
/** As in `TotalGBP`. */
const LOST_SPACE = /(?<=[a-z]{2})(?=[A-Z]{2})/g;

/** `India Street` is not in India. */
const STREET_NAME = /\b[a-z]+ (street|st|road|rd|avenue|ave)\b/g;
/** A name of this many letters is found even where its spaces are misread. */
const LONG_PLACE = 9;

const TERMS = allLanguages.map((language) => ({
  language,
  terms: [...new Set(Object.values(language.words).flatMap(entriesOf))]
    .filter((term) => term.length > 2)
    .map((term) => ` ${term} `),
}));

/** Every country, with how much on the receipt points to it, likeliest first. */
export function rankCountries(rows: readonly Row[], homeCurrency: string) {
  const text = rows.map((row) => fold(row.text.replace(LOST_SPACE, ' '))).join('\n');
  const head = text.split('\n', HEAD_ROWS).join('\n');
  const wordsOf = (part: string) => ` ${part.replace(/[^a-z]+/g, ' ')} `;
  const words = wordsOf(text);
  // A place with a price beside it is on the menu: `Brussels sprouts`.
  const unpriced = text.split('\n').filter((line) => !PRICE_LAST.test(line));
  const places = unpriced.join('\n').replace(STREET_NAME, '');
  const [placeWords, placeLetters] = [wordsOf(places), lettersOf(places)];
  const rates = rows.flatMap(percentagesIn);

  const found = (pattern: RegExp) => Number(text.search(pattern) >= 0);
  const printed = new Map(
    TERMS.map(({ language, terms }) => [language, terms.filter((term) => words.includes(term))]),
  );
  // Tills all over the world print English, so its words say little about the country.
  const englishWords = printed.get(english) ?? [];
  const wordsIn = (language: Language, rank: number) =>
    (printed.get(language) ?? []).filter((word) => !englishWords.includes(word)).length /
    (rank === 0 ? 1 : 2);
  // Noise is now and then read as a short sign once, but seldom twice.
  const sightings = (sign: string) =>
    (text.match(besideAmount(sign))?.length ?? 0) * (sign.length > 3 ? MOST_SIGNS : 1);
  const isNamed = (place: string) =>
    place.length < LONG_PLACE ? placeWords.includes(` ${place} `) : placeLetters.includes(lettersOf(place));
  const hasStreetIn = (language: Language) =>
    language !== english &&
    !english.street?.test(head) &&
    unpriced.some((line) => language.street?.test(line));
  function codePoints(currency: string): number {
    const count = text.match(besideAmount(currency))?.length ?? 0;
    // A receipt gives the rate of a foreign currency, not of its own.
    if (found(new RegExp(`\\b1 ?${fold(currency)}o? ?=`))) return 0;
    return count && POINTS.code + POINTS.repeatedCode * Math.min(MOST_REPEATS, count - 1);
  }

  const scoreOf = (country: Country) =>
    sumOf([
      codePoints(country.currency),
      POINTS.sign * Math.min(MOST_SIGNS, sumOf(country.signs.map(sightings))),
      POINTS.mark * sumOf(country.marks.map(found)),
      POINTS.hint * Math.min(MOST_HINTS, sumOf(country.hints?.map(found) ?? [])),
      POINTS.street * Number(country.languages.some(hasStreetIn)),
      POINTS.place * Number(entriesOf(country.places).some(isNamed)),
      POINTS.contact * found(new RegExp(`\\+ ?${country.phone}[ (-]{0,2}\\d[\\d ()-]{6}`)),
      POINTS.contact * found(new RegExp(`(ww\\. ?|@|//)[a-z\\d.-]{2,40}\\. ?${country.domain}(?![a-z])`)),
      POINTS.companyForm * Number(companyFormPattern([country]).test(head)),
      POINTS.word * Math.min(MOST_WORDS, Math.max(0, ...country.languages.map(wordsIn))),
      POINTS.english * Number(country.languages.includes(english) && englishWords.length > 0),
      POINTS.vatRate * Number(country.vatRates.some((rate) => rates.includes(rate))),
      POINTS.home * Number(country.currency === homeCurrency),
    ]);

  return bestFirst(countries.map((country) => ({ country, score: scoreOf(country) })));
}
