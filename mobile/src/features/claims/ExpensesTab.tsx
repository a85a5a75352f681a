import type { ClaimView } from '@hourwell/api/claims';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button, EmptyState, SideBySide, Stack } from '../../ui';
import { claimTexts } from './claimTexts';
import { ExpenseRows } from './ExpenseRows';

export function ExpensesTab({ view }: { view: ClaimView }) {
  const t = useTexts(claimTexts);
  const navigation = useAppNavigation();
  const target = { claimId: view.claim.id };
  return (
    <>
      {view.claim.expenses.length > 0 ? (
        <ExpenseRows statement={view} />
      ) : (
        <EmptyState icon="receipt-text" title={t('expenses.none')} />
      )}
      {view.allowed.edit && (
        <Stack>
          <Button
            variant="tinted"
            icon="camera"
            label={t('shortcuts.ReceiptCapture')}
            onPress={() => navigation.navigate('ReceiptCapture', target)}
          />
          <SideBySide gap="sm">
            <Button
              variant="outlined"
              label={t('expenses.fromInbox')}
              onPress={() => navigation.navigate('ReceiptInbox', target)}
            />
            <Button
              variant="outlined"
              label={t('expenses.byHand')}
              onPress={() => navigation.navigate('Expense', target)}
            />
          </SideBySide>
        </Stack>
      )}
    </>
  );
}
