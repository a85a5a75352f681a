import type { Entry, Role } from './Entry';
import { bestFirst, type Finding, sumOf } from './Finding';
import { isVatOf, type VatLine } from './findVatLines';
import {
  grossAmounts,
  isPriced,
  isTotal,
  itemSums,
  paidAmounts,
  type Priced,
  sizesOf,
  type Step,
  stepsBetweenSums,
} from './totalChecks';
import { withoutCashBack } from './withoutCashBack';

export interface Total extends Finding<number> {
  refund: boolean;
  /** The sums that it grew from. */
  earlierSums: number[];
}

interface Candidate {
  size: number;
  earlierSums: number[];
  score: number;
}

/** How strongly a label says that its amount is what was paid. */
const LABEL_POINTS: Partial<Record<Role, number>> = {
  due: 5,
  total: 4,
  card: 3,
  amount: 2,
  subtotal: 1.5,
  cash: 1.5,
  net: 0.7,
  fee: 0.3,
  item: 0.3,
};
const CHECK_POINTS = { paid: 3.5, gross: 2.5, items: 2, step: 2, vatRate: 1, repeat: 0.7 };
const SURE = { score: 5, lead: 2, confidence: 0.9 };

/** A label counts for less when its amount is hard to read, or stands among unknown words. */
function pointsOf({ role, amount, wording }: Priced): number {
  const clarity = role === 'item' || wording.unknownLetters <= wording.knownLetters + 2 ? 1 : 0.6;
  return (
    (LABEL_POINTS[role] ?? 0) * clarity * Math.min(1, amount.confidence + 0.15) * (amount.bare ? 0.3 : 1)
  );
}

/** Each kind of label counts once in full, and a little when it is repeated. */
function labelScore(witnesses: readonly Priced[]): number {
  const roles = [...new Set(witnesses.map(({ role }) => role))];
  return sumOf(
    roles.map((kind) => {
      const [best = 0, second = 0] = witnesses
        .filter(({ role }) => role === kind)
        .map(pointsOf)
        .sort((a, b) => b - a);
      return best + Math.min(second, CHECK_POINTS.repeat);
    }),
  );
}

function sumsBehind(size: number, steps: readonly Step[]): number[] {
  const found = new Set([size]);
  for (const sum of found) for (const { from, to } of steps) if (to === sum) found.add(from);
  return [...found].slice(1);
}

const isRefundTitle = ({ amount, wording: { meanings, unknownLetters } }: Entry) =>
  !amount && unknownLetters === 0 && meanings.length > 0 && meanings.every((meaning) => meaning === 'refund');

/** As in `Total refund 14.99`. */
const isRefundOf = (size: number, { role, amount, wording }: Priced) =>
  amount.size === size &&
  role !== 'change' &&
  wording.unknownLetters === 0 &&
  wording.meanings.includes('refund');

/** Several things agree on it, or it is clearly printed and nothing else comes close. */
function isBorneOut({ score }: Candidate, rival: number, witnesses: readonly Priced[]): boolean {
  const isClear = ({ amount }: Priced) => !amount.bare && amount.confidence >= SURE.confidence;
  if (witnesses.length === 0 || score - rival < SURE.lead) return false;
  return score >= SURE.score || witnesses.filter(isTotal).some(isClear);
}

/** The receipt calls only other amounts its total, or more was charged than this. */
function isContradicted({ size, earlierSums }: Candidate, entries: readonly Priced[]): boolean {
  const totals = sizesOf(entries, 'total', 'due').filter((total) => total > 0);
  const charged = [...totals.slice(-1), ...sizesOf(entries, 'card')];
  return (
    (totals.length > 0 && !totals.includes(size)) ||
    charged.some((other) => other > size && !earlierSums.includes(other))
  );
}

/** What was paid, in minor units: the amount that the most labels and the most arithmetic agree on. */
export function findTotal(
  entries: readonly Entry[],
  table: readonly VatLine[],
  vatRates: readonly number[],
): Total | null {
  const figures = withoutCashBack(
    entries.filter(
      (entry): entry is Priced => entry.amount !== null && !table.some((line) => line.entry === entry),
    ),
  );
  const priced = figures.filter(isPriced);
  const [paid, gross, items] = [paidAmounts(priced), grossAmounts(priced, table), itemSums(priced)];
  const steps = stepsBetweenSums(priced);
  const vats = sizesOf(priced, 'vat');
  const printed = figures.filter(({ role, amount }) =>
    amount.bare ? ['due', 'total', 'cash'].includes(role) : LABEL_POINTS[role],
  );
  // A bare number also bears out the same digits with a decimal mark.
  const witnessesOf = (size: number) =>
    printed.filter(({ amount }) => amount.size === size || (amount.bare && amount.size === size * 100));

  const ownScore = (size: number) =>
    sumOf([
      labelScore(witnessesOf(size)),
      CHECK_POINTS.paid * Number(paid.includes(size)),
      CHECK_POINTS.gross * Number(gross.includes(size)),
      CHECK_POINTS.items * Number(items.includes(size)),
      CHECK_POINTS.vatRate *
        Number(vats.some((vat) => vatRates.some((rate) => isVatOf(vat, size - vat, rate)))),
    ]);

  // Whatever speaks for a sum speaks for the one that follows from it.
  const inherited = (sums: readonly number[], score: (sum: number) => number) =>
    Math.max(0, ...sums.map((sum) => score(sum) + CHECK_POINTS.step));
  const sumScore = (size: number) => ownScore(size) + inherited(sumsBehind(size, steps), ownScore);
  // A tip or rounding comes last, so what was paid with it also takes over what the bill had inherited.
  const lastAdjustments = sizesOf(priced, 'tip', 'rounding');
  const scoreOf = (size: number) => {
    const bills = sumsBehind(size, steps).filter((sum) => lastAdjustments.includes(Math.abs(size - sum)));
    return Math.max(sumScore(size), ownScore(size) + inherited(bills, sumScore));
  };

  const sizes = new Set([...printed.map(({ amount }) => amount.size), ...paid, ...gross]);
  const [best, ...others] = bestFirst(
    [...sizes]
      .filter((size) => size > 0)
      .sort((a, b) => b - a)
      .map((size) => ({ size, earlierSums: sumsBehind(size, steps), score: scoreOf(size) })),
  );
  if (!best) return null;

  const witnesses = witnessesOf(best.size);
  const rival = others.find(({ size }) => !best.earlierSums.includes(size))?.score ?? 0;
  const hasMinus =
    witnesses.some(isTotal) && witnesses.filter(isTotal).every(({ amount }) => amount.negative);
  const isDueIllegible = entries.some(({ role }) => role === 'due') && sizesOf(priced, 'due').length === 0;
  const isInDoubt = isContradicted(best, priced) || (isDueIllegible && !paid.includes(best.size));
  const isCalledRefund = entries.some(isRefundTitle) || priced.some((entry) => isRefundOf(best.size, entry));
  return {
    value: best.size,
    sure: isBorneOut(best, rival, witnesses) && !isInDoubt && hasMinus === isCalledRefund,
    refund: hasMinus || isCalledRefund,
    earlierSums: best.earlierSums,
  };
}
