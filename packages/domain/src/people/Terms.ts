import type { CalendarDate, ClockTime } from '../calendar';
import type { Minutes } from '../minutes';

export const REPORTING_MODES = ['day', 'period', 'discrepancy'] as const;
export type ReportingMode = (typeof REPORTING_MODES)[number];

/** An end at or before the start lies on the next day. */
export interface PatternDay {
  start: ClockTime;
  end: ClockTime;
  breakMinutes: Minutes;
}

/** Seven entries, Monday first; null is a day off. */
export type WeeklyPattern = (PatternDay | null)[];

/** Terms of employment, which hold from their date until the next row's. */
export interface Terms {
  from: CalendarDate;
  /** The name of a balance policy; null is the organisation's default. */
  policy: string | null;
  reportingMode: ReportingMode;
  /** The name of a holiday calendar; null is the organisation's default. */
  holidayCalendar: string | null;
  /** Null for rostered staff, whose schedule is their shifts. */
  pattern: WeeklyPattern | null;
  /** An average for rostered staff, so it can have decimals. */
  daysPerWeek: number;
  minutesPerWeek: Minutes;
  /** Replaces the policy's vacation days a year. */
  annualDays: number | null;
}

/** Oldest first. */
export type TermsHistory = [Terms, ...Terms[]];

/** A date before the first row gets that row. */
export const termsOn = ({ terms }: { terms: TermsHistory }, date: CalendarDate): Terms =>
  terms.reduce((inForce, row) => (row.from <= date ? row : inForce));
