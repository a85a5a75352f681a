import { countries, type Country } from './countries';
import { percentagesIn } from './figures';
import { bestFirst, type Finding, sumOf } from './Finding';
import { entriesOf, fold } from './fold';
import { english, type Language } from './languages';
import type { Row } from './Row';

/** Where a receipt comes from, as far as it tells. */
export interface Origin {
  country: Country | null;
  currency: Finding<string>;
  /** Those that its labels may be in. */
  languages: Language[];
  /** Finds rows that give an amount converted to another currency. */
  isConverted(row: Row): boolean;
}

const POINTS = {
  code: 5,
  sign: 3,
  mark: 3,
  place: 3,
  contact: 3,
  companyForm: 1.5,
  word: 1,
  vatRate: 1,
  home: 0.5,
};
const MOST_WORDS = 10;
/** Less than this says nothing about the country. */
const LEAST_SCORE = 2;
const SURE_LEAD = 2.5;

const CURRENCIES = [
  ...new Set(countries.map(({ currency }) => currency)),
  ...'BGN BHD BRL EGP IDR ILS KRW KWD MXN PHP QAR RSD SAR TWD UAH VND ZAR'.split(' '),
];
const ALL_LANGUAGES = [...new Set(countries.flatMap(({ languages }) => languages))];

/** Finds a currency's code or sign just before or after a figure, or in a column heading's brackets. */
function besideFigure(sign: string): RegExp {
  const mark = fold(sign).replace('$', '\\$');
  const start = /^[a-z]/.test(mark) ? '(?<![a-z])' : '';
  return new RegExp(
    `${start}${mark}[.:\\t -]{0,4}\\d|(?<![a-z\\d])\\d+[\\t ]?${mark}(?![a-z\\d])|\\(${mark}\\)`,
    'g',
  );
}

const CODES = new Map(CURRENCIES.map((code) => [code, besideFigure(code)]));

/** Finds any of the company forms as a word, in folded text. */
export function companyFormPattern(lists: readonly string[]): RegExp {
  const forms = lists.flatMap(entriesOf).sort((a, b) => b.length - a.length);
  // A long form is also found where it has run into the name.
  const patterns = forms.map(
    (form) => (form.length > 5 ? '' : '\\b') + form.replace(/[. ]+/g, '[., ]{0,2}').replaceAll('s', '[s5]'),
  );
  return new RegExp(`(?:${patterns.join('|')})(?![a-z])\\.?`);
}

function scorerOf(rows: readonly Row[], homeCurrency: string): (country: Country) => number {
  const text = rows.map(({ folded }) => folded).join('\n');
  const head = text.split('\n', 8).join('\n');
  const words = ` ${text.replace(/[^a-z]+/g, ' ')} `;
  const rates = rows.flatMap(percentagesIn);
  const countPrinted = (list: string) =>
    [...new Set(entriesOf(list))].filter((word) => word.length > 2 && words.includes(` ${word} `));
  // Tills all over the world print English, so its words say nothing about the country.
  const englishWords = countPrinted(Object.values(english.words).join(', '));
  const wordCounts = new Map(
    ALL_LANGUAGES.map((language) => [
      language,
      countPrinted(Object.values(language.words).join(', ')).filter((word) => !englishWords.includes(word))
        .length,
    ]),
  );
  // Noise is now and then read as a short sign once, but seldom twice.
  const sightings = (sign: string) =>
    (text.match(besideFigure(sign))?.length ?? 0) * (sign.length > 3 ? 2 : 1);
  const found = (pattern: RegExp) => Number(text.search(pattern) >= 0);

  return (country) =>
    sumOf([
      POINTS.code * found(besideFigure(country.currency)),

      (POINTS.sign / 2) * Math.min(2, sumOf(country.signs.map(sightings))),
      POINTS.mark * sumOf(country.marks.map(found)),
      POINTS.place * Math.min(1, countPrinted(country.places).length),
      POINTS.contact * found(new RegExp(`\\+ ?${country.phone}[ (-]{0,2}\\d[\\d ()-]{6}`)),
      POINTS.contact * found(new RegExp(`(www\\.|@|//)[a-z\\d.-]{2,40}\\.${country.domain}(?![a-z])`)),
      POINTS.companyForm * Number(companyFormPattern([country.companyForms]).test(head)),
      POINTS.word *
        Math.min(
          MOST_WORDS,
          Math.max(
            0,
            ...country.languages.map((language, index) => (wordCounts.get(language) ?? 0) / (index ? 2 : 1)),
          ),
        ),
      POINTS.word * 0.5 * Number(country.languages.includes(english) && englishWords.length > 0),
      POINTS.vatRate * Number(country.vatRates.some((rate) => rates.includes(rate))),
      POINTS.home * Number(country.currency === homeCurrency),
    ]);
}

export function findOrigin(rows: readonly Row[], homeCurrency: string): Origin {
  const scoreOf = scorerOf(rows, homeCurrency);
  const ranked = bestFirst(countries.map((country) => ({ country, score: scoreOf(country) })));
  const best = ranked.find(({ score }) => score >= LEAST_SCORE);
  const rival = ranked.find(({ country }) => country.currency !== best?.country.currency);
  const lead = best ? best.score - (rival?.score ?? 0) : 0;
  const country = best?.country ?? null;

  const codesIn = (row: Row) =>
    [...CODES].flatMap(([code, pattern]) => (row.folded.search(pattern) >= 0 ? [code] : []));
  const printed = rows.flatMap(codesIn);
  const [code] = printed;
  const currency: Finding<string> =
    code && !printed.some((other) => other === country?.currency)
      ? // A shop at an airport or on a ferry may charge in another country's money, or only quote in it.
        {
          value: country && printed.length < 2 && lead >= SURE_LEAD ? country.currency : code,
          sure: !country,
        }
      : { value: country?.currency ?? homeCurrency, sure: lead >= SURE_LEAD };

  return {
    country,
    currency,
    languages:
      country?.languages.length && lead >= SURE_LEAD ? [...country.languages, english] : ALL_LANGUAGES,
    isConverted(row) {
      const codes = codesIn(row);
      return codes.length > 0 && !codes.includes(currency.value);
    },
  };
}
