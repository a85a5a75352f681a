import { policyNames } from '@hourwell/domain/balances';
import type { CalendarDate } from '@hourwell/domain/calendar';
import { calendarNames } from '@hourwell/domain/holidays';
import { minutes, MINUTES_PER_DAY, sumMinutes } from '@hourwell/domain/minutes';
import type { Organisation } from '@hourwell/domain/organisation';
import type { PatternDay, Terms, WeeklyPattern } from '@hourwell/domain/people';
import { clockSpan } from '@hourwell/domain/schedule';
import type { PersonRow } from './peopleColumns';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;
const WORKING_TIME = [...WEEKDAYS, 'daysPerWeek', 'hoursPerWeek'] as const;
/** Longer than this, `9-5` is far likelier to mean the afternoon than the next morning. */
const LONGEST_NIGHT = 16 * 60;

const lengthOf = (day: PatternDay) => clockSpan(day).to - clockSpan(day).from;

function patternOf(row: PersonRow): WeeklyPattern | null {
  const pattern = WEEKDAYS.map((weekday) => {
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

function workingTimeOf(row: PersonRow): Pick<Terms, 'pattern' | 'daysPerWeek' | 'minutesPerWeek'> {
  const pattern = patternOf(row);
  const workdays = pattern?.filter((day) => day !== null) ?? [];
  for (const name of ['daysPerWeek', 'hoursPerWeek'] as const)
    if (!pattern && row[name] === null)
      row.error(name, 'Needed for rostered staff, who have no hours under the weekdays');
  const minutesPerWeek =
    row.hoursPerWeek ?? sumMinutes(workdays.map((day) => lengthOf(day) - day.breakMinutes));
  if (row.hoursPerWeek !== null && (minutesPerWeek <= 0 || minutesPerWeek > 7 * MINUTES_PER_DAY))
    row.error('hoursPerWeek', 'Must be more than 0 and at most 168');
  return { pattern, daysPerWeek: row.daysPerWeek ?? workdays.length, minutesPerWeek };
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
  const { pattern, daysPerWeek, minutesPerWeek } =
    inForce && !WORKING_TIME.some(row.has) ? inForce : workingTimeOf(row);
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
    pattern,
    daysPerWeek,
    minutesPerWeek,
  };
}
