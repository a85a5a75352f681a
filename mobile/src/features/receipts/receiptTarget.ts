import type { Navigation } from '../../navigation/defineScreen';

/** What a receipt is being photographed or chosen for. */
export interface ReceiptTarget {
  /** The claim on which it becomes an expense. */
  claimId?: string;
  /** It goes to the expense form that lies underneath. */
  attach?: boolean;
}

/** `replace` leaves the camera behind; `push` keeps the inbox to come back to. */
export function openExpenseWith(
  navigation: Navigation,
  how: 'push' | 'replace',
  receiptId: string,
  { claimId, attach }: ReceiptTarget,
) {
  if (attach) navigation.popTo('Expense', { attachedReceiptId: receiptId }, { merge: true });
  else navigation[how]('Expense', { claimId, receiptId });
}
