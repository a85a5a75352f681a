import { companyFormPattern } from './companyFormPattern';
import { countries } from './countries';
import { PRICE_LAST } from './figures';
import { medianOf } from './Finding';
import type { Origin } from './findOrigin';
import { entriesOf, fold, lettersOf } from './fold';
import { joinNameParts, type NamePart } from './joinNameParts';
import type { Language, Meaning } from './languages';
import { greetingPattern, type Name, nameIn } from './nameIn';
import { meanOf, type Row } from './Row';
import type { Vocabulary } from './Vocabulary';

export interface PlacedName extends Name {
  /** The rows that it stands on. */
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
const POSTCODE =
  /^([a-z]{1,2}-)?(\d{3} ?\d{1,2}|\d\d-\d{3})\b|[,. ][a-z]{2}[,. ]{0,2}\d{5}\b|\b[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}$|, ?[a-z]{2}( \d+)?$|\d, ?\d{4,5} [a-z]/;
/** Also a waiter's number and name, or a count and an item. */
const HOUSE_NUMBER_FIRST = /^\d{1,5}(-\d+)?,? [a-z]/;
const PHONE = /^\W*(tel|ph|tlf|puh)?[a-z]{0,4}\W*\(?\+?\d{2,4}\)?[ -]\d{3}[ -]\d{3,4}$/;

export const isAddress = (row: Row, languages: readonly Language[]) =>
  [POSTCODE, PHONE, ...languages.map(({ street }) => street)].some((pattern) => pattern?.test(row.folded));

/** Whether this is a title or a label, rather than a name. */
function isLabel(text: string, vocabulary: Vocabulary, isAloneAtTop: boolean): boolean {
  const { meanings, knownLetters, unknownLetters } = vocabulary(fold(text));
  // Swedish and Finnish put a colon before some endings.
  if (/:(?![sn]\b)/i.test(text)) return true;
  if (meanings.includes('trade') || meanings.every((meaning) => NAME_WORDS.includes(meaning))) return false;
  if (meanings.includes('heading')) return knownLetters >= 0.6 * unknownLetters;
  // Shops are called Netto and Total too.
  return !isAloneAtTop && unknownLetters <= 3;
}

/** A company's town or number often follows its form: `Linden GmbH, Hamburg`. */
function withoutSeat(name: string, companyForm: RegExp): string {
  const form = companyForm.exec(fold(name));
  if (!form?.index) return name;
  const end = form.index + form[0].length;
  return (name.slice(0, end) + name.slice(end).replace(/[,(/].*/, '')).trim();
}

/** The names in the receipt's head, and those that a company form, a greeting or an address gives away. */
export function namesOn(
  rows: readonly Row[],
  vocabulary: Vocabulary,
  { country, currency, languages }: Origin,
): PlacedName[] {
  const companyForm = companyFormPattern(country ? [country] : countries);
  const greeting = greetingPattern(languages);
  const notNames = [...entriesOf(country?.places), currency.value].map(lettersOf);
  // Only at the very top is a leading number part of a name.
  const says = (row: Row, meaning: Meaning) =>
    !(row === rows[0] ? /\D\d/ : /\d/).test(row.text) && vocabulary(row.folded).meanings.includes(meaning);

  const isNumbered = (row: Row) =>
    (POSTCODE.test(row.folded) || (row !== rows[0] && HOUSE_NUMBER_FIRST.test(row.folded))) &&
    !says(row, 'trade');
  // A business can be named after its street: `Mill Lane Bakery`.
  const isPlace = (row: Row) => isNumbered(row) || (isAddress(row, languages) && !says(row, 'trade'));
  const address = rows.findIndex(
    (row) => /[a-z)-]/.test(row.folded) && !FIGURE.test(row.text) && isPlace(row),
  );
  // Under the receipt's title stands the customer's name, if any.
  const body = rows.findIndex(
    (row, index) => PRICE_LAST.test(row.text) || (address >= 0 && index > address && says(row, 'heading')),
  );
  const headEnd = body > 0 ? Math.min(body, HEAD_ROWS) : HEAD_ROWS;

  const parts = rows.flatMap((row, index): NamePart[] => {
    const isCompany = companyForm.test(row.folded);
    const standsOut = isCompany || index === address - 1 || greeting.test(row.folded);
    if (index >= headEnd && (!standsOut || FIGURE.test(row.text))) return [];
    if (isNumbered(row) && !isCompany) return [];
    const name = nameIn(row, languages, { cutStreet: !says(row, 'trade') });
    if (!name || FIGURE.test(name.text) || notNames.includes(lettersOf(name.text))) return [];
    const isName = isCompany || !isLabel(name.text, vocabulary, index === 0 && !/\d/.test(row.text));
    return isName ? [{ ...name, row, index }] : [];
  });

  const usualHeight = medianOf(rows.map(({ height }) => height));
  return joinNameParts(parts, vocabulary, companyForm, usualHeight).map((group) => {
    const [{ index, isGreeted }] = group;
    const text = group.map((part) => part.text).join(' ');
    return {
      text: withoutSeat(text, companyForm),
      confidence: meanOf(group.map(({ confidence }) => confidence)),
      height: Math.max(...group.map(({ height }) => height)),
      isGreeted,
      rows: group.map(({ row }) => row),
      isCompany: companyForm.test(fold(text)),
      isInHead: index < headEnd,
      rowsToAddress: address < 0 ? null : address - (index + group.length - 1),
    };
  });
}
