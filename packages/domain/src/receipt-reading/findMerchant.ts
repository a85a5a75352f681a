import { countries, type Country } from './countries';
import { bestFirst, type Finding, medianOf, sumOf } from './Finding';
import { companyFormPattern, type Origin } from './findOrigin';
import { entriesOf, fold, lettersOf } from './fold';
import type { Meaning } from './languages';
import { type Name, nameIn } from './nameIn';
import type { Row } from './Row';
import type { Vocabulary } from './Vocabulary';

const HEAD_ROWS = 10;
const LONGEST_NAME = 80;
/** The confidence of clear print. */
const CLEAR = 0.93;

const WEB_SITE = /www ?\. ?([a-z\d-]{2,40}) ?\./i;
/** Known words that a name may well contain. */
const NAME_WORDS: Meaning[] = ['trade', 'common', 'including', 'excluding'];

const POINTS = {
  first: 3,
  size: 2,
  trade: 1,
  repeated: 1.5,
  aboveAddress: 1,
  belowAddress: -1.5,
  webSite: 2,
  company: 0.5,
  namingCompany: 5,
};

/** How much a row looks like a scrap of a logo, a code or a note by hand. */
const doubtOf = ({ text, confidence }: Name) =>
  sumOf([
    12 * Math.max(0, CLEAR - confidence),
    1.5 * Number(lettersOf(text).length < 3),
    0.7 * Number(/\d\d/.test(text)),
    2 * Number(/^[a-z]+( [a-z]+)+$/.test(text)),
  ]);

/** Whether a row is a title or a label with its value, rather than a name. */
function isLabel({ text }: Name, vocabulary: Vocabulary, isLarge: boolean): boolean {
  const { meanings, knownLetters, unknownLetters } = vocabulary(fold(text));
  if (/\d[.,:]\d\d|:/.test(text)) return true;
  if (meanings.includes('trade') || meanings.every((meaning) => NAME_WORDS.includes(meaning))) return false;
  // Shops are called Netto and Total too.
  return meanings.includes('heading')
    ? knownLetters >= 0.6 * unknownLetters
    : !isLarge && unknownLetters <= 3;
}

/** A company's town or number often follows its form: `Linden GmbH, Hamburg`. */
function withoutSeat(name: string, companyForm: RegExp): string {
  const form = companyForm.exec(fold(name));
  if (!form?.index) return name;
  const end = form.index + form[0].length;
  return name.slice(0, end) + name.slice(end).replace(/[,(].*/, '');
}

function spelledFor(country: Country | null, name: string): string {
  const own = country?.languages.map(({ markedLetters }) => markedLetters).join('') ?? '';
  return name.replace(/[åäöøü]/gi, (letter) => {
    if (own.includes(letter.toLowerCase())) return letter;
    return letter === letter.toLowerCase() ? fold(letter) : fold(letter).toUpperCase();
  });
}

/** The name over the door, or the company where that is the custom or the only name. */
export function findMerchant(
  rows: readonly Row[],
  vocabulary: Vocabulary,
  { country, languages }: Origin,
): Finding<string> | null {
  const companyForm = companyFormPattern(
    (country ? [country] : countries).map(({ companyForms }) => companyForms),
  );
  const places = country ? entriesOf(country.places).map(lettersOf) : [];
  const usualHeight = medianOf(rows.map(({ height }) => height));
  const isCompany = (text: string) => companyForm.test(fold(text));
  const isAddress = (row: Row) => languages.some(({ street }) => street?.test(row.folded));
  const firstAddress = rows.findIndex(isAddress);

  // Under the receipt's title stands the customer's name, if any.
  const title = rows.findIndex(
    ({ folded }, index) =>
      firstAddress >= 0 &&
      index > firstAddress &&
      !/\d/.test(folded) &&
      vocabulary(folded).meanings.includes('heading'),
  );
  const headEnd = title > 0 ? Math.min(title, HEAD_ROWS) : HEAD_ROWS;

  const names = rows.map((row, index) => {
    const name = index < headEnd || isCompany(row.text) ? nameIn(row, languages) : null;
    if (!name || places.includes(lettersOf(name.text))) return null;
    return isLabel(name, vocabulary, index === 0 && !/\d/.test(row.text)) && !isCompany(name.text)
      ? null
      : name;
  });

  /** A name goes on in the next row when that cannot stand alone: `& Sons`, `Restaurant Ltd`. */
  function continues(above: Name, below: Name): boolean {
    if (isCompany(above.text) || above.confidence < 0.85) return false;
    if (above.text.endsWith('&') || /^[&(]/.test(below.text)) return true;
    const { meanings, unknownLetters } = vocabulary(
      fold(below.text)
        .replace(companyForm, '')
        .replace(/\(.*\)/, ''),
    );
    const isGeneric = unknownLetters <= 3 && meanings.every((meaning) => meaning === 'trade');
    return isGeneric && (isCompany(below.text) || meanings.length > 0);
  }

  let rank = 0;
  const candidates = names.flatMap((name, index) => {
    const [above, below] = [names[index - 1], names[index + 1]];
    if (!name || (above && continues(above, name))) return [];
    const last = below && continues(name, below) ? index + 1 : index;
    const text = last > index ? `${name.text} ${below?.text}` : name.text;
    const letters = lettersOf(text);
    const stem = letters.slice(0, Math.max(4, lettersOf(text.split(' ')[0] ?? '').length));
    const isRepeated =
      stem.length >= 3 &&
      rows.some(
        (row, at) => (at < index || at > last) && !isAddress(row) && lettersOf(row.text).includes(stem),
      );
    const doubt = doubtOf({ ...name, text });
    const score = sumOf([
      POINTS.first / (1 + rank),
      POINTS.size * Math.min(1, Math.max(-0.5, name.height / usualHeight - 1)),
      POINTS.trade * Number(vocabulary(fold(text)).meanings.includes('trade')),
      POINTS.repeated * Number(isRepeated),
      POINTS.aboveAddress * Number(firstAddress >= last && firstAddress <= last + 2),
      (country?.namedByCompany && index < headEnd ? POINTS.namingCompany : POINTS.company) *
        Number(isCompany(text)),
      POINTS.belowAddress * Number(firstAddress >= 0 && index > firstAddress && !isCompany(text)),
      -doubt,
    ]);
    // Scribbles and scraps of a logo do not push the real name down.
    if (doubt < 1) rank++;
    return { text, score, confidence: name.confidence };
  });

  const [best, rival] = bestFirst(candidates);
  const site = rows.map(({ text }) => WEB_SITE.exec(text)?.[1]).find(Boolean);
  if (site && (!best || best.score < POINTS.webSite))
    return { value: site.charAt(0).toUpperCase() + site.slice(1), sure: false };
  if (!best || best.score < 0) return null;
  return {
    value: spelledFor(country, withoutSeat(best.text, companyForm)).slice(0, LONGEST_NAME).trim(),
    sure: best.score >= 3 && best.score - (rival?.score ?? 0) >= 1 && best.confidence >= CLEAR,
  };
}
