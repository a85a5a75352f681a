import { isOpen, type ReportDay } from '@hourwell/domain/time-report';
import type { Report } from '../useReport';

/** Null when the day moves no flex. An unreported day moves none until its report is submitted. */
export function shownFlex({ sheet, keepsFlex }: Report, day: ReportDay) {
  const undecided =
    (isOpen(sheet) && day.unreportedMinutes > 0) || day.absences.some(({ pending }) => pending);
  return keepsFlex && !undecided && day.flexMinutes !== 0 ? day.flexMinutes : null;
}
