import type { AbsenceFigures } from '@hourwell/api/absence';
import { type AbsenceChange, partOf } from '@hourwell/domain/absence';
import { statusTones } from '../../components/statusTones';
import { useTexts } from '../../i18n/useTexts';
import { Card, Divider, KeyValue, ListRow, Stack } from '../../ui';
import { useAmountFormat } from '../balances/useAmountFormat';
import { changeIcons } from './absenceLooks';
import { absenceTexts } from './absenceTexts';
import { Remark } from './Remark';
import { useSpanText } from './useSpanText';

export function ChangeCard({ change, absence, effect, returns }: { change: AbsenceChange } & AbsenceFigures) {
  const t = useTexts(absenceTexts);
  const amounts = useAmountFormat();
  const spanText = useSpanText();
  const { kind, status, comment, decisionComment } = change;
  const comesBack =
    status === 'pending' && effect && returns !== null && amounts.quantity(effect.balance, returns);
  return (
    <Card flush>
      <ListRow
        icon={changeIcons[kind]}
        tone={status === 'pending' ? 'warning' : 'neutral'}
        title={t(`change.kinds.${kind}`)}
        subtitle={spanText(partOf(absence, change))}
        status={{ tone: statusTones[status], label: t(`status.${status}`) }}
      />
      {!!(comesBack || comment || decisionComment) && (
        <>
          <Divider />
          <Stack padding="md">
            {!!comesBack && <KeyValue label={t('change.returns')} value={comesBack} />}
            <Remark label={t('facts.comment')} text={comment} />
            <Remark label={t('facts.answer')} text={decisionComment} />
          </Stack>
        </>
      )}
    </Card>
  );
}
