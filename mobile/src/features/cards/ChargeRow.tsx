import { type CardCharge, isRefund } from '@hourwell/domain/cards';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { ListRow, Text, type Tone } from '../../ui';
import { cardTexts } from './cardTexts';

interface ChargeRowProps {
  charge: CardCharge;
  note?: string | null;
  noteTone?: Tone;
  onPress?(): void;
}

export function ChargeRow({ charge, note, noteTone, onPress }: ChargeRowProps) {
  const t = useTexts(cardTexts);
  const format = useFormat();
  return (
    <ListRow
      title={charge.merchant}
      subtitle={[format.day(charge.date), isRefund(charge) && t('refund')].filter(Boolean).join(' · ')}
      value={format.money(charge.amount)}
      valueHint={charge.originalAmount && format.money(charge.originalAmount)}
      onPress={onPress}
    >
      {!!note && (
        <Text variant="smallStrong" color={noteTone}>
          {note}
        </Text>
      )}
    </ListRow>
  );
}
