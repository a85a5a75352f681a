import type { ClaimPage } from '@hourwell/api/claims';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useOutboxItems } from '../../outbox/useOutboxItems';
import { Card, Grid, type IconName, IconTile, Row, Text } from '../../ui';
import { receiptOutbox } from '../receipts/receiptOutbox';
import { claimTexts } from './claimTexts';

interface ShortcutProps {
  to: 'ReceiptCapture' | 'ReceiptInbox' | 'Cards' | 'Trips';
  icon: IconName;
  waiting?: number;
}

function Shortcut({ to, icon, waiting }: ShortcutProps) {
  const t = useTexts(claimTexts);
  const navigation = useAppNavigation();
  const label = t(`shortcuts.${to}`);
  const number = waiting ? String(waiting) : null;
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

/** Where the things come from that claims are made of. */
export function ExpenseShortcuts({ waiting }: Partial<Pick<ClaimPage, 'waiting'>>) {
  const unsent = useOutboxItems(receiptOutbox).length;
  return (
    <Grid minWidth={120}>
      <Shortcut to="ReceiptCapture" icon="camera" />
      <Shortcut to="ReceiptInbox" icon="inbox" waiting={unsent + (waiting?.receipts ?? 0)} />
      <Shortcut to="Cards" icon="credit-card" waiting={waiting?.cards} />
      <Shortcut to="Trips" icon="car" />
    </Grid>
  );
}
