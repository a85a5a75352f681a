import type { ScheduleDay } from '@hourwell/api/schedule';
import type { DateRange } from '@hourwell/domain/calendar';
import type { Person } from '@hourwell/domain/people';
import { planDays } from '@hourwell/domain/schedule';
import { absencesOn, sheetAbsence } from '@hourwell/domain/time-report';
import type { Context } from '../../server';
import { listAbsencesIn } from '../absence/absenceRepository';
import { loadHolidays } from '../holidays/loadHolidays';
import { readRoster } from './rosterRepository';

export async function loadPlan(ctx: Context, person: Person, range: DateRange) {
  const [roster, holidayOn] = await Promise.all([
    readRoster(ctx.db, person.id, range),
    loadHolidays(ctx, person, range),
  ]);
  return planDays(range, { person, roster, holidayOn });
}

/** The planned days, each with the absence that covers it. */
export async function loadSchedule(ctx: Context, person: Person, range: DateRange): Promise<ScheduleDay[]> {
  const [days, found] = await Promise.all([
    loadPlan(ctx, person, range),
    listAbsencesIn(ctx.db, person.id, range),
  ]);
  const absences = found.map(sheetAbsence);
  return days.map((day) => ({ ...day, absences: absencesOn(day, absences) }));
}
