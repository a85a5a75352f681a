import { createHash } from 'node:crypto';
import type { InputOf } from '@hourwell/api';
import type { uploadReceipt } from '@hourwell/api/receipts';
import { instant } from '@hourwell/domain/calendar';
import { NO_RECEIPT_FIELDS } from '@hourwell/domain/receipts';
import { commonRefusal } from '@hourwell/domain/refusal';
import type { CallContext, Database } from '../../server';
import { cleanPhoto } from './cleanPhoto';
import { imagePathOf, shownReceipt } from './receiptAccess';
import { findReceipt, listReceiptsLike, putReceipt, type StoredReceipt } from './receiptRepository';
import { warningOf } from './warningOf';

export async function storeReceipt(ctx: CallContext, { id, takenAt, image }: InputOf<typeof uploadReceipt>) {
  const userId = ctx.caller.id;
  async function sentBefore(db: Database) {
    const receipt = await findReceipt(db, id);
    if (receipt && receipt.userId !== userId) throw commonRefusal('forbidden');
    return receipt && shownReceipt(receipt);
  }

  const stored = await sentBefore(ctx.db);
  if (stored) return stored;

  const { jpeg, ...photo } = await cleanPhoto(Buffer.from(image, 'base64'));
  const imageHash = createHash('sha256').update(jpeg).digest('base64url');
  // The file goes first, so that no receipt ever lacks its image.
  await ctx.files.put(imagePathOf({ userId, id }), jpeg, 'image/jpeg');

  return ctx.db.transaction(async (tx) => {
    const [storedMeanwhile, [twin]] = await Promise.all([
      sentBefore(tx),
      listReceiptsLike(tx, { userId, imageHash, purchaseKey: null }),
    ]);
    if (storedMeanwhile) return storedMeanwhile;
    const receipt: StoredReceipt = {
      id,
      userId,
      takenAt: instant(Math.min(takenAt, ctx.now)),
      ...photo,
      imageHash,
      ocrStatus: 'pending',
      readingTries: [],
      fields: NO_RECEIPT_FIELDS,
      unsure: [],
      hint: null,
      purchaseKey: null,
      duplicateOf: twin ? warningOf(twin, imageHash) : null,
      claimId: null,
      expenseId: null,
    };
    putReceipt(tx, receipt);
    return shownReceipt(receipt);
  });
}
