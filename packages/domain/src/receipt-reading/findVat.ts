import type { Entry } from './Entry';
import { bestFirst, type Finding, sumOf } from './Finding';
import { isVatOf, sumOnce, type VatLine } from './findVatLines';
import { isPriced, sizesOf } from './totalChecks';

/** The share of a price that the highest rate anywhere, 27%, makes up. */
const LARGEST_SHARE = 0.215;

const MOST_RATES = 4;

/**
 * Each VAT amount tells from its rate, printed or usual, what was sold, to within some ten minor units.
 * Gives their sum if those sales make up a total.
 */
function sumProvenByRates(
  entries: readonly Entry[],
  totals: readonly number[],
  usualRates: readonly number[],
) {
  const rows = entries.flatMap(({ role, amount, percentages: [rate] }) =>
    role === 'vat' && amount && !amount.bare ? { vat: amount.size, rate } : [],
  );
  const distinct = [...new Map(rows.map((row) => [`${row.vat} ${row.rate}`, row])).values()];
  const parts = distinct.some(({ rate }) => rate) ? distinct.filter(({ rate }) => rate) : distinct;
  if (parts.length === 0 || parts.length > MOST_RATES) return [];
  const sales = parts
    .map(({ vat, rate }) => (rate ? [rate] : usualRates).map((each) => (vat * (100 + each)) / each))
    .reduce((sums, sold) => sums.flatMap((sum) => sold.map((sale) => sum + sale)));
  const addsUp = totals.some((total) => sales.some((sum) => Math.abs(sum - total) <= 12 * parts.length));
  return addsUp ? [sumOf(parts.map(({ vat }) => vat))] : [];
}

/**
 * The amount that leads from the subtotal to the total. Curled paper can part it from its label, and
 * where there is no VAT it goes by the name of a state or a town.
 */
function addedTaxes(entries: readonly Entry[], totals: readonly number[], usualRates: readonly number[]) {
  const priced = entries.filter(isPriced);
  const hasLoneLabel = entries.some(
    ({ role, amounts, wording }) => role === 'vat' && amounts.length === 0 && wording.unknownLetters === 0,
  );
  const subtotals = sumOnce(sizesOf(priced, 'subtotal'));
  return priced
    .filter(({ role, amount: { size } }, index) => {
      const [above, below = 0] = [priced[index - 1]?.amount.size, priced[index + 1]?.amount.size];
      if (size === 0 || !totals.includes(below)) return false;
      if (hasLoneLabel && ['item', 'subtotal'].includes(role) && above === below - size) return true;
      return usualRates.length === 0 && role === 'item' && subtotals === below - size;
    })
    .map(({ amount }) => amount.size);
}

/** A row of the table is negative where more was returned than bought at its rate. */
const columnSum = (table: readonly VatLine[], column: 'vat' | 'gross') =>
  Math.abs(sumOf(table.map((line) => (line.entry.amount?.negative ? -line[column] : line[column]))));

/**
 * The VAT over all rates, in minor units. `totals` are what was paid and what that grew from, since
 * a tip and cash rounding carry no VAT.
 */
export function findVat(
  entries: readonly Entry[],
  table: readonly VatLine[],
  totals: readonly number[],
  usualRates: readonly number[],
): Finding<number> | null {
  const outsideTable = entries.filter((entry) => !table.some((line) => line.entry === entry));
  const priced = outsideTable.filter(isPriced);
  const isPossible = (vat: number) => totals.length === 0 || vat <= LARGEST_SHARE * Math.max(...totals) + 1;
  const isTotal = (gross: number) => totals.some((total) => Math.abs(total - gross) <= 2);

  const labelled = sizesOf(priced, 'vat').filter(isPossible);
  const nets = [...sizesOf(priced, 'net', 'subtotal'), sumOnce(sizesOf(priced, 'net'))];
  const rates = [
    ...usualRates,
    ...entries.flatMap(({ role, percentages }) => (role === 'vat' ? percentages : [])),
  ];
  const fitsRate = (vat: number) =>
    totals.some((total) => rates.some((rate) => isVatOf(vat, total - vat, rate)));
  const checked = (vat: number, score: number, addsUp = false) => {
    const isProven = addsUp || nets.some((net) => isTotal(net + vat));
    const sure = isProven || fitsRate(vat);
    return { value: vat, sure, score: score + 10 * Number(sure) + Number(isProven) };
  };

  const rowsAddUp = isTotal(columnSum(table, 'gross'));
  const tableVat = rowsAddUp ? columnSum(table, 'vat') : sumOnce(table.map(({ vat }) => vat));
  const tableAddsUp =
    rowsAddUp || isTotal(sumOnce(table.map(({ gross }) => gross))) || labelled.includes(tableVat);
  const [best] = bestFirst(
    [
      ...(table.length > 0 ? [checked(tableVat, tableAddsUp ? 4 : 2.5, tableAddsUp)] : []),
      // Equal amounts are one tax printed twice, unless it takes both to reach the total.
      ...(labelled.length > 0 ? [checked(sumOnce(labelled), 3), checked(sumOf(labelled), 2.9)] : []),
      ...sumProvenByRates(outsideTable, totals, usualRates).map((vat) => checked(vat, 3, true)),
      ...labelled.map((vat) => checked(vat, 2)),
      ...table.map(({ vat, gross }) => checked(vat, 1, isTotal(gross))),
      ...totals
        .flatMap((total) => sizesOf(priced, 'net').map((net) => total - net))
        .filter(fitsRate)
        .map((vat) => checked(vat, 0)),
      ...addedTaxes(outsideTable, totals, usualRates).map((value) => ({ value, sure: false, score: 0 })),
    ].filter(({ value }) => isPossible(value)),
  );
  return best ? { value: best.value, sure: best.sure } : null;
}
