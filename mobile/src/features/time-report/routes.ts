import type { CalendarDate } from '@hourwell/domain/calendar';

export interface RowRoute {
  date: CalendarDate;
  /** The report that holds the row. A later one than the date's own makes it a correction. */
  periodStart: CalendarDate;
  /** The row to change, which in discrepancy mode can be the standing schedule. */
  rowId?: string;
  /** The refused edit to repair. */
  refusedId?: string;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      TimeReport: { date?: CalendarDate | null } | undefined;
      TimeReportDay: { date: CalendarDate };
      TimeReportRow: RowRoute;
      TimeReportReview: { date: CalendarDate };
    }
  }
}
