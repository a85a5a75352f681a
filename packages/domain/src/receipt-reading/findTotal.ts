import type { Entry, Role } from './Entry';
import { bestFirst, type Finding, sumOf } from './Finding';
import { isVatOf, type VatLine } from './findVatLines';
import {
  grossAmounts,
  itemSums,
  paidAmounts,
  type Priced,
  sizesOf,
  type Step,
  stepsBetweenSums,
} from './totalChecks';

export interface Total extends Finding<number> {
  refund: boolean;
  /** The sums that it grew from. */
  earlierSums: number[];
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

/** What was paid, in minor units: the amount that the most labels and the most arithmetic agree on. */
export function findTotal(
  entries: readonly Entry[],
  table: readonly VatLine[],
  vatRates: readonly number[],
): Total | null {
  const figures = entries.filter(
    (entry): entry is Priced => entry.amount !== null && !table.some((line) => line.entry === entry),
  );
  const priced = figures.filter(({ amount }) => !amount.bare);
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

  const sizes = new Set([...printed.map(({ amount }) => amount.size), ...paid, ...gross]);
  const [best, ...others] = bestFirst(
    [...sizes]
      .filter((size) => size > 0)
      .sort((a, b) => b - a)
      .map((size) => {
        const earlierSums = sumsBehind(size, steps);
        // Whatever speaks for a sum speaks for the one that follows from it.
        const inherited = Math.max(0, ...earlierSums.map((sum) => ownScore(sum) + CHECK_POINTS.step));
        return { size, earlierSums, score: ownScore(size) + inherited };
      }),
  );
  if (!best) return null;

  const witnesses = witnessesOf(best.size);
  const labelled = witnesses.filter(({ role }) => role === 'due' || role === 'total');
  const rival = others.find(({ size }) => !best.earlierSums.includes(size))?.score ?? 0;
  const lastTotal = sizesOf(priced, 'due').at(-1) ?? sizesOf(priced, 'total').at(-1) ?? 0;
  const isOutbid = [lastTotal, ...sizesOf(priced, 'card')].some(
    (size) => size > best.size && !best.earlierSums.includes(size),
  );
  const isBorneOut =
    best.score >= SURE.score && best.score - rival >= SURE.lead && witnesses.length > 0 && !isOutbid;
  const isUndisputed =
    rival < 2 && labelled.some(({ amount }) => !amount.bare && amount.confidence >= SURE.confidence);

  const hasMinus = labelled.length > 0 && labelled.every(({ amount }) => amount.negative);
  const hasRefundTitle = entries.some(
    ({ wording, amount }) =>
      !amount &&
      wording.unknownLetters === 0 &&
      wording.meanings.length > 0 &&
      wording.meanings.every((meaning) => meaning === 'refund'),
  );
  return {
    value: best.size,
    sure: (isBorneOut || isUndisputed) && hasMinus === hasRefundTitle,
    refund: hasMinus || hasRefundTitle,
    earlierSums: best.earlierSums,
  };
}
