import type { Entry, Role } from './Entry';
import type { Amount } from './figures';
import { sumOf } from './Finding';
import { sumOnce, type VatLine } from './findVatLines';

export type Priced = Entry & { amount: Amount };

/** One total turning into the next: by VAT, a fee, a discount, a tip or rounding. */
export interface Step {
  from: number;
  to: number;
}

const SUMS: Role[] = ['due', 'total', 'subtotal', 'net', 'amount'];
const PAYMENTS: Role[] = ['cash', 'card'];
/** The ways in which each kind of row can change the sum above it. Any may also be there for information. */
const SIGNS: Partial<Record<Role, number[]>> = {
  vat: [1],
  fee: [1],
  tip: [1],
  discount: [-1],
  rounding: [1, -1],
};
const LONGEST_STEP = 7;

export const isPriced = (entry: Entry): entry is Priced => entry.amount?.bare === false;

export const isTotal = ({ role }: Entry) => role === 'due' || role === 'total';

export const sizesOf = (entries: readonly Priced[], ...roles: Role[]) =>
  entries.filter(({ role }) => roles.includes(role)).map(({ amount }) => amount.size);

const signed = ({ size, negative }: Amount) => (negative ? -size : size);

/** What was handed over, less the change; or what several payments come to. */
export function paidAmounts(entries: readonly Priced[]): number[] {
  const inParts = [...new Set(sizesOf(entries, ...PAYMENTS))];
  if (inParts.length > 1 && sizesOf(entries, 'due', 'total').includes(sumOf(inParts)))
    return [sumOf(inParts)];
  return entries.flatMap(({ role, amount }, index) => {
    if (role !== 'change') return [];
    const payments = sizesOf(entries.slice(Math.max(0, index - 4), index), ...PAYMENTS);
    return [...payments, sumOnce(payments)].map((paid) => paid - amount.size).filter((size) => size > 0);
  });
}

/** Net and VAT together, from the VAT table and from labelled rows. */
export function grossAmounts(entries: readonly Priced[], table: readonly VatLine[]): number[] {
  const vat = sumOnce(sizesOf(entries, 'vat'));
  const nets = sizesOf(entries, 'net');
  const labelled = vat > 0 && nets.length > 0 ? [...nets, sumOnce(nets)].map((net) => net + vat) : [];
  return [sumOnce(table.map(({ gross }) => gross)), ...labelled].filter((size) => size > 0);
}

/** The sums of the last items before the first total: where the list begins is not known. */
export function itemSums(entries: readonly Priced[]): number[] {
  const list = entries.slice(entries.findIndex(({ role }) => role === 'item'));
  const end = list.findIndex(({ role }) => SUMS.includes(role) || PAYMENTS.includes(role));
  const items = list
    .slice(0, Math.max(0, end))
    .filter(({ role }) => role !== 'otherFigure' && role !== 'vat');
  let sum = 0;
  return items
    .reverse()
    .map(({ role, amount }) => (sum += role === 'discount' ? -amount.size : signed(amount)))
    .slice(items.length > 1 ? 1 : 0);
}

/** Finds each sum that follows from an earlier one by the rows between them. */
function stepsByAdjustment(entries: readonly Priced[]): Step[] {
  return entries.flatMap(({ role, amount: { size: from } }, index) => {
    if (!SUMS.includes(role) && role !== 'card') return [];
    const steps: Step[] = [];
    let reachable = [from];
    for (const { role, amount, percentages } of entries.slice(index + 1, index + 1 + LONGEST_STEP)) {
      const signs = SIGNS[role];
      if (signs) {
        const isSuggestion = role === 'tip' && percentages.length > 0 && sizesOf(entries, 'tip').length > 1;
        if (!isSuggestion)
          reachable = reachable.flatMap((sum) => [sum, ...signs.map((sign) => sum + sign * amount.size)]);
      } else if (!['net', 'change', 'otherFigure'].includes(role)) {
        if (amount.size !== from && reachable.includes(amount.size)) steps.push({ from, to: amount.size });
      }
    }
    return steps;
  });
}

/** Rows that make up the difference between two totals are charges or discounts, whatever they are called. */
function stepsByUnknownRows(entries: readonly Priced[]): Step[] {
  return entries.flatMap(({ role, amount: { size: from } }, index) => {
    if (!['due', 'total', 'subtotal'].includes(role)) return [];
    const below = entries.slice(index + 1, index + 1 + LONGEST_STEP);
    const end = below.findIndex((entry) => SUMS.includes(entry.role) || PAYMENTS.includes(entry.role));
    const [to] = sizesOf(below.slice(end, end + 1), 'due', 'total');
    const difference = sumOf(below.slice(0, end).map(({ amount }) => signed(amount)));
    return from > 0 && difference !== 0 && to === from + difference ? [{ from, to }] : [];
  });
}

/** Finds each total that is made of two or three earlier ones, such as food and drink, or one for each VAT rate. */
function stepsFromParts(entries: readonly Priced[]): Step[] {
  const sums = entries.filter(({ role }) => ['due', 'total', 'subtotal'].includes(role));
  return sums.flatMap(({ amount: { size: to } }, index) => {
    const parts = [...new Set(sums.slice(0, index).map(({ amount }) => signed(amount)))].slice(-LONGEST_STEP);
    return parts
      .flatMap((a, first) =>
        parts
          .slice(first + 1)
          .flatMap((b, second, rest) => [[a, b], ...rest.slice(second + 1).map((c) => [a, b, c])]),
      )
      .filter((group) => sumOf(group) === to && !group.includes(to))
      .flatMap((group) => group.map((part) => ({ from: Math.abs(part), to })));
  });
}

/** A sum that becomes another by adding the VAT or the tip is the earlier one, wherever the rows stand. */
function stepsInAnyOrder(entries: readonly Priced[]): Step[] {
  const additions = [sizesOf(entries, 'vat'), sizesOf(entries, 'tip')]
    .map(sumOnce)
    .filter((size) => size > 0);
  const larger = sizesOf(entries, 'due', 'total', 'card');
  return sizesOf(entries, ...SUMS)
    .flatMap((from) => additions.map((addition) => ({ from, to: from + addition })))
    .filter(({ to }) => larger.includes(to));
}

/** Some tills print no total after the rounding, so that it shows only in the change. */
function roundedPayments(entries: readonly Priced[]): Step[] {
  const roundings = sizesOf(entries, 'rounding').filter((size) => size > 0);
  return sizesOf(entries, ...SUMS).flatMap((from) =>
    paidAmounts(entries)
      .filter((to) => roundings.includes(Math.abs(to - from)))
      .map((to) => ({ from, to })),
  );
}

/** A total that is an earlier one to the nearest five cents, whether or not the rounding could be read. */
function roundedTotals(entries: readonly Priced[]): Step[] {
  const sums = sizesOf(entries, 'due', 'total', 'subtotal');
  return sums
    .map((from) => ({ from, to: 5 * Math.round(from / 5) }))
    .filter(({ from, to }, index) => from !== to && sums[index + 1] === to);
}

export const stepsBetweenSums = (entries: readonly Priced[]) =>
  [
    stepsByAdjustment,
    stepsByUnknownRows,
    stepsFromParts,
    stepsInAnyOrder,
    roundedPayments,
    roundedTotals,
  ].flatMap((find) => find(entries));
