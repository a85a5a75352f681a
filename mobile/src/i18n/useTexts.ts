import type { i18n as I18n } from 'i18next';
import { useMemo } from 'react';
import { useI18n } from './TranslationProvider';
import type { Language, Texts, TextTree, Translate } from './defineTexts';

const translator =
  <Tree extends TextTree>(i18n: I18n, language: Language, { namespace }: Texts<Tree>): Translate<Tree> =>
  (key, values = {}) =>
    // Under `replace`, a value is never taken for one of i18next's own options.
    i18n.t(key as string, {
      ns: namespace,
      lng: language,
      replace: values,
      count: typeof values.count === 'number' ? values.count : undefined,
    });

export function useLanguage() {
  return useI18n().i18n.language as Language;
}

export function useTexts<Tree extends TextTree>(texts: Texts<Tree>) {
  const { i18n } = useI18n();
  const language = i18n.language as Language;
  return useMemo(() => translator(i18n, language, texts), [i18n, language, texts]);
}
