import { defineRefusals } from '../refusal';

export const receiptRefusal = defineRefusals('receipts', [
  'not-an-image',
  'cut-short',
  /** Details: `megabytes`. */
  'too-many-bytes',
  /** Details: `pixels`. */
  'too-many-pixels',
  /** Details: `pixels`. */
  'too-few-pixels',
  /** Details: `minutes` until reading is allowed again. The receipt stays pending. */
  'too-many-readings',
  /** The receipt belongs to an expense, so it can be neither deleted nor given to another. */
  'on-an-expense',
]);
