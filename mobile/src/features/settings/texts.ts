import { defineTexts } from '../../i18n/defineTexts';

export const settingsTexts = defineTexts('settings', {
  en: {
    title: 'Settings',
    language: 'Language',
    signOut: 'Sign out',
    question: 'Sign out?',
    consequence:
      'Opened payslips are removed from this device, and a trip that is being recorded stops. Your drafts are kept.',
    unsent: {
      title_one: '1 item has not been sent',
      title_other: '{{count}} items have not been sent',
      message:
        'Unsent punches, time, trips and receipts stay on this device. They do not count until you sign in here again.',
      confirm: 'Sign out anyway',
      stay: 'Stay signed in',
    },
  },
  sv: {
    title: 'Inställningar',
    language: 'Språk',
    signOut: 'Logga ut',
    question: 'Logga ut?',
    consequence:
      'Öppnade lönebesked tas bort från enheten och en pågående resa avslutas. Dina utkast finns kvar.',
    unsent: {
      title_one: '1 post har inte skickats',
      title_other: '{{count}} poster har inte skickats',
      message:
        'Stämplingar, tid, resor och kvitton som inte har skickats ligger kvar på enheten. De räknas först när du loggar in här igen.',
      confirm: 'Logga ut ändå',
      stay: 'Förbli inloggad',
    },
  },
});
