import type { CoreServices } from './core';
import type { CrashServices } from './crashes';
import type { NotificationServices } from './notifications';
import type { PayslipServices } from './payslips';
import type { ReceiptServices } from './receipts';
import type { TripServices } from './trips';
import type { UiServices } from './ui';

/** All that the app needs of the device. An entry builds it and hands it to `App`. */
export type DeviceServices = CoreServices &
  UiServices &
  CrashServices &
  NotificationServices &
  PayslipServices &
  ReceiptServices &
  TripServices;
