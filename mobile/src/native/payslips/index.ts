import type { PayslipServices } from '../../services/payslips';
import { httpDownload } from '../../services/httpDownload';
import { keystore } from './keystore';
import { NativePdfView } from './NativePdfView';

export const nativePayslipServices = (): PayslipServices => ({
  keystore,
  download: httpDownload,
  PdfView: NativePdfView,
});
