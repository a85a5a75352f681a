import { workDatesReached } from '@hourwell/domain/absence';
import { type CalendarDate, datesIn, sharedDates } from '@hourwell/domain/calendar';
import { periodAround } from '@hourwell/domain/organisation';
import type { Person } from '@hourwell/domain/people';
import type { Context, Transaction } from '../../server';
import { findAbsence } from '../absence/absenceRepository';
import { loadPlan } from '../schedule/loadPlan';
import { getReport } from '../time-report/reportRepository';
import { absenceDaysOn, type ExportedAbsence, holdsWorkDate, linesOfDay } from './absenceLines';
import { dropAbsenceDue, getExportedDays, putExportedDays } from './payrollRepository';

/** How far the person's time has gone to payroll: before this batch, and with it. */
export interface Reach {
  before: CalendarDate | null;
  through: CalendarDate;
}

const isUntold = ({ absence, days }: ExportedAbsence, date: CalendarDate) =>
  holdsWorkDate(absence, date) && !days.some((day) => day.date === date);

async function untoldDays(ctx: Context, person: Person, known: ExportedAbsence[], through: CalendarDate) {
  const dates = known.flatMap((each) => {
    const reached = sharedDates(workDatesReached(each.absence), { from: person.balancesFrom, to: through });
    return reached ? datesIn(reached).filter((date) => isUntold(each, date)) : [];
  });
  const periods = new Map(
    dates.map((date) => periodAround(date, ctx.organisation.periods)).map((period) => [period.from, period]),
  );

  const found = await Promise.all(
    [...periods.values()].map(async (period) => {
      const [plan, report] = await Promise.all([
        loadPlan(ctx, person, period),
        getReport(ctx.db, person.id, period),
      ]);
      return plan
        .filter(({ counted }) => counted)
        .flatMap((day) =>
          absenceDaysOn(
            day,
            known.filter((each) => isUntold(each, day.date)).map(({ absence }) => absence),
            report.rows.filter(({ date }) => date === day.date),
            ctx.organisation,
          ),
        );
    }),
  );
  return found.flat();
}

/** The difference between these absences and what payroll has been told of them, as far as time is exported. */
export async function collectAbsence(
  ctx: Context & { db: Transaction },
  person: Person,
  absenceIds: string[],
  { before, through }: Reach,
) {
  const { db } = ctx;
  const loaded = await Promise.all(
    absenceIds.map((id) => Promise.all([findAbsence(db, id), getExportedDays(db, id)])),
  );
  const known = loaded.flatMap(([absence, days]) => (absence ? [{ absence, days }] : []));
  const untold = await untoldDays(ctx, person, known, through);

  const lines = known.flatMap(({ absence, days }) => {
    const takenBack = days.filter(({ date }) => !holdsWorkDate(absence, date));
    const added = untold.filter((each) => each.absence === absence).map(({ day }) => day);
    if (takenBack.length + added.length > 0)
      putExportedDays(db, absence.id, [...days.filter((day) => !takenBack.includes(day)), ...added]);
    if (absence.to <= through || absence.status !== 'approved') dropAbsenceDue(db, absence.id);
    return [
      ...takenBack.map((day) => linesOfDay(absence, day, -1, true)),
      ...added.map((day) => linesOfDay(absence, day, 1, before !== null && day.date <= before)),
    ];
  });
  return {
    absence: lines
      .map(({ absence }) => absence)
      .sort((a, b) => a.date.localeCompare(b.date) || a.days - b.days),
    time: lines.flatMap(({ time }) => time),
  };
}
