import { distance } from 'fastest-levenshtein';
import type { Country } from './countries';
import { bestFirst, type Finding, medianOf, sumOf } from './Finding';
import type { Origin } from './findOrigin';
import { fold, lettersOf } from './fold';
import { isTradeOnly, LOGO_SIZE } from './joinNameParts';
import { isAddress, namesOn, type PlacedName } from './namesOn';
import type { Row } from './Row';
import type { Vocabulary } from './Vocabulary';

const LONGEST_NAME = 80;
/** The confidence of clear print. */
const CLEAR = 0.93;

const WEB_SITE = /ww ?\. ?([a-z\d-]{2,40}) ?\.|(?<![@\w-])([a-z\d-]{4,40})\.(?:com|net|co\.uk)\b/i;
/** Many words, several commas, a run of small letters or an aside in brackets. */
const SENTENCE = /^\(|^(\S+ ){6}|^[^,]*,[^,]*,|^([a-z]+ ){3}/;

const POINTS = {
  first: 3.5,
  size: 2,
  trade: 1,
  tradeOnly: -2.5,
  sentence: -1.5,
  greeted: 2.5,
  repeated: 1.5,
  aboveAddress: 0.5,
  belowAddress: -1.5,
  belowHead: -1,
  webSite: 2,
  company: 0.5,
  namingCompany: 5,
};

/** How much a row looks like a scrap of a logo, a code or a note by hand. */
const doubtOf = ({ text, confidence, height }: PlacedName, usualHeight: number) =>
  sumOf([
    12 * Math.max(0, CLEAR - confidence),
    1.5 * Number(lettersOf(text).length < 3),
    0.7 * Number(/\d\d/.test(text)),
    2 * Number(/^[a-z]+( [a-z]+)+$/.test(text) && (confidence < CLEAR || height < LOGO_SIZE * usualHeight)),
  ]);

function spelledFor(country: Country | null, name: string): string {
  const own = country?.languages.map(({ markedLetters }) => markedLetters).join('') ?? '';
  return name.replace(/[åäöøü]/gi, (letter) => {
    if (own.includes(letter.toLowerCase())) return letter;
    return letter === letter.toLowerCase() ? fold(letter) : fold(letter).toUpperCase();
  });
}

/** A shop repeats its name in its web address, its thanks and its card slip. */
function isRepeated(name: PlacedName, rows: readonly Row[], vocabulary: Vocabulary): boolean {
  const words = name.text.split(' ').map(lettersOf);
  const own = words.slice(words.findIndex((word) => vocabulary(word).unknownLetters > 0));
  const stem = own.join('').slice(0, Math.max(4, own[0]?.length ?? 0));
  return (
    stem.length >= 3 && rows.some((row) => !name.rows.includes(row) && lettersOf(row.text).includes(stem))
  );
}

/** Whether plain print spells out what was misread, or only partly found, in a logo. */
function spellsOut(plain: PlacedName, logo: PlacedName): boolean {
  const [words, sought] = [plain.text.split(/[ -]/).map(lettersOf), lettersOf(logo.text)];
  const slips = words.flatMap((_, start) =>
    words.slice(start).map((_, more) => distance(sought, words.slice(start, start + more + 1).join(''))),
  );
  const fewest = Math.min(...slips);
  const isUnderAddress = plain.rowsToAddress !== null && plain.rowsToAddress < 0 && !plain.isCompany;
  if (isUnderAddress || plain.confidence < Math.min(logo.confidence, 0.97)) return false;
  const added = lettersOf(plain.text).length - sought.length;
  if (fewest === 0) return plain.isInHead && !plain.isCompany && added > 0 && added <= 12;
  return plain.height < logo.height && fewest <= Math.min(4, sought.length / 3);
}

/** Whether the web site is a better name: the printed one is weak, or a misreading of it. */
function isBettered({ text, confidence, score }: PlacedName & { score: number }, site: string): boolean {
  const [name, siteName] = [lettersOf(text), lettersOf(site)];
  if (confidence >= CLEAR || name.includes(siteName)) return score < POINTS.webSite / 2;
  return score < POINTS.webSite || distance(name, siteName) <= siteName.length / 2;
}

/** The name over the door, or the company where that is the custom or the only name. */
export function findMerchant(
  rows: readonly Row[],
  vocabulary: Vocabulary,
  origin: Origin,
): Finding<string> | null {
  const usualHeight = medianOf(rows.map(({ height }) => height));
  const outsideAddresses = rows.filter((row) => !isAddress(row, origin.languages));
  const names = namesOn(rows, vocabulary, origin);
  // Scribbles, scraps of a logo and kinds of business do not push the real name down.
  const plausible = names.map(
    (name) => doubtOf(name, usualHeight) < 1 && !isTradeOnly(name.text, vocabulary),
  );

  function scoreOf(name: PlacedName, index: number): number {
    const { text, height, isCompany, isGreeted, isInHead, rowsToAddress } = name;
    const { meanings } = vocabulary(fold(text));
    return sumOf([
      POINTS.first / (1 + plausible.slice(0, index).filter(Boolean).length),
      POINTS.size * Math.min(1, Math.max(-0.5, height / usualHeight - 1)),
      isTradeOnly(text, vocabulary) ? POINTS.tradeOnly : POINTS.trade * Number(meanings.includes('trade')),
      POINTS.sentence * Number(meanings.includes('heading') || (!isCompany && SENTENCE.test(text))),
      POINTS.greeted * Number(isGreeted),
      POINTS.repeated * Number(isRepeated(name, outsideAddresses, vocabulary)),
      POINTS.aboveAddress * Number(rowsToAddress !== null && rowsToAddress >= 0 && rowsToAddress <= 2),
      POINTS.belowAddress * Number(rowsToAddress !== null && rowsToAddress < 0 && !isCompany),
      POINTS.belowHead * Number(!isInHead),
      (origin.country?.namedByCompany && isInHead ? POINTS.namingCompany : POINTS.company) *
        Number(isCompany),
      -doubtOf(name, usualHeight),
    ]);
  }

  const [best, ...rivals] = bestFirst(names.map((name, index) => ({ ...name, score: scoreOf(name, index) })));
  const site = rows.flatMap(({ text }) => WEB_SITE.exec(text)?.slice(1)).find(Boolean);
  if (site && (!best || isBettered(best, site))) {
    return { value: site.charAt(0).toUpperCase() + site.slice(1), sure: false };
  }
  if (!best || best.score < 0) return null;
  const { text, confidence } = rivals.find((rival) => spellsOut(rival, best)) ?? best;
  return {
    value: spelledFor(origin.country, text).slice(0, LONGEST_NAME).trim(),
    sure: best.score >= POINTS.first && best.score - (rivals[0]?.score ?? 0) >= 1 && confidence >= CLEAR,
  };
}
