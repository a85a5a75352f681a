import type { ClaimPage } from '@hourwell/api/claims';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useOutboxItems } from '../../outbox/useOutboxItems';
import { Badge, Card, Grid, type IconName, IconTile, Row, Text } from '../../ui';
import { receiptOutbox } from '../receipts/receiptOutbox';
import { claimTexts } from './claimTexts';

type Destination = 'ReceiptCapture' | 'ReceiptInbox' | 'Cards' | 'Trips';

function Shortcut({ to, icon, count = 0 }: { to: Destination; icon: IconName; count?: number }) {
  const t = useTexts(claimTexts);
  const navigation = useAppNavigation();
  const label = t(`shortcuts.${to}`);
  return (
    <Card
      aria-label={count > 0 ? t('waiting', { label, count }) : label}
      onPress={() => navigation.navigate(to)}
    >
      <Row justify="space-between" align="flex-start">
        <IconTile icon={icon} size={32} />
        <Badge count={count} tone="accent" />
      </Row>
      <Text variant="strong">{label}</Text>
    </Card>
  );
}

/** Where the things come from that claims are made of. */
export function ExpenseShortcuts({ waiting }: { waiting?: ClaimPage['waiting'] }) {
  const unsent = useOutboxItems(receiptOutbox).length;
  return (
    <Grid>
      <Shortcut to="ReceiptCapture" icon="camera" />
      <Shortcut to="ReceiptInbox" icon="inbox" count={(waiting?.receipts ?? 0) + unsent} />
      <Shortcut to="Cards" icon="credit-card" count={waiting?.cardTransactions} />
      <Shortcut to="Trips" icon="car" />
    </Grid>
  );
}
