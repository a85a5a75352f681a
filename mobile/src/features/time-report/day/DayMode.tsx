import type { CalendarDate } from '@hourwell/domain/calendar';
import type { ReportDay } from '@hourwell/domain/time-report';
import { Columns } from '../../../ui';
import type { Report } from '../useReport';
import { DayDetail } from './DayDetail';
import { DayPicker } from './DayPicker';

export function DayMode({
  report,
  day,
  onPick,
}: {
  report: Report;
  day: ReportDay;
  onPick(date: CalendarDate): void;
}) {
  return (
    <Columns>
      <DayPicker sheet={report.sheet} days={report.review.days} selected={day.date} onPick={onPick} />
      <DayDetail report={report} day={day} />
    </Columns>
  );
}
