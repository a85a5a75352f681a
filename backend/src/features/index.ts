import type { ServerFeature } from '../server';
import { absenceFeature } from './absence';
import { balancesFeature } from './balances';
import { cardsFeature } from './cards';
import { claimsFeature } from './claims';
import { colleaguesFeature } from './colleagues';
import { detailsFeature } from './details';
import { dimensionsFeature } from './dimensions';
import { holidaysFeature } from './holidays';
import { homeFeature } from './home';
import { notificationsFeature } from './notifications';
import { payslipsFeature } from './payslips';
import { peopleFeature } from './people';
import { punchFeature } from './punch';
import { receiptsFeature } from './receipts';
import { scheduleFeature } from './schedule';
import { shiftsFeature } from './shifts';
import { signInFeature } from './sign-in';
import { tasksFeature } from './tasks';
import { timeReportFeature } from './time-report';
import { tripsFeature } from './trips';

/** Files are imported in this order. */
export const features: ServerFeature[] = [
  peopleFeature,
  dimensionsFeature,
  signInFeature,
  homeFeature,
  punchFeature,
  scheduleFeature,
  timeReportFeature,
  shiftsFeature,
  tasksFeature,
  notificationsFeature,
  absenceFeature,
  balancesFeature,
  holidaysFeature,
  tripsFeature,
  receiptsFeature,
  claimsFeature,
  cardsFeature,
  payslipsFeature,
  colleaguesFeature,
  detailsFeature,
];
