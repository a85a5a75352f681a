import { getReceipt } from '@hourwell/api/receipts';
import { useRead } from '../../data/useRead';
import { useOutboxItems } from '../../outbox/useOutboxItems';
import { receiptOutbox } from './receiptOutbox';
import { useReading } from './useReading';

/** Follows a receipt from the outbox, through its upload, to the end of its reading. */
export function useReceipt(id: string | null) {
  const unsent = useOutboxItems(receiptOutbox).find((item) => item.id === id) ?? null;
  const stored = useRead(getReceipt, { id: id ?? '' }, { enabled: id !== null && !unsent });
  const { receipt = null, error } = useReading(stored.data);
  return { unsent, receipt, error: receipt ? error : stored.error };
}

export type ReceiptState = ReturnType<typeof useReceipt>;
