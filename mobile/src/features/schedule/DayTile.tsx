import { type CalendarDate, dayOfMonth } from '@hourwell/domain/calendar';
import { useFormat } from '../../i18n/useFormat';
import { useToday } from '../../providers/SessionContext';
import { DateTile } from '../../ui';

export function DayTile({ date }: { date: CalendarDate }) {
  const tone = date === useToday() ? 'accent' : 'neutral';
  return <DateTile caption={useFormat().weekday(date)} day={String(dayOfMonth(date))} tone={tone} />;
}
