import type { AppConfig } from '../../config/AppConfig';
import type { PayslipServices } from '../../services/payslips';

export const nativePayslipServices = (_config: AppConfig): PayslipServices => ({});
