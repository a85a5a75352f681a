import { isDeepStrictEqual } from 'node:util';
import { policyNames } from '@hourwell/domain/balances';
import type { CalendarDate } from '@hourwell/domain/calendar';
import { calendarNames } from '@hourwell/domain/holidays';
import { minutes, MINUTES_PER_DAY, sumMinutes } from '@hourwell/domain/minutes';
import type { Organisation } from '@hourwell/domain/organisation';
import type { PatternDay, Terms, WeeklyPattern } from '@hourwell/domain/people';
import { clockSpan } from '@hourwell/domain/schedule';
import type { PersonRow } from './peopleColumns';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;
/** Longer than this, `9-5` is far likelier to mean the afternoon than the next morning. */
const LONGEST_NIGHT = 16 * 60;

const lengthOf = (day: PatternDay) => clockSpan(day).to - clockSpan(day).from;

function patternOf(row: PersonRow, inForce: Terms | undefined): WeeklyPattern | null {
  const pattern = WEEKDAYS.map((weekday, index) => {
    if (!row.has(weekday)) return inForce?.pattern?.[index] ?? null;
    const cell = row[weekday];
    if (!cell || cell === 'off') return null;
    const day = { ...cell, breakMinutes: cell.breakMinutes ?? row.break ?? minutes(0) };
    if (day.breakMinutes >= lengthOf(day)) row.error(weekday, 'The break is as long as the day');
    if (day.end < day.start && lengthOf(day) > LONGEST_NIGHT)
      row.error(weekday, `${day.start} to ${day.end} is more than 16 hours; use the 24-hour clock`);
    return day;
  });
  return pattern.some(Boolean) ? pattern : null;
}

type WorkingTime = Pick<Terms, 'pattern' | 'daysPerWeek' | 'minutesPerWeek'>;

function weekOf(pattern: WeeklyPattern | null): WorkingTime {
  const workdays = pattern?.filter((day) => day !== null) ?? [];
  const minutesPerWeek = sumMinutes(workdays.map((day) => lengthOf(day) - day.breakMinutes));
  return { pattern, daysPerWeek: workdays.length, minutesPerWeek };
}

function workingTimeOf(row: PersonRow, inForce: Terms | undefined): WorkingTime {
  const pattern = patternOf(row, inForce);
  if (pattern && row.break !== null && !WEEKDAYS.some(row.has))
    row.error('break', 'Give the hours under the weekdays too');

  function whenEmpty(name: 'daysPerWeek' | 'hoursPerWeek') {
    if (inForce && !row.has(name) && isDeepStrictEqual(pattern, inForce.pattern)) return inForce;
    if (!pattern) row.error(name, 'Needed for rostered staff, who have no hours under the weekdays');
    return weekOf(pattern);
  }
  const daysPerWeek = row.daysPerWeek ?? whenEmpty('daysPerWeek').daysPerWeek;
  const minutesPerWeek = row.hoursPerWeek ?? whenEmpty('hoursPerWeek').minutesPerWeek;
  if (row.hoursPerWeek !== null && (minutesPerWeek <= 0 || minutesPerWeek > 7 * MINUTES_PER_DAY))
    row.error('hoursPerWeek', 'Must be more than 0 and at most 168');
  return { pattern, daysPerWeek, minutesPerWeek };
}

function nameAmong(row: PersonRow, column: 'policy' | 'holidayCalendar', names: string[]) {
  const typed = row[column];
  const name = names.find((known) => known.toLowerCase() === typed?.toLowerCase()) ?? null;
  if (typed && !name)
    row.error(column, `“${typed}” is not in the settings, which have: ${names.join(', ') || 'none'}`);
  return name;
}

/** What the file has no column for stays as in the terms in force. */
export function termsFromRow(
  row: PersonRow,
  from: CalendarDate,
  inForce: Terms | undefined,
  settings: Organisation,
): Terms {
  return {
    from,
    reportingMode: row.reportingMode,
    policy: row.has('policy')
      ? nameAmong(row, 'policy', policyNames(settings.balances))
      : (inForce?.policy ?? null),
    holidayCalendar: row.has('holidayCalendar')
      ? nameAmong(row, 'holidayCalendar', calendarNames(settings.holidays))
      : (inForce?.holidayCalendar ?? null),
    annualDays: row.has('annualDays') ? row.annualDays : (inForce?.annualDays ?? null),
    ...workingTimeOf(row, inForce),
  };
}
