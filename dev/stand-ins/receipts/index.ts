import type { ReceiptServices } from '@hourwell/mobile/src/services/receipts';

export const receiptStandIns = (): ReceiptServices => ({});
export const ReceiptPanel = () => null;
