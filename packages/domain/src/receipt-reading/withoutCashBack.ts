import { isPriced, isTotal, type Priced, sizesOf } from './totalChecks';

/** Tills also call it change on a card, and a card slip may only call it cash: `Sale 20, Cash 10, Total 30`. */
function isCashBack({ role, amount: { size } }: Priced, index: number, entries: readonly Priced[]): boolean {
  const [above, below] = [entries[index - 1], entries[index + 1]];
  if (role === 'change') {
    return above?.role === 'card' && sizesOf(entries, 'due', 'total').includes(above.amount.size - size);
  }
  if (role === 'cash') {
    return (
      above?.role === 'amount' && below?.role === 'total' && above.amount.size + size === below.amount.size
    );
  }
  return role === 'withdrawal';
}

/** Cash taken out with a card purchase is no expense, so it comes off every sum that includes it. */
export function withoutCashBack(entries: readonly Priced[]): readonly Priced[] {
  const priced = entries.filter(isPriced);
  const cash = Math.max(0, ...priced.filter(isCashBack).map(({ amount }) => amount.size));
  const sums = sizesOf(priced, 'due', 'total', 'subtotal', 'amount', 'card');
  const charged = Math.max(...sums);
  const isAmongItems = priced
    .slice(0, Math.max(0, priced.findIndex(isTotal)))
    .some(({ role, amount }) => role === 'withdrawal' && !amount.negative);
  if (cash === 0 || charged <= cash || !(isAmongItems || sums.includes(charged - cash))) return entries;
  return entries
    .filter(({ role, amount }) => amount.size !== cash || !['cash', 'change', 'withdrawal'].includes(role))
    .map((entry) =>
      entry.amount.size === charged ? { ...entry, amount: { ...entry.amount, size: charged - cash } } : entry,
    );
}
