import { type Amount, amountsIn, type AmountStyle, percentagesIn } from './figures';
import type { Meaning } from './languages';
import { partOf, type Row } from './Row';
import type { Vocabulary, Wording } from './Vocabulary';

/** What the amount on a row is. A row without a known label is an item. */
export type Role =
  | Extract<Meaning, 'due' | 'total' | 'subtotal' | 'net' | 'vat' | 'rounding' | 'tip' | 'fee' | 'discount'>
  | Extract<Meaning, 'cash' | 'card' | 'amount' | 'change' | 'withdrawal' | 'otherFigure'>
  | 'item';

/** A row as part of the receipt's arithmetic. */
export interface Entry {
  role: Role;
  wording: Wording;
  amounts: Amount[];
  /** The rightmost amount, which is the one that the label speaks of. */
  amount: Amount | null;
  percentages: number[];
}

const LARGEST_ROUNDING = 99;
const COUNT_FIRST = /^\d\d? ?x?\s[a-z]/;

/** Of several meanings on one row the first here counts, so that a `Total discount` is a discount. */
const PRECEDENCE = [
  'withdrawal',
  'change',
  'due',
  'otherFigure',
  'subtotal',
  'rounding',
  'discount',
  'tip',
  'fee',
  'net',
  'card',
  'cash',
  'total',
  'amount',
] as const;

/** `Total VAT`, `Total incl. VAT`, `Total excl. VAT` and `Total includes VAT` are four different things. */
function roleBesideVat(meanings: readonly Meaning[]): Role {
  const before = meanings.slice(0, meanings.indexOf('vat'));
  if (meanings.includes('excluding')) return 'net';
  if (meanings.includes('ofWhich')) return 'vat';
  const named = PRECEDENCE.find((role) => before.includes(role));
  if (named && meanings.includes('including')) {
    return ['amount', 'cash', 'net'].includes(named) ? 'total' : named;
  }
  if (named === 'due') return named;
  return meanings.includes('net') ? 'net' : 'vat';
}

function roleOf(
  { meanings, knownLetters, unknownLetters }: Wording,
  { hasRate, hasCount }: Record<'hasRate' | 'hasCount', boolean>,
): Role {
  if (hasRate && meanings.length > 0 && meanings.every((meaning) => meaning === 'vat')) return 'vat';
  const isTotal = meanings.includes('total') || meanings.includes('due');
  if (hasCount && !isTotal && unknownLetters > knownLetters) return 'item';
  if (unknownLetters > (isTotal || meanings.includes('vat') ? 3 : 1) * knownLetters + 2) return 'item';
  if (meanings.includes('vat')) return roleBesideVat(meanings);
  // What follows `incl.` is not what the row is: `Total incl. tip`.
  const including = meanings.indexOf('including');
  const head = isTotal && including > 0 ? meanings.slice(0, including) : meanings;
  if (isTotal && meanings.includes('excluding')) return 'subtotal';
  return PRECEDENCE.find((role) => head.includes(role)) ?? 'item';
}

function entryOf(row: Row, vocabulary: Vocabulary, style: AmountStyle): Entry {
  const wording = vocabulary(
    row.folded.replace(/[a-z]+/g, (word) => (style.signs.includes(word) ? '' : word)),
  );
  const figures = amountsIn(row, style);
  const amounts = figures.filter(({ bare }) => !bare);
  const endsInFigure = /\d\W*$/.test(row.text);
  const amount = amounts.at(-1) ?? (endsInFigure ? figures.at(-1) : null) ?? null;
  const percentages = percentagesIn(row);
  const role = roleOf(wording, { hasRate: percentages.length > 0, hasCount: COUNT_FIRST.test(row.folded) });
  const isRoundedTotal =
    role === 'rounding' && !style.whole && amount && !amount.bare && amount.size > LARGEST_ROUNDING;
  return {
    role: isRoundedTotal ? 'amount' : role,
    wording,
    amounts,
    amount,
    percentages,
  };
}

/** A row can hold two labels with a figure each: `Cash 50,00  Change 4,10`. */
function entriesOfRow(row: Row, vocabulary: Vocabulary, style: AmountStyle): Entry[] {
  for (const { index } of row.folded.matchAll(/(?<=\d\s)(?=[a-z]{3})/g)) {
    const halves = [partOf(row, 0, index), partOf(row, index)].map((half) =>
      entryOf(half, vocabulary, style),
    );
    const suggestsTip = halves.some(({ role, percentages }) => role === 'tip' && percentages.length > 0);
    if (!suggestsTip && halves.every(({ role, amount }) => role !== 'item' && amount)) return halves;
  }
  return [entryOf(row, vocabulary, style)];
}

const isLoneLabel = (entry: Entry) =>
  entry.role !== 'item' && !entry.amount && entry.wording.meanings.length <= 3;

const isLoneAmount = ({ amounts, wording }: Entry) =>
  amounts.length === 1 && wording.knownLetters + wording.unknownLetters <= 2;

/** An amount that stands alone under a label takes that label. */
export function entriesIn(rows: readonly Row[], vocabulary: Vocabulary, style: AmountStyle): Entry[] {
  return rows
    .flatMap((row) => entriesOfRow(row, vocabulary, style))
    .map((entry, index, entries) => {
      const above = entries[index - 1];
      return above && isLoneLabel(above) && isLoneAmount(entry)
        ? { ...entry, role: above.role, wording: above.wording, percentages: above.percentages }
        : entry;
    });
}
