import type { Feature } from '@hourwell/mobile/src/features/Feature';
import { useChooseLanguage } from '@hourwell/mobile/src/i18n/useChooseLanguage';
import { useLanguage } from '@hourwell/mobile/src/i18n/useTexts';
import { useEffect } from 'react';

function Lifecycle() {
  const other = useLanguage() === 'en' ? 'sv' : 'en';
  const chooseLanguage = useChooseLanguage();
  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent) => key === 'F4' && chooseLanguage(other);
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  });
  return null;
}

/** F4 shows the same screen in the other language. */
export const languageKey: Feature = { texts: [], Lifecycle };
