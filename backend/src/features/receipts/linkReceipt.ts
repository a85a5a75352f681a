import { receiptRefusal } from '@hourwell/domain/receipts';
import type { CallContext, Transaction } from '../../server';
import { ownReceipt } from './receiptAccess';
import { putReceipt } from './receiptRepository';

interface ReceiptLink {
  receiptId: string | null;
  previousReceiptId: string | null;
  claimId: string;
  expenseId: string;
}

/** Takes an expense's receipt out of the inbox, and puts the one that it had before back. */
export async function linkReceipt(
  ctx: CallContext & { db: Transaction },
  { receiptId, previousReceiptId, claimId, expenseId }: ReceiptLink,
) {
  if (receiptId === previousReceiptId) return;
  const [taken, released] = await Promise.all(
    [receiptId, previousReceiptId].map((id) => (id === null ? null : ownReceipt(ctx, id))),
  );
  if (taken?.expenseId) throw receiptRefusal('on-an-expense');
  if (taken) putReceipt(ctx.db, { ...taken, claimId, expenseId });
  if (released) putReceipt(ctx.db, { ...released, claimId: null, expenseId: null });
}
