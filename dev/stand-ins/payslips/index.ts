import type { PayslipServices } from '@hourwell/mobile/src/services/payslips';

export const payslipStandIns = (): PayslipServices => ({});
