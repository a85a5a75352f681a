import type { CalendarDate } from '../calendar';
import { type Terms, termsOn } from '../people';
import type { Facts } from './Facts';

/** A settled date keeps its holiday, unless back-dated terms have since given it another calendar. */
export function holidayAsSettled(
  facts: Pick<Facts, 'settled' | 'holidayOn'>,
  date: CalendarDate,
  terms: Terms,
) {
  const settlement = facts.settled.find(({ through }) => date <= through);
  return settlement && termsOn(settlement.employment, date).holidayCalendar === terms.holidayCalendar
    ? (settlement.holidays.find((holiday) => holiday.date === date) ?? null)
    : facts.holidayOn(date, terms);
}
