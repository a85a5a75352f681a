import type { AppConfig } from '../config/AppConfig';
import type { CrashServices } from '../services/crashes';
import type { DeviceServices } from '../services/DeviceServices';
import { nativeCoreServices } from './core';
import { nativeNotificationServices } from './notifications';
import { nativePayslipServices } from './payslips';
import { nativeReceiptServices } from './receipts';
import { nativeTripServices } from './trips';
import { nativeUiServices } from './ui';

/** The phone's own services. Crash reporting is left to the entry, since only a release starts it. */
export const phoneServices = (config: AppConfig): Omit<DeviceServices, keyof CrashServices> => ({
  ...nativeCoreServices(config),
  ...nativeUiServices(),
  ...nativeNotificationServices(),
  ...nativePayslipServices(),
  ...nativeReceiptServices(),
  ...nativeTripServices(config),
});
