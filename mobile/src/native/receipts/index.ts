import type { AppConfig } from '../../config/AppConfig';
import type { ReceiptServices } from '../../services/receipts';

export const nativeReceiptServices = (_config: AppConfig): ReceiptServices => ({});
