import { deleteReceipt, listReceiptInbox } from '@hourwell/api/receipts';
import { useEffect } from 'react';
import { usePagedRead } from '../../data/usePagedRead';
import { useShowError } from '../../data/useShowError';
import { useWrite } from '../../data/useWrite';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/useTexts';
import { useOutboxItems } from '../../outbox/useOutboxItems';
import { useSession } from '../../providers/SessionContext';
import { useConfirm } from '../../ui';
import { expenseDraftKey } from '../claims/expense/expenseValues';
import type { InboxEntry } from './InboxRow';
import { receiptOutbox } from './receiptOutbox';
import { receiptTexts } from './receiptTexts';
import { isPending, useReading } from './useReading';

export function useReceiptInbox() {
  const t = useTexts(receiptTexts);
  const common = useTexts(commonTexts);
  const confirm = useConfirm();
  const showError = useShowError();
  const { outbox, drafts } = useSession();
  const query = usePagedRead(listReceiptInbox, {});
  const receipts = query.data?.items ?? [];
  const unsent = useOutboxItems(receiptOutbox).filter(
    ({ id }) => !receipts.some((receipt) => receipt.id === id),
  );

  // One reading at a time: when it ends, the refreshed list brings up the next.
  const { receipt: current } = useReading(receipts.find(isPending));
  const justRead = isPending(current) ? null : current?.id;
  const { refetch } = query;
  useEffect(() => void (justRead && refetch()), [justRead, refetch]);

  const forgetDraft = ({ id }: { id: string }) =>
    drafts.remove(expenseDraftKey({ receiptId: id })).catch(showError);
  const deletion = useWrite(deleteReceipt, { onSuccess: forgetDraft });

  async function remove({ id, receipt }: InboxEntry) {
    const question = { title: t('inbox.deleteTitle'), message: t('inbox.deleteMessage') };
    if (!(await confirm({ ...question, confirmLabel: common('delete'), destructive: true }))) return;
    const wasQueued = outbox.itemsOf(receiptOutbox).some((item) => item.id === id);
    await outbox.discard(id).catch(showError);
    if (receipt || !wasQueued) deletion.mutate({ id });
    else await forgetDraft({ id });
  }

  const entries: InboxEntry[] = [
    ...unsent.map((item) => ({ ...item.payload, unsent: item })),
    ...receipts.map((receipt) => ({ id: receipt.id, takenAt: receipt.takenAt, receipt })),
  ].sort((a, b) => b.takenAt - a.takenAt);
  return { query, entries, remove };
}
