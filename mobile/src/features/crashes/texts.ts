import { defineTexts } from '../../i18n/defineTexts';

export const crashTexts = defineTexts('crashes', {
  en: {
    title: 'This screen stopped working',
    message: 'Everything you have saved is safe, and the fault has been reported.',
    back: 'Go back',
  },
  sv: {
    title: 'Den här vyn slutade fungera',
    message: 'Allt du har sparat finns kvar och felet har rapporterats.',
    back: 'Gå tillbaka',
  },
});
