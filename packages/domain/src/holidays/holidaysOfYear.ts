import type { CalendarDate } from '../calendar';
import type { Holiday } from './Holiday';
import type { HolidayCalendar } from './settings';

/** A calendar's year in date order. The organisation's own word on a date replaces the public one. */
export function holidaysOfYear(
  calendar: HolidayCalendar,
  year: number,
  publicHolidays: readonly Holiday[],
): Holiday[] {
  const dated = (day: string) => (day.length === 5 ? `${year}-${day}` : day) as CalendarDate;
  const open = new Set(calendar.open.map(dated));
  const own = [...calendar.closed]
    .sort((a, b) => a.date.length - b.date.length)
    .map(({ date, from, name }) => ({ date: dated(date), closedFrom: from, name: { en: name, sv: name } }))
    .filter(({ date }) => date.startsWith(`${year}-`));
  const all = [...publicHolidays.filter(({ date }) => !open.has(date)), ...own];
  return [...new Map(all.map((holiday) => [holiday.date, holiday])).values()].sort((a, b) =>
    a.date < b.date ? -1 : 1,
  );
}
