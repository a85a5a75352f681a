import type { ReceiptDuplicate } from '@hourwell/domain/receipts';
import type { StoredReceipt } from './receiptRepository';

/** What a receipt with this image says about the one that it repeats. */
export const warningOf = (original: StoredReceipt, imageHash: string): ReceiptDuplicate => ({
  reason: original.imageHash === imageHash ? 'same-image' : 'same-purchase',
  receiptId: original.id,
  takenAt: original.takenAt,
});
