import type { AbsenceFigures } from '@hourwell/api/absence';
import { type AbsenceChange, partOf } from '@hourwell/domain/absence';
import { numberOf } from '@hourwell/domain/balances';
import { formatMinutes } from '@hourwell/domain/minutes';
import { useTexts } from '../../i18n/useTexts';
import { Card, KeyValue, ListRow, StatusPill } from '../../ui';
import { changeIcons, statusTones } from './absenceLooks';
import { absenceTexts } from './absenceTexts';
import { Remark } from './Remark';
import { useSpanText } from './useSpanText';

export function ChangeCard({ change, absence, effect, returns }: { change: AbsenceChange } & AbsenceFigures) {
  const t = useTexts(absenceTexts);
  const spanText = useSpanText();
  const count = change.status === 'pending' && returns !== null ? numberOf(returns) : null;
  return (
    <Card>
      <ListRow
        flush
        icon={changeIcons[change.kind]}
        tone={change.status === 'pending' ? 'warning' : 'neutral'}
        title={t(`change.kinds.${change.kind}`)}
        subtitle={spanText(partOf(absence, change))}
        trailing={<StatusPill tone={statusTones[change.status]} label={t(`status.${change.status}`)} />}
      />
      {count !== null && (
        <KeyValue
          label={t('change.returns')}
          value={effect?.balance === 'vacation' ? t('days', { count }) : formatMinutes(count)}
        />
      )}
      <Remark label={t('facts.comment')} text={change.comment} />
      <Remark label={t('facts.answer')} text={change.decisionComment} />
    </Card>
  );
}
