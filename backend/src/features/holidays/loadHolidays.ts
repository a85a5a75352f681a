import { type CalendarDate, type DateRange, yearOf } from '@hourwell/domain/calendar';
import { calendarNamed, type Holiday, type HolidayCalendar, holidaysOfYear } from '@hourwell/domain/holidays';
import type { Person, Terms } from '@hourwell/domain/people';
import type { Context, Database } from '../../server';
import { findPublicHolidays, holidayYearId } from './holidayRepository';
import { lookUpPublicHolidays } from './lookUpPublicHolidays';

/** Public holidays are the same for every organisation, so one instance reads each year once. */
const remembered = new Map<string, Holiday[]>();

async function publicHolidays(db: Database, { country, region }: HolidayCalendar, year: number) {
  if (!country) return [];
  const place = { country, region };
  const id = holidayYearId(place, year);
  const holidays =
    remembered.get(id) ??
    (await findPublicHolidays(db, place, year)) ??
    (await lookUpPublicHolidays(place, year));
  remembered.set(id, holidays);
  return holidays;
}

/** Gives the holiday on any date of the range, in the calendar of any of the person's terms. */
export async function loadHolidays(
  { db, organisation }: Pick<Context, 'db' | 'organisation'>,
  person: Pick<Person, 'terms'>,
  { from, to }: DateRange,
) {
  const years = Array.from({ length: yearOf(to) - yearOf(from) + 1 }, (_, index) => yearOf(from) + index);
  async function load(name: string | null) {
    const calendar = calendarNamed(organisation.holidays, name, organisation.zone);
    const holidays = await Promise.all(
      years.map(async (year) => holidaysOfYear(calendar, year, await publicHolidays(db, calendar, year))),
    );
    return [name, new Map(holidays.flat().map((holiday) => [holiday.date, holiday]))] as const;
  }
  const names = new Set(person.terms.map(({ holidayCalendar }) => holidayCalendar));
  const calendars = new Map(await Promise.all([...names].map(load)));
  return (date: CalendarDate, terms: Terms) => calendars.get(terms.holidayCalendar)?.get(date) ?? null;
}
