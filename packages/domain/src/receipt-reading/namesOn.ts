import { companyFormPattern } from './companyFormPattern';
import { countries } from './countries';
import type { Origin } from './findOrigin';
import { entriesOf, fold, lettersOf } from './fold';
import type { Language, Meaning } from './languages';
import { type Name, nameIn } from './nameIn';
import type { Row } from './Row';
import type { Vocabulary } from './Vocabulary';

export interface PlacedName extends Name {
  /** The one or two rows that it stands on. */
  rows: Row[];
  isCompany: boolean;
  isInHead: boolean;
  /** How many rows further down the first address is: negative under it, and null without one. */
  rowsToAddress: number | null;
}

const HEAD_ROWS = 10;
/** Known words that a name may well contain. */
const NAME_WORDS: Meaning[] = ['trade', 'common', 'including', 'excluding'];
const FIGURE = /\d[.,:]\d\d/;

export const isAddress = (row: Row, languages: readonly Language[]) =>
  languages.some(({ street }) => street?.test(row.folded));

/** Whether this is a title or a label, rather than a name. */
function isLabel(text: string, vocabulary: Vocabulary, isAloneAtTop: boolean): boolean {
  const { meanings, knownLetters, unknownLetters } = vocabulary(fold(text));
  if (text.includes(':')) return true;
  if (meanings.includes('trade') || meanings.every((meaning) => NAME_WORDS.includes(meaning))) return false;
  if (meanings.includes('heading')) return knownLetters >= 0.6 * unknownLetters;
  // Shops are called Netto and Total too.
  return !isAloneAtTop && unknownLetters <= 3;
}

/** A name goes on in the next row when that cannot stand alone: `& Sons`, `Restaurant Ltd`. */
function continues(above: Name, below: Name, vocabulary: Vocabulary, companyForm: RegExp): boolean {
  if (companyForm.test(fold(above.text)) || above.confidence < 0.85) return false;
  if (above.text.endsWith('&') || /^[&(]/.test(below.text)) return true;
  const { meanings, unknownLetters } = vocabulary(
    fold(below.text)
      .replace(companyForm, '')
      .replace(/\(.*\)/, ''),
  );
  const isGeneric = unknownLetters <= 3 && meanings.every((meaning) => meaning === 'trade');
  return isGeneric && (companyForm.test(fold(below.text)) || meanings.length > 0);
}

/** A company's town or number often follows its form: `Linden GmbH, Hamburg`. */
function withoutSeat(name: string, companyForm: RegExp): string {
  const form = companyForm.exec(fold(name));
  if (!form?.index) return name;
  const end = form.index + form[0].length;
  return (name.slice(0, end) + name.slice(end).replace(/[,(].*/, '')).trim();
}

/** The names in the receipt's head, and companies anywhere on it, from the top down. */
export function namesOn(
  rows: readonly Row[],
  vocabulary: Vocabulary,
  { country, currency, languages }: Origin,
): PlacedName[] {
  const companyForm = companyFormPattern(country ? [country] : countries);
  const notNames = [...entriesOf(country?.places), currency.value].map(lettersOf);
  const says = (row: Row, meaning: Meaning) =>
    !/\d/.test(row.text) && vocabulary(row.folded).meanings.includes(meaning);

  // A business can be named after its street: `Mill Lane Bakery`.
  const address = rows.findIndex((row) => isAddress(row, languages) && !says(row, 'trade'));
  // Under the receipt's title stands the customer's name, if any.
  const title = rows.findIndex((row, index) => address >= 0 && index > address && says(row, 'heading'));
  const headEnd = title > 0 ? Math.min(title, HEAD_ROWS) : HEAD_ROWS;

  const names = rows.map((row, index) => {
    const isCompany = companyForm.test(row.folded);
    if (index >= headEnd && (!isCompany || FIGURE.test(row.text))) return null;
    const name = nameIn(row, languages, { cutStreet: !says(row, 'trade') });
    if (!name || FIGURE.test(name.text) || notNames.includes(lettersOf(name.text))) return null;
    return isCompany || !isLabel(name.text, vocabulary, index === 0 && !/\d/.test(row.text)) ? name : null;
  });

  return names.flatMap((name, index) => {
    const [above, below] = [names[index - 1], names[index + 1]];
    if (!name || (above && continues(above, name, vocabulary, companyForm))) return [];
    const parts = below && continues(name, below, vocabulary, companyForm) ? [name, below] : [name];
    const text = parts.map((part) => part.text).join(' ');
    return {
      ...name,
      text: withoutSeat(text, companyForm),
      rows: rows.slice(index, index + parts.length),
      isCompany: companyForm.test(fold(text)),
      isInHead: index < headEnd,
      rowsToAddress: address < 0 ? null : address - (index + parts.length - 1),
    };
  });
}
