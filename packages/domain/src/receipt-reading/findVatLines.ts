import type { Entry } from './Entry';
import { sumOf } from './Finding';

/** One rate's row in the VAT table, in minor units. */
export interface VatLine {
  entry: Entry;
  vat: number;
  gross: number;
}

/** How many rows under a heading that names VAT can belong to its table. */
const TABLE_ROWS = 5;

/** Tills round the VAT of each item, so it can be off by a little more than rounding once would give. */
export const isVatOf = (vat: number, net: number, rate: number) =>
  rate > 0 && vat > 0 && Math.abs(vat - (net * rate) / 100) <= Math.min(5, 1.5 + vat / 200);

/** Tables order their columns in every way, so the columns are told apart by arithmetic. */
function columnsOf(entry: Entry, usualRates: readonly number[], inTable: boolean) {
  const sizes = [...new Set(entry.amounts.flatMap(({ size, lastGroup }) => [size, lastGroup]))];
  const rates = [...entry.percentages, ...usualRates];
  const fits = ({ vat, gross }: Omit<VatLine, 'entry'>) =>
    rates.some((rate) => isVatOf(vat, gross - vat, rate));
  const pairsOf = (figures: number[]) =>
    figures.flatMap((small) =>
      figures.filter((large) => small > 0 && large > small).map((large) => ({ small, large })),
    );

  const whole = pairsOf(sizes)
    .map(({ small, large }) => ({ vat: small, gross: small + large }))
    .filter(({ vat, gross }) => sizes.includes(gross) && vat < 0.22 * gross);
  if (!inTable) return entry.percentages.length > 0 ? whole.find(fits) : undefined;

  // A rate printed as `25,00` is no amount.
  const figures = sizes.filter((size, index) => index > 0 || sizes.length < 3 || !rates.includes(size / 100));
  const partial = pairsOf(figures).flatMap(({ small, large }) => [
    { vat: small, gross: small + large },
    { vat: small, gross: large },
    { vat: large - small, gross: large },
  ]);
  const atPrintedRate = partial.find(({ vat, gross }) =>
    entry.percentages.some((rate) => isVatOf(vat, gross - vat, rate)),
  );
  return whole.find(fits) ?? whole[0] ?? atPrintedRate ?? partial.find(fits) ?? exemptColumns(entry);
}

function exemptColumns({ amounts, percentages }: Entry) {
  const sizes = new Set(amounts.map(({ size }) => size));
  return (percentages.includes(0) || amounts.length === 3) && sizes.has(0) && sizes.size === 2
    ? { vat: 0, gross: Math.max(...sizes) }
    : undefined;
}

export function findVatLines(entries: readonly Entry[], usualRates: readonly number[]): VatLine[] {
  return entries.flatMap((entry, index) => {
    if (entry.amounts.length < 2) return [];
    const inTable = entries
      .slice(Math.max(0, index - TABLE_ROWS), index + 1)
      .some(({ wording }) => wording.meanings.includes('vat') || wording.meanings.includes('net'));
    const columns = columnsOf(entry, usualRates, inTable);
    return columns ? [{ entry, ...columns }] : [];
  });
}

/** Adds figures up once each: without repeats, and without one that is itself the sum of the others. */
export function sumOnce(figures: readonly number[]): number {
  const distinct = [...new Set(figures)];
  const [all, largest] = [sumOf(distinct), Math.max(0, ...distinct)];
  return distinct.length > 2 && Math.abs(all - 2 * largest) <= 1 ? largest : all;
}
