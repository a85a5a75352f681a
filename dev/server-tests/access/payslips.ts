import { getPayslip, listPayslips } from '@hourwell/api/payslips';
import { payslipFiles } from '../../testing/payslipFiles';
import { type AccessCase, accessCase } from './AccessCase';

const files = payslipFiles({ payDate: '2026-02-25' });

export const payslipsAccess: AccessCase[] = [
  accessCase(listPayslips, { others: 'own-data', prepare: (org) => org.import({ files }).then(() => ({})) }),
  accessCase(getPayslip, {
    others: 'refused',
    prepare: (org) => org.import({ files }).then(() => ({ id: '2026-02-25_1' })),
  }),
];
