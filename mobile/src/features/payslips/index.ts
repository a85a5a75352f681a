import { defineScreen } from '../../navigation/defineScreen';
import type { Feature } from '../Feature';
import type { PayslipRequest } from './openPayslip';
import { payslipCacheOf, PLAIN_FILE } from './PayslipCache';
import { PayslipScreen } from './PayslipScreen';
import { PayslipsScreen } from './PayslipsScreen';
import { payslipTexts } from './texts';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Payslips: undefined;
      Payslip: PayslipRequest;
    }
  }
}

export const payslipsFeature: Feature = {
  texts: [payslipTexts],
  screens: [
    defineScreen('Payslips', PayslipsScreen, payslipTexts, 'title'),
    defineScreen('Payslip', PayslipScreen, payslipTexts, 'payslip'),
  ],
  onLaunch: ({ files }) => files.remove(PLAIN_FILE),
  async onSignOut(session) {
    await payslipCacheOf(session).clear();
  },
};
