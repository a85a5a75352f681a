import { parseClockTime } from '@hourwell/domain/calendar';
import { minutes } from '@hourwell/domain/minutes';
import { REPORTING_MODES, ROLES } from '@hourwell/domain/people';
import { z } from 'zod';
import { EMPLOYEE_NUMBER } from '../../importing/column';
import { column, type Row } from '../../server';
import { personIdOf, withoutDecimal } from './personIdOf';

/** With the company identifier, the id must fit in Firebase's 128 characters for a uid. */
const MAX_ID_LENGTH = 60;
/** What is left of a long number once Excel has saved it. */
const ROUNDED_BY_EXCEL = /^\d[.,]?\d*e\+\d+$/i;

const employeeNumber = column.custom('an employee number', (text) =>
  personIdOf(text).length <= MAX_ID_LENGTH && !ROUNDED_BY_EXCEL.test(text) ? withoutDecimal(text) : null,
);

const workday = column
  .custom('working hours such as 08:00-17:00, or 08:00-17:00 45 with the minutes of the break', (text) => {
    if (/^([-–0]|off|ledig)$/i.test(text)) return 'off' as const;
    const [, from = '', to = '', pause] =
      /^([^-–—]+)[-–—] ?([\d:.]+(?: ?[ap]m)?)(?:[ (/]+(\d{1,3})(?: ?min)?\)?)?$/i.exec(text) ?? [];
    const [start, end] = [parseClockTime(from), parseClockTime(to)];
    return start && end && { start, end, breakMinutes: pause ? minutes(Number(pause)) : null };
  })
  .optional();

export const peopleColumns = {
  employeeNumber: employeeNumber.alias(...EMPLOYEE_NUMBER),
  name: column.text(100).alias('Namn'),
  email: column
    .custom(
      'an e-mail address',
      (text) => z.email({ pattern: z.regexes.unicodeEmail }).safeParse(text.toLowerCase()).data,
    )
    .optional()
    .alias('E-mail address', 'E-post', 'E-postadress'),
  role: column
    .choice(ROLES, { manager: 'admin', chef: 'admin', anställd: 'employee' })
    .optional()
    .alias('Roll'),
  manager: employeeNumber.optional().alias('Chef'),
  active: column.yesNo().optional().alias('Aktiv'),
  hired: column.date().alias('Anställd', 'Anställningsdatum'),
  left: column.date().optional().alias('Slutat', 'Slutdatum'),
  balancesFrom: column.date().optional().alias('Saldon från'),
  termsFrom: column.date().optional().alias('Villkor från'),
  reportingMode: column
    .choice(REPORTING_MODES, { dag: 'day', avvikelse: 'discrepancy' })
    .alias('Rapportering'),
  policy: column.text(40).optional().alias('Avtal'),
  holidayCalendar: column.text(40).optional().alias('Helgkalender'),
  monday: workday.alias('Mon', 'Måndag', 'Mån'),
  tuesday: workday.alias('Tue', 'Tisdag', 'Tis'),
  wednesday: workday.alias('Wed', 'Onsdag', 'Ons'),
  thursday: workday.alias('Thu', 'Torsdag', 'Tor', 'Tors'),
  friday: workday.alias('Fri', 'Fredag', 'Fre'),
  saturday: workday.alias('Sat', 'Lördag', 'Lör'),
  sunday: workday.alias('Sun', 'Söndag', 'Sön'),
  break: column.minutes().optional().alias('Break minutes', 'Rast'),
  daysPerWeek: column.number(0.1, 7).optional().alias('Dagar per vecka'),
  hoursPerWeek: column.hours().optional().alias('Timmar per vecka'),
  annualDays: column.number(0, 366).optional().alias('Vacation days', 'Semesterdagar'),
};

export type PersonRow = Row<typeof peopleColumns>;
