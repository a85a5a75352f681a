import { readReceipt } from '@hourwell/api/receipts';
import type { Receipt } from '@hourwell/domain/receipts';
import { Refusal } from '@hourwell/domain/refusal';
import { useRead } from '../../data/useRead';

const ASK_AGAIN_MS = 2500;
const AFTER_REFUSAL_MS = 60_000;

export const isPending = (receipt: Receipt | undefined) => receipt?.ocrStatus === 'pending';

/** Has a pending receipt read, and asks again until the reading has ended. */
export function useReading(receipt: Receipt | undefined) {
  const { data, error } = useRead(
    readReceipt,
    { id: receipt?.id ?? '' },
    {
      enabled: isPending(receipt),
      offline: false,
      changedByWrites: false,
      refetchInterval: ({ state }) => {
        if (state.data && !isPending(state.data)) return false;
        return state.error instanceof Refusal ? AFTER_REFUSAL_MS : ASK_AGAIN_MS;
      },
    },
  );
  return isPending(receipt) ? { receipt: data ?? receipt, error } : { receipt, error: null };
}
