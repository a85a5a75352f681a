import { getPayslip, listPayslips } from '@hourwell/api/payslips';
import { route, type ServerFeature } from '../../server';
import { linkOwnPayslip, listOwnPayslips } from './ownPayslips';
import { payslipsImport } from './payslipsImport';

export const payslipsFeature: ServerFeature = {
  routes: [route(listPayslips, listOwnPayslips), route(getPayslip, linkOwnPayslip)],
  imports: [payslipsImport],
};
