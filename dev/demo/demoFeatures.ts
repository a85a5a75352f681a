import type { DemoFeature } from './DemoFeature';
import { absenceDemo } from './absence';
import { balancesDemo } from './balances';
import { cardsDemo } from './cards';
import { claimsDemo } from './claims';
import { colleaguesDemo } from './colleagues';
import { dimensionsDemo } from './dimensions';
import { payrollDemo } from './payroll';
import { payslipsDemo } from './payslips';
import { punchDemo } from './punch';
import { receiptsDemo } from './receipts';
import { scheduleDemo } from './schedule';
import { shiftsDemo } from './shifts';
import { timeReportDemo } from './time-report';
import { tripsDemo } from './trips';

export const demoFeatures: DemoFeature[] = [
  dimensionsDemo,
  scheduleDemo,
  balancesDemo,
  absenceDemo,
  punchDemo,
  timeReportDemo,
  shiftsDemo,
  tripsDemo,
  receiptsDemo,
  cardsDemo,
  claimsDemo,
  payrollDemo,
  payslipsDemo,
  colleaguesDemo,
];
