import { addDays, type CalendarDate, type ClockTime, MS_PER_HOUR, yearOf } from '@hourwell/domain/calendar';
import type { Holiday } from '@hourwell/domain/holidays';

export interface Place {
  country: string;
  region: string | null;
}

// The library holds every country's rules and takes a fifth of a second to load.
const loadLibrary = async () => (await import('date-holidays')).default;

/** The regions that have holidays of their own, or null for an unknown country. */
export async function regionsOf(country: string): Promise<string[] | null> {
  const library = new (await loadLibrary())();
  return country in library.getCountries() ? Object.keys(library.getStates(country) ?? {}) : null;
}

export async function lookUpPublicHolidays({ country, region }: Place, year: number): Promise<Holiday[]> {
  const Holidays = await loadLibrary();
  // Without a nation, the library leaves out the bank holidays that Scotland does not share.
  const state = region ?? (country === 'GB' ? 'ENG' : undefined);
  // Midsummer Eve, Christmas Eve and New Year's Eve count as Sundays in Sweden; the library lists them as bank holidays.
  const calendar = new Holidays(
    { country, state },
    { types: country === 'SE' ? ['public', 'bank'] : ['public'] },
  );

  // A holiday of several days can begin in the year before.
  const holidays = [year - 1, year].flatMap((listedIn) => {
    const inSwedish = calendar.getHolidays(listedIn, 'sv');
    return calendar.getHolidays(listedIn, 'en').flatMap(({ date, start, end, name, rule }) => {
      const sv = inSwedish.find((other) => other.date === date && other.rule === rule)?.name ?? name;
      const time = date.slice(11, 16) as ClockTime;
      const days = Math.max(1, Math.round((end.getTime() - start.getTime()) / (24 * MS_PER_HOUR)));
      return Array.from({ length: days }, (_, day): Holiday => ({
        date: addDays(date.slice(0, 10) as CalendarDate, day),
        closedFrom: day === 0 && time !== '00:00' ? time : null,
        name: { en: name, sv: sv.charAt(0).toUpperCase() + sv.slice(1) },
      }));
    });
  });
  const closedAllDay = new Set(holidays.filter(({ closedFrom }) => !closedFrom).map(({ date }) => date));
  return holidays.filter(
    ({ date, closedFrom }) => yearOf(date) === year && !(closedFrom && closedAllDay.has(date)),
  );
}
