import { type Language, LANGUAGES } from '../../i18n/defineTexts';
import { useChooseLanguage } from '../../i18n/useChooseLanguage';
import { useLanguage } from '../../i18n/useTexts';
import { RadioRow, RowGroup } from '../../ui';

/** Each in its own language, so that it can be found from any other. */
const NAMES: Record<Language, string> = { en: 'English', sv: 'Svenska' };

export function LanguageChoice() {
  const current = useLanguage();
  const choose = useChooseLanguage();
  return (
    <RowGroup>
      {LANGUAGES.map((language) => (
        <RadioRow
          key={language}
          label={NAMES[language]}
          selected={language === current}
          onSelect={() => choose(language)}
        />
      ))}
    </RowGroup>
  );
}
