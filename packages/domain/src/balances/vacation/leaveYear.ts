import { addDays, type CalendarDate, type DateRange, yearOf } from '../../calendar';
import type { VacationPolicy } from '../Policy';

type YearStart = Pick<VacationPolicy, 'yearStart'>;

/** A leave year goes by the calendar year in which it starts. */
export const leaveYearOf = (date: CalendarDate, { yearStart }: YearStart) =>
  yearOf(date) - (date.slice(5) < yearStart ? 1 : 0);

export const leaveYearDates = (year: number, { yearStart }: YearStart): DateRange => ({
  from: `${year}-${yearStart}` as CalendarDate,
  to: addDays(`${year + 1}-${yearStart}` as CalendarDate, -1),
});

/** `2026`, or `2026/27` for one that crosses New Year. */
export const leaveYearName = (year: number, { yearStart }: YearStart) =>
  yearStart === '01-01' ? String(year) : `${year}/${String(year + 1).slice(2)}`;
