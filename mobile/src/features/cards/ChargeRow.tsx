import { type CardCharge, isRefund } from '@hourwell/domain/cards';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { ListRow, Text, type Tone } from '../../ui';
import { cardTexts } from './cardTexts';

interface ChargeRowProps {
  charge: CardCharge;
  tone?: Tone;
  note?: string | null;
  onPress?(): void;
}

export function ChargeRow({ charge, tone = 'accent', note, onPress }: ChargeRowProps) {
  const t = useTexts(cardTexts);
  const format = useFormat();
  return (
    <ListRow
      icon={isRefund(charge) ? 'undo-2' : 'credit-card'}
      tone={tone}
      title={charge.merchant}
      subtitle={[format.day(charge.date), isRefund(charge) && t('refund')].filter(Boolean).join(' · ')}
      value={format.money(charge.amount)}
      valueHint={charge.originalAmount && format.money(charge.originalAmount)}
      chevron={false}
      onPress={onPress}
    >
      {!!note && (
        <Text variant="smallStrong" color={tone}>
          {note}
        </Text>
      )}
    </ListRow>
  );
}
