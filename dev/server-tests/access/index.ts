import type { AccessCase } from './AccessCase';
import { absenceAccess } from './absence';
import { balancesAccess } from './balances';
import { cardsAccess } from './cards';
import { claimsAccess } from './claims';
import { colleaguesAccess } from './colleagues';
import { detailsAccess } from './details';
import { dimensionsAccess } from './dimensions';
import { homeAccess } from './home';
import { notificationsAccess } from './notifications';
import { payslipsAccess } from './payslips';
import { punchAccess } from './punch';
import { receiptsAccess } from './receipts';
import { scheduleAccess } from './schedule';
import { shiftsAccess } from './shifts';
import { signInAccess } from './sign-in';
import { tasksAccess } from './tasks';
import { timeReportAccess } from './time-report';
import { tripsAccess } from './trips';

export const accessCases: AccessCase[] = [
  ...absenceAccess,
  ...balancesAccess,
  ...cardsAccess,
  ...claimsAccess,
  ...colleaguesAccess,
  ...detailsAccess,
  ...dimensionsAccess,
  ...homeAccess,
  ...notificationsAccess,
  ...payslipsAccess,
  ...punchAccess,
  ...receiptsAccess,
  ...scheduleAccess,
  ...shiftsAccess,
  ...signInAccess,
  ...tasksAccess,
  ...timeReportAccess,
  ...tripsAccess,
];
