import type { ScheduleDay } from '@hourwell/api/schedule';
import { formatMinutes, sumMinutes } from '@hourwell/domain/minutes';
import { shiftMinutes } from '@hourwell/domain/schedule';
import { useTexts } from '../../i18n/useTexts';
import { ListRow, RowGroup, Section, StatusPill } from '../../ui';
import { DayMarks } from './DayMarks';
import { DayTile } from './DayTile';
import { scheduleTexts } from './scheduleTexts';
import { clockRange, shiftDetails } from './shiftWords';

export const scheduledMinutes = (days: readonly ScheduleDay[]) =>
  sumMinutes(days.flatMap(({ shifts }) => shifts.map(shiftMinutes)));

function DayRow({ day }: { day: ScheduleDay }) {
  const t = useTexts(scheduleTexts);
  const { date, shifts } = day;
  return (
    <ListRow
      leading={<DayTile date={date} />}
      title={shifts.map(clockRange).join(', ') || t('dayOff')}
      subtitle={shifts.flatMap((shift) => shiftDetails(t, shift) || []).join('\n')}
      value={shifts.length > 0 ? formatMinutes(scheduledMinutes([day])) : null}
    >
      {shifts.some(({ open }) => open) && <StatusPill tone="success" label={t('extraShift')} />}
      <DayMarks day={day} />
    </ListRow>
  );
}

export function ScheduleWeek({ title, days }: { title: string; days: readonly ScheduleDay[] }) {
  return (
    <Section title={title} detail={formatMinutes(scheduledMinutes(days))}>
      <RowGroup>
        {days.map((day) => (
          <DayRow key={day.date} day={day} />
        ))}
      </RowGroup>
    </Section>
  );
}
