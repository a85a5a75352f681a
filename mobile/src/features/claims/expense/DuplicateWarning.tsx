import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { Banner } from '../../../ui';
import { expenseTexts } from './expenseTexts';
import type { ExpenseFormState } from './useExpenseForm';

/** Only a warning: two real purchases can look the same. */
export function DuplicateWarning({ state: { duplicate, receiptState } }: { state: ExpenseFormState }) {
  const t = useTexts(expenseTexts);
  const format = useFormat();
  const scanned = receiptState.receipt?.duplicateOf;
  const message = duplicate
    ? t('duplicate.expense', { claim: duplicate.claim.title })
    : scanned && t(`duplicate.${scanned.reason}`, { when: format.dayAndTime(scanned.takenAt) });
  return message ? (
    <Banner tone="warning" icon="copy" title={t('duplicate.title')} message={message} />
  ) : null;
}
