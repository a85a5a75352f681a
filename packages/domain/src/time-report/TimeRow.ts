import {
  type CalendarDate,
  type ClockTime,
  dateAt,
  type Instant,
  minuteOfDay,
  MS_PER_MINUTE,
  timeAtMinute,
} from '../calendar';
import { type Minutes, minutes, sumMinutes } from '../minutes';
import type { Dimensions } from '../organisation/dimensions';
import { overlapOf, type Span } from '../schedule';
import { ORDINARY } from './settings';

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
  /** Where its times come from: `stated` is punches with a time given afterwards. Changing them makes it manual. */
  source: 'punch' | 'stated' | 'manual' | 'schedule';
  /** In discrepancy mode, the shift that this row stands in place of. */
  replacesShiftId: string | null;
}

export const isPunched = ({ source }: TimeRow) => source === 'punch' || source === 'stated';

export const totalMinutes = (rows: readonly { minutes: Minutes }[]) =>
  sumMinutes(rows.map((row) => row.minutes));

export const ordinaryRow = (
  row: Pick<TimeRow, 'id' | 'date' | 'minutes' | 'source'> & Partial<TimeRow>,
): TimeRow => ({
  start: null,
  end: null,
  startsAt: null,
  breakMinutes: minutes(0),
  timeCode: ORDINARY,
  dimensions: {},
  comment: '',
  replacesShiftId: null,
  ...row,
});

/** Its times on the wall clock, with the date on which it starts; null for typed hours. */
export function clockTimesOf(row: TimeRow, zone: string) {
  const { start, end, startsAt } = row;
  if (!start || !end || startsAt === null) return null;
  // Within the hour that a clock change repeats, an end before the start is not on the next day.
  const elapsed = row.minutes + row.breakMinutes;
  const shortEnd = end <= start && elapsed <= 60 && timeAtMinute(minuteOfDay(start) + elapsed);
  return { date: dateAt(startsAt, zone), start, end: shortEnd || end };
}

/** The real time that it takes up, break included, in minutes since 1970. Typed hours take up none. */
export function realSpan(row: TimeRow): Span {
  if (row.startsAt === null) return { from: 0, to: 0 };
  const from = Math.floor(row.startsAt / MS_PER_MINUTE);
  return { from, to: from + row.minutes + row.breakMinutes };
}

export const rowsOverlap = (a: TimeRow, b: TimeRow) => overlapOf(realSpan(a), realSpan(b)) > 0;

/** By start, with typed hours last in the order that they were entered. */
export const inClockOrder = (rows: readonly TimeRow[]) => [
  ...rows.filter((row) => row.startsAt !== null).sort((a, b) => realSpan(a).from - realSpan(b).from),
  ...rows.filter((row) => row.startsAt === null),
];
