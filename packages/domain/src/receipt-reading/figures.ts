import { fold } from './fold';
import { confidenceOf, type Row } from './Row';

export interface Amount {
  /** In minor units, without its sign. */
  size: number;
  negative: boolean;
  confidence: number;
  /** `2 180,00` may be a count of 2 before 180,00. This is that last part, or else the size again. */
  lastGroup: number;
  /** A number without decimals or a sign of money, which may be a count or have lost its decimal mark. */
  bare: boolean;
}

export interface AmountStyle {
  decimals: number;
  /** Prices are usually printed without decimals. */
  whole: boolean;
  /** The currency's code and signs, folded. */
  signs: readonly string[];
}

const DIGIT_LOOKALIKES: Record<string, string> = {
  o: '0',
  c: '0',
  d: '0',
  u: '0',
  i: '1',
  l: '1',
  s: '5',
  b: '8',
};

const DATES_AND_TIMES = /\d{0,4}([./-])\d{1,2}\1\d{2,4}|\d{1,2}:\d\d(:\d\d)?/g;
const PERCENTAGE = /(\d{1,2}(?:[.,]\d{1,3})?) ?%/g;
/** As in `-180,00` and `-kr 180,00`, but not the end of a dashed line. */
const MINUS_BEFORE = /(?<!-)-$|(?<![a-z-])-([a-z]{2,3} ?|[$£€])$/;
const MINUS_AFTER = /^-(?![-\d])/;
/** A last column such as `398:00`, which cannot be a time. */
const COLON_FOR_COMMA = /(?<=\t(\d{3,5}|[3-9]\d|2[5-9])):(?=\d\d$)/;
/** `8€40`, whose sign is often read as a letter. */
const EURO_FOR_COMMA = /(?<=\s\d{1,4})[€e](?=\d\d$)/;
export const PRICE_LAST = /\t\D{0,3}\d+[.,]\d\d\D{0,4}$/;
/** Brackets straight after an amount hold a remark on it: `15.75 (14.10 EUR)`. */
const ASIDE = /(?<=\d[.,]\d\d )\([^%()]*\)$/;
const UNIT = /^ ?(kg|ml|cl|ltr|litre|liter|km|kwh|uhr|am|pm)\b/;

/** Accountants put a column's negative amounts in brackets. */
const isBracketed = (before: string, after: string) => /\t\(\$?$/.test(before) && after.startsWith(')');

/** Groups of thousands have one separator throughout. Where prices have three decimals, it is never the stop. */
const wholePart = (decimals: number) =>
  String.raw`[1-9]\d{0,2}(?:(?<separator>[ ,'${decimals === 3 ? '' : '.'}])\d{3})(?:\k<separator>\d{3})?|\d{1,9}|(?<=[\t$-]|[a-z] )(?=[.,]\d\d)`;

/** Puts digits in place of the letters that they were mistaken for, where only a digit can stand. */
export const withDigitsRepaired = (folded: string) =>
  folded.replace(
    /(?<=[\do][.,]\d)[ocdu](?![a-z])|(?<=\d[.,])[oilsb](?=[\do](?![a-z]))|(?<=\d[.,]o)o|(?<=\d)[oil](?=[\d.,/-]\d|\d[.,]\d)|(?<![a-z]{3}|\bn)o(?=[.,]\d\d(?!\d))/g,
    (letter) => DIGIT_LOOKALIKES[letter] ?? letter,
  );

export const percentagesIn = (row: Row) =>
  [...row.folded.matchAll(PERCENTAGE)].map(([, rate = '']) => Number(rate.replace(',', '.')));

/** Finds a currency's code or sign just before or after an amount, or in a column heading's brackets. */
export function besideAmount(sign: string): RegExp {
  const mark = fold(sign).replace('$', '\\$');
  const amount = String.raw`(\d+[.,] ?\d{2,3}|\d{3,6})`;
  const before = String.raw`${/^[a-z]/.test(mark) ? '(?<![a-z])' : ''}${mark}[.:$*\t -]{0,4}(\d{1,3}[ '])?${amount}(?![a-z\d])`;
  const after = String.raw`(?<![a-z\d])${amount}[\t ]?${mark}(?![a-z\d])`;
  return new RegExp(String.raw`${before}|${after}|\(${mark}\)`, 'g');
}

/** The amounts of a row, from left to right. */
export function amountsIn(row: Row, { decimals, whole, signs }: AmountStyle): Amount[] {
  const blank = (found: string) => '#'.repeat(found.length);
  const text = withDigitsRepaired(row.folded)
    .replace(COLON_FOR_COMMA, ',')
    .replace(EURO_FOR_COMMA, (mark) => (signs.includes('€') ? ',' : mark))
    .replace(ASIDE, blank)
    .replace(PERCENTAGE, blank)
    .replace(DATES_AND_TIMES, blank);
  const fraction = String.raw` ?[.,] ?(?<fraction>\d{${decimals || 2}})`;
  const pattern = new RegExp(
    String.raw`(?<!\d[.,]?)(?<units>${wholePart(decimals)})(?:${fraction}|(?<dash>[:,.]-))?(?![.,]?\d)`,
    'g',
  );

  return [...text.matchAll(pattern)].flatMap((match) => {
    const { units = '', fraction, dash } = match.groups ?? {};
    const [before, after] = [text.slice(0, match.index), text.slice(match.index + match[0].length)];
    if (UNIT.test(after)) return [];
    const minorOf = (digits: string) =>
      Number('0' + digits.replace(/\D/g, '') + (fraction ?? '').padEnd(decimals, '0').slice(0, decimals));
    const neighbours = [/([a-z]+|[^\s\w])\.?\s*$/.exec(before)?.[1], /^\s*([a-z]+|\S)/.exec(after)?.[1]];
    const isMoney = fraction ?? dash ?? signs.find((sign) => neighbours.includes(sign));
    return {
      size: minorOf(units),
      negative: MINUS_BEFORE.test(before) || MINUS_AFTER.test(after) || isBracketed(before, after),
      confidence: confidenceOf(row, match),
      lastGroup: minorOf(units.split(' ').at(-1) ?? ''),
      bare: !isMoney && !whole,
    };
  });
}
