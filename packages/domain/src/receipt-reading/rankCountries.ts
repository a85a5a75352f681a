import { companyFormPattern } from './companyFormPattern';
import { countries, type Country } from './countries';
import { besideAmount, percentagesIn } from './figures';
import { bestFirst, sumOf } from './Finding';
import { entriesOf, fold } from './fold';
import { english, type Language } from './languages';
import type { Row } from './Row';

const POINTS = {
  code: 5,
  sign: 1.5,
  mark: 3,
  place: 3,
  contact: 3,
  companyForm: 1.5,
  word: 1,
  english: 0.5,
  vatRate: 1,
  home: 0.5,
};
const MOST_SIGNS = 2;
const MOST_WORDS = 10;
const HEAD_ROWS = 8;
/** As in `TotalGBP`. */
const LOST_SPACE = /(?<=[a-z]{2})(?=[A-Z]{2})/g;

/** Every country, with how much on the receipt points to it, likeliest first. */
export function rankCountries(rows: readonly Row[], homeCurrency: string) {
  const text = rows.map((row) => fold(row.text.replace(LOST_SPACE, ' '))).join('\n');
  const head = text.split('\n', HEAD_ROWS).join('\n');
  const words = ` ${text.replace(/[^a-z]+/g, ' ')} `;
  const rates = rows.flatMap(percentagesIn);

  const found = (pattern: RegExp) => Number(text.search(pattern) >= 0);
  const printedOf = (...lists: string[]) =>
    [...new Set(lists.flatMap(entriesOf))].filter((word) => word.length > 2 && words.includes(` ${word} `));
  // Tills all over the world print English, so its words say little about the country.
  const englishWords = printedOf(...Object.values(english.words));
  const wordsIn = (language: Language, rank: number) =>
    printedOf(...Object.values(language.words)).filter((word) => !englishWords.includes(word)).length /
    (rank === 0 ? 1 : 2);
  // Noise is now and then read as a short sign once, but seldom twice.
  const sightings = (sign: string) =>
    (text.match(besideAmount(sign))?.length ?? 0) * (sign.length > 3 ? MOST_SIGNS : 1);

  const scoreOf = (country: Country) =>
    sumOf([
      POINTS.code * found(besideAmount(country.currency)),
      POINTS.sign * Math.min(MOST_SIGNS, sumOf(country.signs.map(sightings))),
      POINTS.mark * sumOf(country.marks.map(found)),
      POINTS.place * Math.min(1, printedOf(country.places).length),
      POINTS.contact * found(new RegExp(`\\+ ?${country.phone}[ (-]{0,2}\\d[\\d ()-]{6}`)),
      POINTS.contact * found(new RegExp(`(www\\.|@|//)[a-z\\d.-]{2,40}\\.${country.domain}(?![a-z])`)),
      POINTS.companyForm * Number(companyFormPattern([country]).test(head)),
      POINTS.word * Math.min(MOST_WORDS, Math.max(0, ...country.languages.map(wordsIn))),
      POINTS.english * Number(country.languages.includes(english) && englishWords.length > 0),
      POINTS.vatRate * Number(country.vatRates.some((rate) => rates.includes(rate))),
      POINTS.home * Number(country.currency === homeCurrency),
    ]);

  return bestFirst(countries.map((country) => ({ country, score: scoreOf(country) })));
}
