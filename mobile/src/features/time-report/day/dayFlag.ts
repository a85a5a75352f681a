import type { CalendarDate } from '@hourwell/domain/calendar';
import { isOpen, type ReportDay, type Timesheet } from '@hourwell/domain/time-report';
import type { TranslateOf } from '../../../i18n/defineTexts';
import type { timeReportTexts } from '../timeReportTexts';

/** Why the day needs a look, or null when it does not. */
export function dayFlag(
  t: TranslateOf<typeof timeReportTexts>,
  sheet: Timesheet,
  day: ReportDay,
  today: CalendarDate,
) {
  if (!isOpen(sheet)) return null;
  if (day.suggestion) return t('suggestion.flag');
  return day.unreportedMinutes > 0 && day.date < today ? t('day.unreported') : null;
}
