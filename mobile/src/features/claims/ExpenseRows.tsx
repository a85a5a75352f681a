import type { ClaimStatement } from '@hourwell/api/claims';
import { blocksSubmission } from '@hourwell/domain/claims';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { ListRow, RowGroup, Text } from '../../ui';
import { claimTexts } from './claimTexts';
import { useCategories } from './useCategories';
import { useOpenItem } from './useOpenItem';

export function ExpenseRows({ statement }: { statement: ClaimStatement }) {
  const t = useTexts(claimTexts);
  const format = useFormat();
  const categories = useCategories();
  const open = useOpenItem(statement);
  const { claim, totals, warnings } = statement;
  return (
    <RowGroup>
      {claim.expenses.map(({ id, merchant, date, category, amount, paidBy }) => {
        const home = totals.homeAmounts[id];
        const worst = warnings.find(({ item }) => item?.id === id);
        return (
          <ListRow
            key={id}
            icon={categories.iconOf(category)}
            title={merchant}
            subtitle={`${format.date(date)} · ${categories.nameOf(category)}`}
            value={format.money(home?.amount ?? amount)}
            valueHint={[home?.rate && format.money(amount), paidBy === 'company_card' && t('byCard')]
              .filter(Boolean)
              .join('\n')}
            chevron={false}
            onPress={() => open({ type: 'expense', id })}
          >
            {worst && (
              <Text variant="smallStrong" color={blocksSubmission(worst) ? 'danger' : 'warning'}>
                {t(`marks.${worst.kind}`)}
              </Text>
            )}
          </ListRow>
        );
      })}
    </RowGroup>
  );
}
