import { defineScreen } from '../../navigation/defineScreen';
import type { Feature } from '../Feature';
import { PhotoRecovery } from './PhotoRecovery';
import { ReceiptCaptureScreen } from './ReceiptCaptureScreen';
import { ReceiptInboxScreen } from './ReceiptInboxScreen';
import { receiptOutbox } from './receiptOutbox';
import type { ReceiptTarget } from './receiptTarget';
import { receiptTexts } from './receiptTexts';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ReceiptCapture: ReceiptTarget | undefined;
      ReceiptInbox: ReceiptTarget | undefined;
    }
  }
}

export const receiptsFeature: Feature = {
  texts: [receiptTexts],
  screens: [
    defineScreen('ReceiptCapture', ReceiptCaptureScreen, receiptTexts, 'camera.title', {
      headerShown: false,
      animation: 'slide_from_bottom',
    }),
    defineScreen('ReceiptInbox', ReceiptInboxScreen, receiptTexts, 'inbox.title'),
  ],
  outboxKinds: [receiptOutbox],
  Lifecycle: PhotoRecovery,
};
