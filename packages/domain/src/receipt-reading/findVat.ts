import type { Entry, Role } from './Entry';
import { bestFirst, type Finding } from './Finding';
import { isVatOf, sumOnce, type VatLine } from './findVatLines';

/** The share of a price that the highest rate anywhere, 27%, makes up. */
const LARGEST_SHARE = 0.215;

/** Each VAT amount tells from its rate what was sold, to within some ten minor units. */
function ratesAddUpTo(entries: readonly Entry[], total: number): boolean {
  const sales = entries.flatMap(({ role, amount, percentages: [rate] }) =>
    role === 'vat' && amount && rate ? [(amount.size * (100 + rate)) / rate] : [],
  );
  return Math.abs(sumOnce(sales) - total) <= 12 * sales.length;
}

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
  const sizesOf = (...roles: Role[]) =>
    outsideTable.flatMap(({ role, amount }) =>
      roles.includes(role) && amount && !amount.bare ? [amount.size] : [],
    );
  const isPossible = (vat: number) => totals.length === 0 || vat <= LARGEST_SHARE * Math.max(...totals) + 1;
  const isTotal = (gross: number) => totals.some((total) => Math.abs(total - gross) <= 2);

  const labelled = sizesOf('vat').filter(isPossible);
  const nets = [...sizesOf('net', 'subtotal'), sumOnce(sizesOf('net'))];
  const rates = [
    ...usualRates,
    ...entries.flatMap(({ role, percentages }) => (role === 'vat' ? percentages : [])),
  ];
  const fitsRate = (vat: number) =>
    totals.some((total) => rates.some((rate) => isVatOf(vat, total - vat, rate)));
  const checked = (vat: number, score: number, addsUp = false) => {
    const sure = addsUp || nets.some((net) => isTotal(net + vat)) || fitsRate(vat);
    return { value: vat, sure, score: score + (sure ? 10 : 0) };
  };

  const tableVat = sumOnce(table.map(({ vat }) => vat));
  const tableAddsUp = isTotal(sumOnce(table.map(({ gross }) => gross))) || labelled.includes(tableVat);
  const [best] = bestFirst(
    [
      ...(table.length > 0 ? [checked(tableVat, 4, tableAddsUp)] : []),
      ...(labelled.length > 0
        ? [
            checked(
              sumOnce(labelled),
              3,
              totals.some((total) => ratesAddUpTo(outsideTable, total)),
            ),
          ]
        : []),
      ...labelled.map((vat) => checked(vat, 2)),
      ...table.map(({ vat, gross }) => checked(vat, 1, isTotal(gross))),
      ...totals
        .flatMap((total) => sizesOf('net').map((net) => total - net))
        .filter(fitsRate)
        .map((vat) => checked(vat, 0)),
    ].filter(({ value }) => isPossible(value)),
  );
  return best ? { value: best.value, sure: best.sure } : null;
}
