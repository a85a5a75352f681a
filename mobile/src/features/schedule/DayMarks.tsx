import type { ScheduleDay } from '@hourwell/api/schedule';
import { formatMinutes } from '@hourwell/domain/minutes';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { Row, StatusPill } from '../../ui';
import { scheduleTexts } from './scheduleTexts';

/** A day's holiday and absences. */
export function DayMarks({ day: { holiday, absences, targetMinutes } }: { day: ScheduleDay }) {
  const t = useTexts(scheduleTexts);
  const language = useLanguage();
  if (!holiday && absences.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {holiday && <StatusPill tone="neutral" icon="flag" label={holiday.name[language]} />}
      {absences.map(({ id, pending, minutes, ...absence }) => {
        const name = absence.name[language] + (minutes < targetMinutes ? ` ${formatMinutes(minutes)}` : '');
        return (
          <StatusPill
            key={id}
            tone={pending ? 'warning' : 'info'}
            label={pending ? t('pendingAbsence', { name }) : name}
          />
        );
      })}
    </Row>
  );
}
