import type { BalanceKind, BalanceSummary } from '@hourwell/domain/balances';
import { getBalances } from '@hourwell/api/balances';
import { useDeferredValue } from 'react';
import { ReadScreen } from '../../components/ReadScreen';
import { useRead } from '../../data/useRead';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Columns, ListRow, RowGroup, Stack, Text } from '../../ui';
import { balanceTexts } from './balanceTexts';
import { BalanceCard } from './cards/BalanceCard';
import { useAsOfText } from './useAsOfText';

function Further({ summary }: { summary: BalanceSummary }) {
  const t = useTexts(balanceTexts);
  const navigation = useAppNavigation();
  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar-clock"
          title={t('onDate.title')}
          subtitle={t('onDate.hint')}
          onPress={() => navigation.navigate('BalancesOnDate')}
        />
        <ListRow icon="calendar-plus" title={t('apply')} onPress={() => navigation.navigate('NewAbsence')} />
      </RowGroup>
      <Text variant="small" color="muted" align="center">
        {useAsOfText(summary)}
      </Text>
    </>
  );
}

function Overview({ summary }: { summary: BalanceSummary }) {
  const navigation = useAppNavigation();
  // The first two cards fill a phone's screen, so it does not wait for the rest.
  const drawn = useDeferredValue(true, false);
  const card = (balance: BalanceKind) => (
    <BalanceCard
      balance={balance}
      summary={summary}
      onPress={() => navigation.navigate('BalanceDetail', { balance })}
    />
  );
  return (
    <>
      <Columns gap="sm">
        <Stack gap="sm">
          {card('flex')}
          {card('vacation')}
        </Stack>
        <Stack gap="sm">
          {drawn && card('comp')}
          {drawn && card('overtime')}
        </Stack>
      </Columns>
      {drawn && <Further summary={summary} />}
    </>
  );
}

export function BalancesScreen() {
  return (
    <ReadScreen query={useRead(getBalances, {})}>{(summary) => <Overview summary={summary} />}</ReadScreen>
  );
}
