import { type Instant, instantSchema } from '@hourwell/domain/calendar';
import { cursorSchema, idSchema, type Page } from '@hourwell/domain/input';
import type { Receipt } from '@hourwell/domain/receipts';
import { z } from 'zod';
import { defineRead, defineWrite } from '../Call';

const receiptId = z.strictObject({ id: idSchema });

export interface ReceiptImage {
  url: string;
  expiresAt: Instant;
  width: number;
  height: number;
}

/** Stores a photo, without its metadata, as a pending receipt in the inbox. A repeat changes nothing. */
export const uploadReceipt = defineWrite(
  'receipts/upload',
  z.strictObject({
    id: idSchema,
    takenAt: instantSchema,
    /** A JPEG in base64, within `receiptLimits`. */
    image: z.string().min(1),
  }),
).returns<Receipt>();

/**
 * Reads a pending receipt and stores the result; one that was read before is answered at once. The
 * answer is still `pending` while another call is reading it. Reading goes on when the caller stops
 * waiting, so after a timeout or a `pending` answer the same call fetches the result.
 */
export const readReceipt = defineWrite('receipts/read', receiptId, {
  functionName: 'readReceipt',
}).returns<Receipt>();

export const getReceipt = defineRead('receipts/get', receiptId).returns<Receipt>();

/** The caller's receipts that are on no expense, newest first. */
export const listReceiptInbox = defineRead(
  'receipts/inbox',
  z.strictObject({ cursor: cursorSchema }),
).returns<Page<Receipt>>();

/** Removes a receipt in the inbox with its image. A repeat changes nothing. */
export const deleteReceipt = defineWrite('receipts/delete', receiptId).returns<{ id: string }>();

/** A short-lived address of the photo, for its owner and for the approver of the claim that it is on. */
export const getReceiptImage = defineRead('receipts/image', receiptId).returns<ReceiptImage>();
