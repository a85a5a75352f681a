import { receiptRefusal } from '@hourwell/domain/receipts';
import { commonRefusal } from '@hourwell/domain/refusal';
import type { CallContext } from '../../server';
import { imagePathOf } from './receiptAccess';
import { findReceipt, listReceiptsLike, putReceipt, removeReceipt } from './receiptRepository';
import { warningOf } from './warningOf';

export const discardReceipt = (ctx: CallContext, { id }: { id: string }) =>
  ctx.db.transaction(async (tx) => {
    const receipt = await findReceipt(tx, id);
    if (!receipt) return { id };
    if (receipt.userId !== ctx.caller.id) throw commonRefusal('not-found');
    if (receipt.expenseId) throw receiptRefusal('on-an-expense');

    // The first of its repeats takes its place, so that no warning points to a receipt that is gone.
    const alike = await listReceiptsLike(tx, receipt);
    const [heir, ...others] = alike.filter(({ duplicateOf }) => duplicateOf?.receiptId === id);
    if (heir) {
      putReceipt(tx, { ...heir, duplicateOf: receipt.duplicateOf });
      for (const other of others) {
        putReceipt(tx, { ...other, duplicateOf: warningOf(heir, other.imageHash) });
      }
    }
    removeReceipt(tx, id);
    tx.afterCommit(() => ctx.files.delete(imagePathOf(receipt)));
    return { id };
  });
