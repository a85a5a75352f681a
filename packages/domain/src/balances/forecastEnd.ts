import { type Absence, holdsDates } from '../absence';
import { addDays, type CalendarDate, earlierDate, laterDate } from '../calendar';

export const FORECAST_YEARS = 3;

/** The last date for which balances are worked out, and on which leave can draw on one. */
export const lastForecastDate = (today: CalendarDate) => addDays(today, FORECAST_YEARS * 366);

/** Far enough to take in the next grant and all leave that draws on a balance. */
export function forecastEnd(absences: readonly Absence[], today: CalendarDate) {
  const ends = absences
    .filter((absence) => holdsDates(absence) && absence.type.draws !== 'none')
    .map(({ to }) => to);
  return earlierDate(ends.reduce(laterDate, addDays(today, 400)), lastForecastDate(today));
}
