import { listUnmatchedTransactions } from '@hourwell/api/cards';
import { listReceiptInbox } from '@hourwell/api/receipts';
import { usePagedRead } from '../../data/usePagedRead';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useOutboxItems } from '../../outbox/useOutboxItems';
import { Card, Grid, type IconName, IconTile, Row, Text } from '../../ui';
import { receiptOutbox } from '../receipts/receiptOutbox';
import { claimTexts } from './claimTexts';

interface ShortcutProps {
  to: 'ReceiptCapture' | 'ReceiptInbox' | 'Cards' | 'Trips';
  icon: IconName;
  /** How many wait there, of the pages that are loaded. */
  waiting?: number;
  hasMore?: boolean;
}

function Shortcut({ to, icon, waiting, hasMore }: ShortcutProps) {
  const t = useTexts(claimTexts);
  const navigation = useAppNavigation();
  const label = t(`shortcuts.${to}`);
  const number = waiting ? `${waiting}${hasMore ? '+' : ''}` : null;
  return (
    <Card
      aria-label={number ? t('waiting', { label, number }) : label}
      onPress={() => navigation.navigate(to)}
    >
      <Row justify="space-between">
        <IconTile icon={icon} size={32} />
        {number !== null && <Text variant="figure">{number}</Text>}
      </Row>
      <Text variant="strong">{label}</Text>
    </Card>
  );
}

/** Where the things come from that claims are made of. Their lists are read here, so they open at once. */
export function ExpenseShortcuts() {
  const unsent = useOutboxItems(receiptOutbox).length;
  const inbox = usePagedRead(listReceiptInbox, {});
  const cards = usePagedRead(listUnmatchedTransactions, {});
  return (
    <Grid>
      <Shortcut to="ReceiptCapture" icon="camera" />
      <Shortcut
        to="ReceiptInbox"
        icon="inbox"
        waiting={unsent + (inbox.data?.items.length ?? 0)}
        hasMore={inbox.hasMore}
      />
      <Shortcut to="Cards" icon="credit-card" waiting={cards.data?.items.length} hasMore={cards.hasMore} />
      <Shortcut to="Trips" icon="car" />
    </Grid>
  );
}
