import type { Country } from './countries';
import { bestFirst, type Finding, medianOf, sumOf } from './Finding';
import type { Origin } from './findOrigin';
import { fold, lettersOf } from './fold';
import { isAddress, namesOn, type PlacedName } from './namesOn';
import type { Row } from './Row';
import type { Vocabulary } from './Vocabulary';

const LONGEST_NAME = 80;
/** The confidence of clear print. */
const CLEAR = 0.93;

const WEB_SITE = /www ?\. ?([a-z\d-]{2,40}) ?\./i;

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
const doubtOf = ({ text, confidence }: PlacedName) =>
  sumOf([
    12 * Math.max(0, CLEAR - confidence),
    1.5 * Number(lettersOf(text).length < 3),
    0.7 * Number(/\d\d/.test(text)),
    2 * Number(/^[a-z]+( [a-z]+)+$/.test(text)),
  ]);

function spelledFor(country: Country | null, name: string): string {
  const own = country?.languages.map(({ markedLetters }) => markedLetters).join('') ?? '';
  return name.replace(/[åäöøü]/gi, (letter) => {
    if (own.includes(letter.toLowerCase())) return letter;
    return letter === letter.toLowerCase() ? fold(letter) : fold(letter).toUpperCase();
  });
}

/** A shop repeats its name in its web address, its thanks and its card slip. */
function isRepeated(name: PlacedName, rows: readonly Row[]): boolean {
  const [firstWord = ''] = name.text.split(' ');
  const stem = lettersOf(name.text).slice(0, Math.max(4, lettersOf(firstWord).length));
  return (
    stem.length >= 3 && rows.some((row) => !name.rows.includes(row) && lettersOf(row.text).includes(stem))
  );
}

/** The name over the door, or the company where that is the custom or the only name. */
export function findMerchant(
  rows: readonly Row[],
  vocabulary: Vocabulary,
  origin: Origin,
): Finding<string> | null {
  const usualHeight = medianOf(rows.map(({ height }) => height));
  const outsideAddresses = rows.filter((row) => !isAddress(row, origin.languages));

  const [best, rival] = bestFirst(
    namesOn(rows, vocabulary, origin).map((name, index, names) => {
      const { text, height, isCompany, isInHead, rowsToAddress } = name;
      // Scribbles and scraps of a logo do not push the real name down.
      const rank = names.slice(0, index).filter((above) => doubtOf(above) < 1).length;
      const score = sumOf([
        POINTS.first / (1 + rank),
        POINTS.size * Math.min(1, Math.max(-0.5, height / usualHeight - 1)),
        POINTS.trade * Number(vocabulary(fold(text)).meanings.includes('trade')),
        POINTS.repeated * Number(isRepeated(name, outsideAddresses)),
        POINTS.aboveAddress * Number(rowsToAddress !== null && rowsToAddress >= 0 && rowsToAddress <= 2),
        POINTS.belowAddress * Number(rowsToAddress !== null && rowsToAddress < 0 && !isCompany),
        (origin.country?.namedByCompany && isInHead ? POINTS.namingCompany : POINTS.company) *
          Number(isCompany),
        -doubtOf(name),
      ]);
      return { ...name, score };
    }),
  );

  const site = rows.map(({ text }) => WEB_SITE.exec(text)?.[1]).find(Boolean);
  if (site && (!best || best.score < POINTS.webSite)) {
    return { value: site.charAt(0).toUpperCase() + site.slice(1), sure: false };
  }
  if (!best || best.score < 0) return null;
  return {
    value: spelledFor(origin.country, best.text).slice(0, LONGEST_NAME).trim(),
    sure: best.score >= POINTS.first && best.score - (rival?.score ?? 0) >= 1 && best.confidence >= CLEAR,
  };
}
