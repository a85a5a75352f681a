import type { Entry, Role } from './Entry';
import type { Amount } from './figures';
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

export const sizesOf = (entries: readonly Priced[], ...roles: Role[]) =>
  entries.filter(({ role }) => roles.includes(role)).map(({ amount }) => amount.size);

/** What was handed over, less the change. */
export function paidAmounts(entries: readonly Priced[]): number[] {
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
  const end = entries.findIndex(({ role }, index) => index > 0 && [...SUMS, ...PAYMENTS].includes(role));
  const items = entries
    .slice(0, Math.max(0, end))
    .filter(({ role }) => role !== 'otherFigure' && role !== 'vat');
  let sum = 0;
  return items
    .reverse()
    .map(({ role, amount }) => (sum += amount.negative || role === 'discount' ? -amount.size : amount.size))
    .slice(items.length > 1 ? 1 : 0);
}

/** Finds each sum that follows from an earlier one by the rows between them. */
export function stepsBetweenSums(entries: readonly Priced[]): Step[] {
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

/** Some tills print no total after the rounding, so that it shows only in the change. */
export function roundedPayments(entries: readonly Priced[]): Step[] {
  const roundings = sizesOf(entries, 'rounding').filter((size) => size > 0);
  return sizesOf(entries, ...SUMS).flatMap((from) =>
    paidAmounts(entries)
      .filter((to) => roundings.includes(Math.abs(to - from)))
      .map((to) => ({ from, to })),
  );
}
