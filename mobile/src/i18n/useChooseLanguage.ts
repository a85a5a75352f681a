import { useI18n } from './TranslationProvider';
import { useShowError } from '../data/useShowError';
import { useServices } from '../providers/AppContext';
import { unlessDiskFails } from '../store/deviceRefusal';
import { deviceShelf } from '../store/Shelf';
import { CHOSEN_LANGUAGE } from './createI18n';
import type { Language } from './defineTexts';

/** Switches the language at once, and remembers it on this phone. */
export function useChooseLanguage() {
  const { i18n } = useI18n();
  const { storage } = useServices();
  const showError = useShowError();
  return (language: Language) => {
    void i18n.changeLanguage(language);
    unlessDiskFails(deviceShelf(storage).write(CHOSEN_LANGUAGE, language)).catch(showError);
  };
}
