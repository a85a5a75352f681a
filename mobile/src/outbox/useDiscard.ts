import { useShowError } from '../data/useShowError';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/useTexts';
import { useSession } from '../providers/SessionContext';
import { type Action, useConfirm } from '../ui';

/** Gives the action that throws an unsent item away, once the person has said yes to `question`. */
export function useDiscard(question: { title: string; message: string }) {
  const label = useTexts(commonTexts)('discard');
  const confirm = useConfirm();
  const showError = useShowError();
  const { outbox } = useSession();

  async function discard(id: string, onConfirmed?: () => void) {
    if (!(await confirm({ ...question, confirmLabel: label, destructive: true }))) return;
    onConfirmed?.();
    await outbox.discard(id).catch(showError);
  }
  return (id: string, onConfirmed?: () => void): Action => ({
    label,
    onPress: () => void discard(id, onConfirmed),
  });
}
