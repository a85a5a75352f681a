import { useEffect } from 'react';
import { commonTexts } from '../../../i18n/commonTexts';
import { useTexts } from '../../../i18n/useTexts';
import type { ScreenProps } from '../../../navigation/defineScreen';
import { Banner, Button, IconButton, ListRow, RowGroup, SideBySide } from '../../../ui';
import { ReadingNotice } from '../../receipts/ReadingNotice';
import { useCategories } from '../useCategories';
import { BesideReceipt } from './BesideReceipt';
import { DuplicateWarning } from './DuplicateWarning';
import { ExpenseFields } from './ExpenseFields';
import { expenseTexts } from './expenseTexts';
import { useExpenseActions } from './useExpenseActions';
import { useExpenseForm } from './useExpenseForm';

export function ExpenseScreen({ navigation, route }: ScreenProps<'Expense'>) {
  const t = useTexts(expenseTexts);
  const common = useTexts(commonTexts);
  const categories = useCategories();
  const { attachedReceiptId, ...source } = route.params;
  const state = useExpenseForm(source);
  const actions = useExpenseActions(source, state);
  const { form, values } = state;
  const { expense, transaction } = source;

  useEffect(() => {
    if (!attachedReceiptId) return;
    form.setValue('receiptId', attachedReceiptId);
    navigation.setParams({ attachedReceiptId: undefined });
  }, [form, navigation, attachedReceiptId]);

  const attach = () => navigation.navigate('ReceiptCapture', { attach: true });

  const footer = (
    <SideBySide>
      {!!source.receiptId && <Button variant="outlined" label={t('later')} onPress={actions.keepForLater} />}
      <Button label={t('save')} loading={actions.saving} onPress={actions.save} />
    </SideBySide>
  );
  const detach = (
    <IconButton
      variant="card"
      icon="unlink"
      label={t('detach')}
      onPress={() => form.setValue('receiptId', null)}
    />
  );

  return (
    <BesideReceipt receiptId={values.receiptId} share={0.28} corner={detach} footer={footer}>
      {state.restored && !source.receiptId && (
        <Banner
          icon="history"
          message={t('restored')}
          action={{ label: common('discard'), onPress: actions.discard }}
        />
      )}
      {!values.receiptId && (
        <RowGroup>
          <ListRow
            icon="camera"
            title={t('attach')}
            subtitle={t(categories.isReceiptFree(values.category) ? 'receiptOptional' : 'receiptNeeded')}
            onPress={attach}
          />
        </RowGroup>
      )}
      {state.hasNewReceipt && <ReadingNotice state={state.receiptState} onRetake={attach} />}
      <DuplicateWarning state={state} />
      <ExpenseFields state={state} matched={Boolean(transaction ?? expense?.cardTxId)} />
      {expense && (
        <Button
          variant="destructive"
          icon="trash-2"
          label={t('delete')}
          loading={actions.removing}
          onPress={actions.remove}
        />
      )}
    </BesideReceipt>
  );
}
