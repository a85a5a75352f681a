import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import type { ScreenProps } from '../../../navigation/defineScreen';
import { useProfile } from '../../../providers/SessionContext';
import { Card, KeyValue, Text } from '../../../ui';
import { useCategories } from '../useCategories';
import { BesideReceipt } from './BesideReceipt';
import { expenseTexts } from './expenseTexts';

/** An expense that is handed in, for its owner and its approver. */
export function ExpenseDetailScreen({ route }: ScreenProps<'ExpenseDetail'>) {
  const t = useTexts(expenseTexts);
  const format = useFormat();
  const categories = useCategories();
  const { dimensionKinds } = useProfile().organisation;
  const { expense, home } = route.params;
  const { cardCharge } = expense;
  return (
    <BesideReceipt receiptId={expense.receiptId} share={0.5}>
      <Card>
        <Text variant="heading">{expense.merchant}</Text>
        <KeyValue label={t('fields.amount')} value={format.money(expense.amount)} />
        {expense.vat && <KeyValue label={t('fields.vat')} value={format.money(expense.vat)} />}
        {home?.rate && (
          <KeyValue
            label={t('converted')}
            value={format.money(home.amount)}
            hint={t('rate', {
              rate: format.number(Number(home.rate.value), 10),
              date: format.date(home.rate.date),
            })}
          />
        )}
        <KeyValue label={t('fields.date')} value={format.day(expense.date)} />
        <KeyValue label={t('fields.category')} value={categories.nameOf(expense.category)} />
        <KeyValue label={t('fields.paidBy')} value={t(`paidBy.${expense.paidBy}`)} />
        {cardCharge && (
          <KeyValue
            label={t('cardCharge')}
            value={format.money(cardCharge.amount)}
            hint={`${cardCharge.merchant} · ${format.date(cardCharge.date)}`}
          />
        )}
        {Object.entries(expense.dimensions).map(([kind, code]) => (
          <KeyValue
            key={kind}
            label={dimensionKinds.find(({ id }) => id === kind)?.name ?? kind}
            value={code}
          />
        ))}
        {!!expense.note && <KeyValue label={t('fields.note')} value={expense.note} />}
      </Card>
    </BesideReceipt>
  );
}
