import {
  FAILED_READING,
  isSamePurchase,
  purchaseKey,
  type ReceiptReading,
  spendReading,
} from '@hourwell/domain/receipts';
import type { CallContext } from '../../server';
import { imagePathOf, ownReceipt, shownReceipt } from './receiptAccess';
import {
  findReadingAllowance,
  listReceiptsLike,
  putReadingAllowance,
  putReceipt,
  type StoredReceipt,
} from './receiptRepository';
import { warningOf } from './warningOf';

/** A reading that has stored nothing after this long has died with its instance. */
const ABANDONED_AFTER_MS = 60_000;
const MOST_TRIES = 3;

/** Decides whether this call is the one to read the receipt. */
const beginReading = (ctx: CallContext, id: string) =>
  ctx.db.transaction(async (db) => {
    const [receipt, allowance] = await Promise.all([
      ownReceipt({ ...ctx, db }, id),
      findReadingAllowance(db, ctx.caller.id),
    ]);
    const underWay = receipt.readingTries.some((began) => ctx.now - began < ABANDONED_AFTER_MS);
    if (receipt.ocrStatus !== 'pending' || underWay) return { receipt, begun: false };
    putReadingAllowance(db, ctx.caller.id, spendReading(allowance, ctx.now));
    putReceipt(db, { ...receipt, readingTries: [...receipt.readingTries, ctx.now] });
    return { receipt, begun: true };
  });

async function readImageOf(ctx: CallContext, receipt: StoredReceipt): Promise<ReceiptReading> {
  if (receipt.readingTries.length >= MOST_TRIES) return FAILED_READING;
  // Loaded here, so that only the reading function ever loads the engine.
  const [{ readPhoto }, image] = await Promise.all([
    import('../receipt-reading/readPhoto'),
    ctx.files.get(imagePathOf(receipt)),
  ]);
  if (!image) return FAILED_READING;
  return readPhoto(image, { today: ctx.today, homeCurrency: ctx.organisation.currency });
}

/** The receipt is fetched again, since it may have been put on an expense or deleted meanwhile. */
const storeReading = (ctx: CallContext, id: string, reading: ReceiptReading) =>
  ctx.db.transaction(async (db) => {
    const receipt = await ownReceipt({ ...ctx, db }, id);
    const read: StoredReceipt = { ...receipt, ...reading, purchaseKey: purchaseKey(reading.fields) };
    const alike = read.duplicateOf ? [] : await listReceiptsLike(db, read);
    const twin = alike.find(
      (other) =>
        other.id !== id && other.duplicateOf?.receiptId !== id && isSamePurchase(other.fields, read.fields),
    );
    if (twin) read.duplicateOf = warningOf(twin, read.imageHash);
    putReceipt(db, read);
    return read;
  });

export async function readStoredReceipt(ctx: CallContext, { id }: { id: string }) {
  const { receipt, begun } = await beginReading(ctx, id);
  return shownReceipt(begun ? await storeReading(ctx, id, await readImageOf(ctx, receipt)) : receipt);
}
