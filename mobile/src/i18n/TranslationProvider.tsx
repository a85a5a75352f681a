import type { i18n as I18n } from 'i18next';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { requiredContext } from '../providers/requiredContext';

const [TranslationContext, useI18n] =
  requiredContext<ReturnType<typeof useTranslation<'common'>>>('Translation');
export { useI18n };

/** Follows the language once for the whole app: `useTranslation` is too costly to mount in every component. */
export function TranslationProvider({ i18n, children }: PropsWithChildren<{ i18n: I18n }>) {
  return <TranslationContext value={useTranslation('common', { i18n })}>{children}</TranslationContext>;
}
