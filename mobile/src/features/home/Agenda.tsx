import type { Home } from '@hourwell/api/home';
import { dateAt, instant } from '@hourwell/domain/calendar';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { useProfile, useToday } from '../../providers/SessionContext';
import { Badge, ListRow, RowGroup } from '../../ui';
import { scheduleTexts } from '../schedule/scheduleTexts';
import { clockRange, dotted, shiftDetails } from '../schedule/shiftWords';
import { timeReportTexts } from '../time-report/timeReportTexts';
import { useReportWords } from '../time-report/useReportWords';
import { homeTexts } from './homeTexts';
import { placeIcons } from './places';

/** Today's shifts, the report that is due, and the open tasks. */
export function Agenda({ home: { date, time, openTasks } }: { home: Home }) {
  const t = useTexts(homeTexts);
  const scheduleText = useTexts(scheduleTexts);
  const reportText = useTexts(timeReportTexts);
  const words = useReportWords();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { zone } = useProfile().organisation;
  // Offline, the last answer can be from another day.
  const day = date === useToday() ? t('today') : format.day(date);
  const { period, status, deadline } = time.report;
  const unsent = status === 'draft' || status === 'rejected';
  const due = unsent && t('due', { date: format.date(dateAt(instant(deadline - 1), zone)) });
  const openSchedule = () => openTab(navigation, 'Schedule');

  return (
    <RowGroup>
      {time.shifts.length === 0 && (
        <ListRow
          icon="calendar-days"
          tone="neutral"
          title={t('noShift')}
          subtitle={day}
          onPress={openSchedule}
        />
      )}
      {time.shifts.map((shift) => (
        <ListRow
          key={shift.id}
          icon="calendar-days"
          title={`${shift.date === date ? day : format.day(shift.date)} ${clockRange(shift)}`}
          subtitle={shiftDetails(scheduleText, shift)}
          onPress={openSchedule}
        />
      ))}
      <ListRow
        icon="clock"
        tone={status === 'rejected' ? 'danger' : 'accent'}
        title={t('report')}
        subtitle={dotted(words.period(period), status !== 'draft' && reportText(`status.${status}`), due)}
        onPress={() => openTab(navigation, 'TimeReport', { date: period.to < date ? period.to : date })}
      />
      <ListRow
        icon={placeIcons.Tasks}
        title={t('places.Tasks.title')}
        subtitle={t('openTasks', { count: openTasks })}
        trailing={openTasks > 0 && <Badge count={openTasks} />}
        onPress={() => navigation.navigate('Tasks')}
      />
    </RowGroup>
  );
}
