import { useMemo } from 'react';
import { useLanguage } from '../../i18n/useTexts';
import { useProfile } from '../../providers/SessionContext';
import type { IconName } from '../../ui';

const ICONS = new Map<string, IconName>([
  ['meals', 'utensils'],
  ['transport', 'bus'],
  ['lodging', 'bed'],
  ['fuel', 'fuel'],
  ['parking', 'square-parking'],
  ['entertainment', 'users'],
  ['supplies', 'briefcase'],
]);

const iconOf = (id: string) => ICONS.get(id) ?? 'tag';

/** The organisation's expense categories, in the reader's language. */
export function useCategories() {
  const language = useLanguage();
  const { categories } = useProfile().organisation.claims;
  return useMemo(() => {
    const find = (id: string | null) => categories.find((category) => category.id === id);
    return {
      options: categories.map(({ id, name }) => ({ value: id, label: name[language], icon: iconOf(id) })),
      nameOf: (id: string) => find(id)?.name[language] ?? id,
      iconOf,
      isReceiptFree: (id: string | null) => find(id)?.receiptFree ?? false,
    };
  }, [categories, language]);
}
