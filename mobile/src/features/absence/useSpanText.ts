import { type Absence, type AbsenceSpan, stretchesOf } from '@hourwell/domain/absence';
import type { CalendarDate, ClockTime } from '@hourwell/domain/calendar';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { absenceTexts } from './absenceTexts';

/** The dates that it still has. One with none left shows those that it had. */
export const shownSpans = (absence: Absence): AbsenceSpan[] =>
  absence.status === 'approved' && absence.cancelledDates.length > 0 ? stretchesOf(absence) : [absence];

/** `3–5 May`, `3 May 13:00–15:00`, `3 May from 13:00`, `3 May 13:00 – 5 May`. */
export function useSpanText() {
  const t = useTexts(absenceTexts);
  const format = useFormat();
  const moment = (date: CalendarDate, time: ClockTime | null) =>
    [format.date(date), time].filter(Boolean).join(' ');

  return ({ from, to, fromTime, toTime }: AbsenceSpan) => {
    const time = fromTime ?? toTime;
    if (!time) return format.range({ from, to });
    if (from !== to) return `${moment(from, fromTime)} – ${moment(to, toTime)}`;
    if (fromTime && toTime) return `${moment(from, fromTime)}–${toTime}`;
    return t(fromTime ? 'span.from' : 'span.until', { date: format.date(from), time });
  };
}
