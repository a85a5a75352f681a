import { formatMinutes } from '@hourwell/domain/minutes';
import { createInstance } from 'i18next';
// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type { CoreServices } from '../services/core';
import { deviceShelf } from '../store/Shelf';
import { formatDate, formatNumber } from './createFormat';
import { type Language, LANGUAGES, type Texts } from './defineTexts';

export const CHOSEN_LANGUAGE = 'language';

const isLanguage = (code: string | null): code is Language => LANGUAGES.some((language) => language === code);

/** Speaks the language chosen in Settings, or else the phone's. */
export async function createI18n(
  { storage, languages }: Pick<CoreServices, 'storage' | 'languages'>,
  allTexts: readonly Texts[],
) {
  const chosen = await deviceShelf(storage)
    .read<string>(CHOSEN_LANGUAGE)
    .catch(() => null);
  const i18n = createInstance();
  await i18n.init({
    lng: [chosen, ...languages()].find(isLanguage) ?? 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [
        language,
        Object.fromEntries(allTexts.map((texts) => [texts.namespace, texts[language]])),
      ]),
    ),
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
  const { formatter } = i18n.services;
  formatter?.add('date', (value, language) => formatDate(language as Language, value));
  formatter?.add('number', (value, language) => formatNumber(language as Language, value));
  formatter?.add('minutes', formatMinutes);
  return i18n;
}
