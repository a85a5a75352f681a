import { calendarDate, clockTime } from '../calendar';
import { minutes } from '../minutes';
import type { Terms } from '../people';
import type { ScheduleFacts } from './planDays';
import { nthShiftId, type Shift } from './Shift';

const OFFICE_DAY = { start: clockTime('08:00'), end: clockTime('17:00'), breakMinutes: minutes(60) };
const HIRED = calendarDate('2020-01-01');

/** Works Monday to Friday, 08:00–17:00 with an hour's lunch, unless `terms` say otherwise. */
export const officeWorker = (terms: Partial<Terms> = {}): ScheduleFacts['person'] => ({
  hired: HIRED,
  left: null,
  balancesFrom: HIRED,
  terms: [
    {
      from: HIRED,
      policy: null,
      reportingMode: 'day',
      holidayCalendar: null,
      pattern: [OFFICE_DAY, OFFICE_DAY, OFFICE_DAY, OFFICE_DAY, OFFICE_DAY, null, null],
      daysPerWeek: 5,
      minutesPerWeek: minutes(2400),
      annualDays: null,
      ...terms,
    },
  ],
});

export const shiftOn = (date: string, start: string, end: string, more: Partial<Shift> = {}): Shift => ({
  id: nthShiftId(calendarDate(date), 0),
  date: calendarDate(date),
  start: clockTime(start),
  end: clockTime(end),
  breakMinutes: minutes(0),
  breakStart: null,
  location: '',
  open: false,
  ...more,
});
