import { ReadList } from '../../components/ReadList';
import { useTexts } from '../../i18n/useTexts';
import type { ScreenProps } from '../../navigation/defineScreen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { type Action, Button, EmptyState, Text } from '../../ui';
import { InboxRow } from './InboxRow';
import { openExpenseWith } from './receiptTarget';
import { receiptTexts } from './receiptTexts';
import { useReceiptInbox } from './useReceiptInbox';

export function ReceiptInboxScreen({ route: { params: target = {} } }: ScreenProps<'ReceiptInbox'>) {
  const t = useTexts(receiptTexts);
  const navigation = useAppNavigation();
  const { query, entries, remove } = useReceiptInbox();
  const scan: Action = {
    label: t('scan'),
    icon: 'camera',
    onPress: () => navigation.navigate('ReceiptCapture', target),
  };
  const hasAny = entries.length > 0;
  return (
    <ReadList
      query={query}
      items={entries}
      keyOf={({ id }) => id}
      header={hasAny && <Text color="muted">{t(target.attach ? 'inbox.choose' : 'inbox.intro')}</Text>}
      renderItem={(entry) => (
        <InboxRow
          entry={entry}
          onOpen={() => openExpenseWith(navigation, 'push', entry.id, target)}
          onDelete={() => void remove(entry)}
        />
      )}
      empty={
        <EmptyState icon="inbox" title={t('inbox.empty')} message={t('inbox.emptyMessage')} action={scan} />
      }
      footer={hasAny && <Button {...scan} />}
    />
  );
}
