import { plainWord } from '../input';
import type { ReceiptFields } from './Receipt';

export type Purchase = Pick<ReceiptFields, 'merchant' | 'date' | 'total'>;

const lettersOf = (name: string | null) => plainWord((name ?? '').normalize('NFKD'));

/** What two records of one purchase share exactly, to look them up by. */
export const purchaseKey = ({ date, total }: Purchase) =>
  date && total ? `${date} ${total.minor} ${total.currency}` : null;

/** Same date and total, and a merchant that could be the same: `ICA` is, beside `Ica Nära Solna`. */
export function isSamePurchase(a: Purchase, b: Purchase): boolean {
  const key = purchaseKey(a);
  if (key === null || key !== purchaseKey(b)) return false;
  const [one, other] = [lettersOf(a.merchant), lettersOf(b.merchant)];
  return one.includes(other) || other.includes(one);
}
