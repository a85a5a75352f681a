import { CallFailure } from '@hourwell/api';
import { deleteExpense, getClaim, saveExpense } from '@hourwell/api/claims';
import { queryKeyOf } from '../../../data/queryKeyOf';
import { useShowError } from '../../../data/useShowError';
import { useWrite } from '../../../data/useWrite';
import { commonTexts } from '../../../i18n/commonTexts';
import { useTexts } from '../../../i18n/useTexts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useSession } from '../../../providers/SessionContext';
import { useConfirm, useToast } from '../../../ui';
import { receiptOutbox } from '../../receipts/receiptOutbox';
import { expenseTexts } from './expenseTexts';
import type { ExpenseSource } from './expenseValues';
import type { ExpenseFormState } from './useExpenseForm';

export function useExpenseActions(
  { expense, transaction, claimId: openedOn }: ExpenseSource,
  { id, form, discardDraft }: ExpenseFormState,
) {
  const t = useTexts(expenseTexts);
  const common = useTexts(commonTexts);
  const navigation = useAppNavigation();
  const { client, outbox, queryClient } = useSession();
  const toast = useToast();
  const confirm = useConfirm();
  const showError = useShowError();

  async function finish(claimId: string) {
    discardDraft();
    // The claim must not show its old total, or open the expense again as it was before.
    const claim = { id: claimId };
    await queryClient.prefetchQuery({
      queryKey: queryKeyOf(getClaim, claim),
      queryFn: () => client.call(getClaim, claim),
      staleTime: 0,
    });
    if (!navigation.isFocused()) return;
    // A list that is being worked through comes back. Otherwise the claim shows what was saved.
    const behind = navigation.getState().routes.at(-2)?.name;
    if (behind === 'Tabs' || (behind === 'ReceiptInbox' && openedOn)) navigation.popTo('ClaimDetail', claim);
    else navigation.goBack();
  }

  const saving = useWrite(saveExpense, {
    onSuccess(_, { claimId }) {
      toast(t('saved'));
      return finish(claimId);
    },
  });
  const deletion = useWrite(deleteExpense, { onSuccess: (_, { claimId }) => finish(claimId) });

  const submit = form.submit(async ({ claimId, ...entry }) => {
    const unsent = () => outbox.itemsOf(receiptOutbox).find((item) => item.id === entry.receiptId);
    if (unsent()) await outbox.flush(receiptOutbox);
    const stuck = unsent();
    if (stuck) showError(stuck.refusal ?? new CallFailure('offline'));
    else saving.mutate({ id, claimId, entry, cardTxId: transaction?.id });
  });

  async function save() {
    await submit();
    // A choice takes no keyboard focus, so its error may lie out of sight.
    const missing = (['merchant', 'amount', 'vat', 'date', 'category', 'claimId'] as const).find(
      (field) => form.getFieldState(field).invalid,
    );
    if (missing === 'date' || missing === 'category' || missing === 'claimId')
      toast(t(`errors.${missing}`), 'warning');
  }

  async function remove() {
    const question = {
      title: t('deleteTitle'),
      message: expense?.receiptId ? t('deleteMessage') : undefined,
    };
    if (expense && (await confirm({ ...question, confirmLabel: common('delete'), destructive: true })))
      deletion.mutate({ id: expense.id, claimId: expense.claimId });
  }

  function discard() {
    discardDraft();
    navigation.goBack();
  }

  function keepForLater() {
    toast(t('keptInInbox'));
    navigation.goBack();
  }

  return {
    save,
    saving: form.formState.isSubmitting || saving.isPending,
    remove,
    removing: deletion.isPending,
    discard,
    keepForLater,
  };
}
