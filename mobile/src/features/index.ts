import { homeFeature } from './home';
import { punchFeature } from './punch';
import { scheduleFeature } from './schedule';
import { timeReportFeature } from './time-report';
import { shiftsFeature } from './shifts';
import { tasksFeature } from './tasks';
import { notificationsFeature } from './notifications';
import { absenceFeature } from './absence';
import { balancesFeature } from './balances';
import { tripsFeature } from './trips';
import { receiptsFeature } from './receipts';
import { claimsFeature } from './claims';
import { cardsFeature } from './cards';
import { payslipsFeature } from './payslips';
import { colleaguesFeature } from './colleagues';
import { detailsFeature } from './details';
import { settingsFeature } from './settings';
import { crashesFeature } from './crashes';
import type { Feature } from './Feature';

export const features: readonly Feature[] = [
  homeFeature,
  punchFeature,
  scheduleFeature,
  timeReportFeature,
  shiftsFeature,
  tasksFeature,
  notificationsFeature,
  absenceFeature,
  balancesFeature,
  tripsFeature,
  receiptsFeature,
  claimsFeature,
  cardsFeature,
  payslipsFeature,
  colleaguesFeature,
  detailsFeature,
  settingsFeature,
  crashesFeature,
];
