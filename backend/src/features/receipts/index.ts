import {
  deleteReceipt,
  getReceipt,
  getReceiptImage,
  listReceiptInbox,
  readReceipt,
  uploadReceipt,
} from '@hourwell/api/receipts';
import { receiptLimits } from '@hourwell/domain/receipts';
import { route, type ServerFeature } from '../../server';
import { discardReceipt } from './discardReceipt';
import { readStoredReceipt } from './readStoredReceipt';
import { ownReceipt, shownReceipt } from './receiptAccess';
import { pageInboxReceipts } from './receiptRepository';
import { signReceiptImage } from './signReceiptImage';
import { storeReceipt } from './storeReceipt';

export const receiptsFeature: ServerFeature = {
  routes: [
    // Base64 makes a photo a third larger.
    route(uploadReceipt, storeReceipt, { maxBytes: 1.5 * receiptLimits.bytes }),
    route(readReceipt, readStoredReceipt),
    route(getReceipt, async (ctx, { id }) => shownReceipt(await ownReceipt(ctx, id))),
    route(listReceiptInbox, async ({ db, caller }, { cursor }) => {
      const { items, next } = await pageInboxReceipts(db, caller.id, cursor);
      return { items: items.map(shownReceipt), next };
    }),
    route(deleteReceipt, discardReceipt),
    route(getReceiptImage, signReceiptImage),
  ],
};
