import type { AbsenceFigures } from '@hourwell/api/absence';
import { pendingChange } from '@hourwell/domain/absence';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { Card, Divider, KeyValue, Section, Stack } from '../../ui';
import { AbsenceEffectCard } from '../balances/AbsenceEffectCard';
import { AbsenceRow } from './AbsenceRow';
import { absenceTexts } from './absenceTexts';
import { ChangeCard } from './ChangeCard';
import { Remark } from './Remark';
import { useSpanText } from './useSpanText';

/** An application with its cost and its changes, the same for the employee and the approver. */
export function AbsenceFacts({ detail }: { detail: AbsenceFigures }) {
  const t = useTexts(absenceTexts);
  const format = useFormat();
  const spanText = useSpanText();
  const { absence, effect } = detail;
  const waiting = pendingChange(absence);
  const earlier = absence.changes.filter((change) => change !== waiting).reverse();

  return (
    <>
      {waiting && <ChangeCard {...detail} change={waiting} />}
      <Card flush>
        <AbsenceRow absence={absence} />
        <Divider />
        <Stack padding="md">
          {absence.cancelledDates.length > 0 && (
            <KeyValue label={t('facts.appliedFor')} value={spanText(absence)} />
          )}
          <KeyValue label={t('facts.sent')} value={format.dayAndTime(absence.createdAt)} />
          {absence.decidedBy && <KeyValue label={t('facts.decidedBy')} value={absence.decidedBy.name} />}
          <Remark label={t('facts.comment')} text={absence.comment} />
          <Remark label={t('facts.answer')} text={absence.decisionComment} />
        </Stack>
      </Card>
      {effect && <AbsenceEffectCard effect={effect} />}
      {earlier.length > 0 && (
        <Section title={t('change.title')}>
          {earlier.map((change) => (
            <ChangeCard key={change.id} {...detail} change={change} />
          ))}
        </Section>
      )}
    </>
  );
}
