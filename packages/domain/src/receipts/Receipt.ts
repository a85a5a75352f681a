import type { CalendarDate, Instant } from '../calendar';
import type { Money } from '../money';

/** What was read from a receipt; null where nothing was found. Both amounts are in `currency`. */
export interface ReceiptFields {
  merchant: string | null;
  date: CalendarDate | null;
  /** What was paid, after rounding and with any tip. A refund is negative. */
  total: Money | null;
  /** The sum over all rates. */
  vat: Money | null;
  currency: string | null;
}

export type ReceiptField = keyof ReceiptFields;

export const NO_RECEIPT_FIELDS: ReceiptFields = {
  merchant: null,
  date: null,
  total: null,
  vat: null,
  currency: null,
};

/** What is wrong with a photo that could not be read in full. */
export type PhotoHint = 'dark' | 'blurred';

export interface ReceiptReading {
  /** `done` keeps whatever was found, also when that is only some of the fields. */
  ocrStatus: 'pending' | 'done' | 'failed';
  fields: ReceiptFields;
  /** The fields that have a value which the user should check. */
  unsure: ReceiptField[];
  hint: PhotoHint | null;
}

export const FAILED_READING: ReceiptReading = {
  ocrStatus: 'failed',
  fields: NO_RECEIPT_FIELDS,
  unsure: [],
  hint: null,
};

/** An earlier receipt of the same user that this one seems to repeat. It is a warning only. */
export interface ReceiptDuplicate {
  reason: 'same-image' | 'same-purchase';
  receiptId: string;
  takenAt: Instant;
}

export interface Receipt extends ReceiptReading {
  id: string;
  takenAt: Instant;
  width: number;
  height: number;
  /** A small `data:` image for lists, which therefore also shows offline. */
  thumbnailUri: string;
  duplicateOf: ReceiptDuplicate | null;
  /** Both are null while the receipt waits in the inbox. */
  claimId: string | null;
  expenseId: string | null;
}
