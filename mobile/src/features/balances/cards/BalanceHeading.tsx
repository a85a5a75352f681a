import type { BalanceKind } from '@hourwell/domain/balances';
import { useTexts } from '../../../i18n/useTexts';
import { Icon, IconTile, Row, Text } from '../../../ui';
import { balanceIcons } from '../balanceIcons';
import { balanceTexts } from '../balanceTexts';

interface BalanceHeadingProps {
  balance: BalanceKind;
  detail?: string;
  /** Shows that the card opens a screen. */
  opens?: boolean;
}

export function BalanceHeading({ balance, detail, opens }: BalanceHeadingProps) {
  const t = useTexts(balanceTexts);
  return (
    <Row>
      <IconTile icon={balanceIcons[balance]} size={32} />
      <Text variant="section" grow>
        {t(`names.${balance}`)}
      </Text>
      {!!detail && (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      )}
      {opens && <Icon name="chevron-right" size={18} color="muted" />}
    </Row>
  );
}
