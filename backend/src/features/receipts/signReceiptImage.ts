import type { ReceiptImage } from '@hourwell/api/receipts';
import { addMinutes } from '@hourwell/domain/calendar';
import { commonRefusal } from '@hourwell/domain/refusal';
import type { CallContext } from '../../server';
import { mayReviewClaim } from '../claims/claimAccess';
import { imagePathOf } from './receiptAccess';
import { findReceipt, type StoredReceipt } from './receiptRepository';

const VALID_MINUTES = 15;

const maySee = async (ctx: CallContext, { userId, claimId }: StoredReceipt) =>
  userId === ctx.caller.id || (claimId !== null && (await mayReviewClaim(ctx, claimId)));

export async function signReceiptImage(ctx: CallContext, { id }: { id: string }): Promise<ReceiptImage> {
  const receipt = await findReceipt(ctx.db, id);
  if (!receipt || !(await maySee(ctx, receipt))) throw commonRefusal('not-found');
  return {
    url: await ctx.files.signedUrl(imagePathOf(receipt), VALID_MINUTES),
    expiresAt: addMinutes(ctx.now, VALID_MINUTES),
    width: receipt.width,
    height: receipt.height,
  };
}
