import { type Line, linesOf } from '@hourwell/domain/balances';
import { useTexts } from '../../../i18n/useTexts';
import { openTab, useAppNavigation } from '../../../navigation/useAppNavigation';
import { Button, Card, EmptyState, ListRow, RowGroup, Section, Stack } from '../../../ui';
import { balanceIcons } from '../balanceIcons';
import type { BalanceLines } from '../BalanceLines';
import { balanceTexts } from '../balanceTexts';
import { useAmountFormat } from '../useAmountFormat';
import { entriesOf, monthsOf } from './entries';
import { EntryRow } from './EntryRow';
import { MonthCard } from './MonthCard';
import { statementTexts } from './statementTexts';

/** Earlier months with more rows than this start folded. */
const FEW_ROWS = 5;

interface StatementProps extends BalanceLines {
  paging: { hasMore: boolean; loadingMore: boolean; loadMore(): void };
}

function NoLines({ balance }: Pick<BalanceLines, 'balance'>) {
  const t = useTexts(statementTexts);
  const balanceText = useTexts(balanceTexts);
  const navigation = useAppNavigation();
  const action =
    balance === 'vacation'
      ? { label: balanceText('apply'), onPress: () => navigation.navigate('NewAbsence') }
      : { label: t('openReport'), onPress: () => openTab(navigation, 'TimeReport') };
  return (
    <Card>
      <EmptyState
        icon={balanceIcons[balance]}
        title={t('emptyTitle')}
        message={t(`empty.${balance}`)}
        action={action}
      />
    </Card>
  );
}

/** What is to come, and then the months whose lines add up to today's figure. */
export function Statement({ balance, summary, lines, forecast, paging }: StatementProps) {
  const t = useTexts(statementTexts);
  const amounts = useAmountFormat();
  const value = summary[balance]?.value ?? 0;
  const { months, broughtForward } = monthsOf(linesOf(lines, balance), value);

  const list = (title: string, listed: readonly Line[], note?: string) =>
    listed.length > 0 && (
      <Section title={title} note={note}>
        <RowGroup>
          {entriesOf(listed).map((entry, index) => (
            <EntryRow key={index} entry={entry} summary={summary} />
          ))}
        </RowGroup>
      </Section>
    );

  return (
    <Stack gap="md">
      {list(t('ahead'), linesOf(forecast, balance))}
      <Section
        title={t('history')}
        detail={
          balance === 'vacation' ? t('inHand', { days: amounts.days(value) }) : amounts.value(balance, value)
        }
      >
        {months.map((month, index) => (
          <MonthCard
            key={month.month}
            {...month}
            balance={balance}
            summary={summary}
            startsOpen={index === 0 || month.entries.length <= FEW_ROWS}
          />
        ))}
        {(paging.hasMore || broughtForward !== 0) && (
          <RowGroup>
            <ListRow title={t('broughtForward')} value={amounts.value(balance, broughtForward)} />
          </RowGroup>
        )}
        {paging.hasMore && (
          <Button
            variant="tinted"
            label={t('earlier')}
            loading={paging.loadingMore}
            onPress={paging.loadMore}
          />
        )}
        {months.length === 0 && !paging.hasMore && <NoLines balance={balance} />}
      </Section>
      {list(t('unpaidDays'), linesOf([...[...forecast].reverse(), ...lines], 'unpaid'), t('unpaidNote'))}
    </Stack>
  );
}
