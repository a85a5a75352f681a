import type { CalendarDate, ClockTime } from '../calendar';

/** A date on which the workplace is closed. It cuts a weekly pattern's shift, and never a rostered one. */
export interface Holiday {
  date: CalendarDate;
  /** Null when closed all day. */
  closedFrom: ClockTime | null;
  name: { en: string; sv: string };
}
