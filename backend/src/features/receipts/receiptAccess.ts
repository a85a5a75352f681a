import type { Receipt } from '@hourwell/domain/receipts';
import { commonRefusal } from '@hourwell/domain/refusal';
import type { CallContext } from '../../server';
import { findReceipt, type StoredReceipt } from './receiptRepository';

export async function ownReceipt({ db, caller }: CallContext, id: string) {
  const receipt = await findReceipt(db, id);
  if (receipt?.userId !== caller.id) throw commonRefusal('not-found');
  return receipt;
}

/** The part of a receipt that leaves the server. */
export function shownReceipt(stored: StoredReceipt): Receipt {
  const { userId, imageHash, purchaseKey, readingTries, ...receipt } = stored;
  return receipt;
}

export const imagePathOf = ({ userId, id }: Pick<StoredReceipt, 'userId' | 'id'>) =>
  `receipts/${userId}/${id}.jpg`;
