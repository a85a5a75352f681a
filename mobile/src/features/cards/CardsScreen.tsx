import { listUnmatchedTransactions } from '@hourwell/api/cards';
import { ReadList } from '../../components/ReadList';
import { usePagedRead } from '../../data/usePagedRead';
import { useTexts } from '../../i18n/useTexts';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState, Text } from '../../ui';
import { cardTexts } from './cardTexts';
import { ChargeRow } from './ChargeRow';

export function CardsScreen() {
  const t = useTexts(cardTexts);
  const navigation = useAppNavigation();
  const query = usePagedRead(listUnmatchedTransactions, {});
  const transactions = query.data?.items ?? [];
  return (
    <ReadList
      query={query}
      width="narrow"
      grouped
      items={transactions}
      keyOf={({ id }) => id}
      header={transactions.length > 0 && <Text color="muted">{t('intro')}</Text>}
      renderItem={({ id, lookalike, ...charge }) => (
        <ChargeRow
          charge={charge}
          noteTone="warning"
          note={lookalike && t('lookalike')}
          onPress={() => navigation.navigate('CardTransaction', { id })}
        />
      )}
      empty={
        <EmptyState
          icon="credit-card"
          title={t('none')}
          message={t('noneMessage')}
          action={{ label: t('showClaims'), onPress: () => openTab(navigation, 'Claims') }}
        />
      }
    />
  );
}
