import type { AppConfig } from '../../config/AppConfig';
import type { PayslipServices } from '../../services/payslips';
import { httpDownload } from '../../services/httpDownload';
import { keystore } from './keystore';
import { NativePdfView } from './NativePdfView';

export const nativePayslipServices = (_config: AppConfig): PayslipServices => ({
  keystore,
  download: httpDownload,
  PdfView: NativePdfView,
});
