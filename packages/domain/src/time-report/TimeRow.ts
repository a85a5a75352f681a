import type { CalendarDate, ClockTime, Instant } from '../calendar';
import { type Minutes, sumMinutes } from '../minutes';
import type { Dimensions } from '../organisation/dimensions';

/** Worked time. Rows are the only thing counted; punches are evidence that produces them. */
export interface TimeRow {
  id: string;
  /** The work date. On a report for a later period, the row is a correction. */
  date: CalendarDate;
  /** Real elapsed time less the break. */
  minutes: Minutes;
  /** These three are null on a row of typed hours. */
  start: ClockTime | null;
  end: ClockTime | null;
  /** It can lie on the day after the work date, as the second half of a night shift does. */
  startsAt: Instant | null;
  breakMinutes: Minutes;
  timeCode: string;
  dimensions: Dimensions;
  comment: string;
  /** Where its times come from. Changing them makes it manual. */
  source: 'punch' | 'manual' | 'schedule';
  /** In discrepancy mode, the shift that this row stands in place of. */
  replacesShiftId: string | null;
}

export const totalMinutes = (rows: readonly { minutes: Minutes }[]) =>
  sumMinutes(rows.map((row) => row.minutes));
