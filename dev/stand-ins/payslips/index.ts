import { httpDownload } from '@hourwell/mobile/src/services/httpDownload';
import type { PayslipServices } from '@hourwell/mobile/src/services/payslips';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useNetwork } from '../core/network';
import { BrowserPdfView } from './BrowserPdfView';

export function payslipStandIns(): PayslipServices {
  const secrets = createAsyncStorage('keystore');
  return {
    keystore: { get: secrets.getItem, set: secrets.setItem, remove: secrets.removeItem },
    download: (url) =>
      useNetwork.getState().offline ? Promise.reject(new Error('Offline')) : httpDownload(url),
    PdfView: BrowserPdfView,
  };
}
