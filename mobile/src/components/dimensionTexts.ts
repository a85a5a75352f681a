import { defineTexts } from '../i18n/defineTexts';

export const dimensionTexts = defineTexts('dimensions', {
  en: { none: 'None', refusals: { unknown: '“{{code}}” can no longer be booked on. Choose another value.' } },
  sv: {
    none: 'Inget valt',
    refusals: { unknown: 'Det går inte längre att bokföra på ”{{code}}”. Välj ett annat värde.' },
  },
});
