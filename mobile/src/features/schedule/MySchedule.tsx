import { getSchedule, type ScheduleDay } from '@hourwell/api/schedule';
import {
  addDays,
  type CalendarDate,
  isoWeek,
  isWithin,
  monthAround,
  weekAround,
} from '@hourwell/domain/calendar';
import type { ReactNode } from 'react';
import { ReadScreen } from '../../components/ReadScreen';
import { useRead } from '../../data/useRead';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useToday } from '../../providers/SessionContext';
import { EmptyState, Grid, Stepper } from '../../ui';
import { scheduleTexts } from './scheduleTexts';
import { scheduledMinutes, ScheduleWeek } from './ScheduleWeek';
import { dotted } from './shiftWords';
import { weeksOf } from './weeksOf';

interface MyScheduleProps {
  span: 'week' | 'month';
  date: CalendarDate;
  onDate(date: CalendarDate | null): void;
  onOpenShifts(): void;
  header: ReactNode;
}

const hasContent = ({ shifts, holiday }: ScheduleDay) => shifts.length > 0 || holiday !== null;

function Month({ days }: { days: readonly ScheduleDay[] }) {
  const t = useTexts(scheduleTexts);
  const weeks = weeksOf(days).filter((week) => week.days.some(hasContent));
  return (
    <Grid minWidth={320} gap="md">
      {weeks.map(({ week, days: all }) => (
        <ScheduleWeek key={week} title={t('week', { week })} days={all.filter(hasContent)} />
      ))}
    </Grid>
  );
}

export function MySchedule({ span, date, onDate, onOpenShifts, header }: MyScheduleProps) {
  const t = useTexts(scheduleTexts);
  const format = useFormat();
  const today = useToday();
  const range = span === 'week' ? weekAround(date) : monthAround(date);
  const query = useRead(getSchedule, range);
  const Days = span === 'week' ? ScheduleWeek : Month;

  const stepper = (
    <Stepper
      label={span === 'week' ? format.range(range) : format.month(date)}
      detail={dotted(
        span === 'week' && t('week', { week: isoWeek(date) }),
        query.data && t('scheduled', { total: scheduledMinutes(query.data.days) }),
      )}
      previous={{ label: t(`previous.${span}`), onPress: () => onDate(addDays(range.from, -1)) }}
      next={{ label: t(`next.${span}`), onPress: () => onDate(addDays(range.to, 1)) }}
      onPress={isWithin(today, range) ? undefined : () => onDate(null)}
    />
  );
  return (
    <ReadScreen
      query={query}
      header={
        <>
          {header}
          {stepper}
        </>
      }
    >
      {({ days }) =>
        scheduledMinutes(days) === 0 ? (
          <EmptyState
            icon="calendar-off"
            title={t(`empty.${span}`)}
            message={t('emptyHint')}
            action={{ label: t('seeOpenShifts'), onPress: onOpenShifts }}
          />
        ) : (
          <Days days={days} />
        )
      }
    </ReadScreen>
  );
}
