import { defineTexts } from '../../i18n/defineTexts';

export const payslipTexts = defineTexts('payslips', {
  en: {
    title: 'Payslips',
    payslip: 'Payslip',
    payDate: 'Pay date',
    net: 'Net pay',
    netOf: 'Net pay {{amount}}',
    availableOffline: 'Available offline',
    empty: {
      title: 'No payslips yet',
      message: 'Your payslips appear here as soon as payroll sends them.',
      action: 'Check again',
    },
    refusals: {
      'not-on-device':
        'You are offline, and this payslip has not been opened on this device. Connect and try again.',
      unreadable: 'This file cannot be shown. Ask payroll to send the payslip again.',
    },
  },
  sv: {
    title: 'Lönebesked',
    payslip: 'Lönebesked',
    payDate: 'Utbetalningsdag',
    net: 'Nettolön',
    netOf: 'Nettolön {{amount}}',
    availableOffline: 'Tillgängligt offline',
    empty: {
      title: 'Inga lönebesked än',
      message: 'Dina lönebesked visas här så snart lönekontoret skickar dem.',
      action: 'Uppdatera',
    },
    refusals: {
      'not-on-device':
        'Du saknar anslutning och lönebeskedet har inte öppnats på den här enheten. Anslut och försök igen.',
      unreadable: 'Filen kan inte visas. Be lönekontoret att skicka lönebeskedet igen.',
    },
  },
});
