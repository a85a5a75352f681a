import { isDeepStrictEqual } from 'node:util';
import { workDatesReached } from '@hourwell/domain/absence';
import { type CalendarDate, datesIn, sharedDates } from '@hourwell/domain/calendar';
import type { Person } from '@hourwell/domain/people';
import { rangeOver } from '@hourwell/domain/schedule';
import { periodOf } from '@hourwell/domain/time-report';
import { sortBy } from 'es-toolkit';
import type { Context, Database, Transaction } from '../../server';
import { findAbsence, listAbsencesIn } from '../absence/absenceRepository';
import { reportsAround, reportsCorrecting } from '../time-report/loadTimesheet';
import {
  type AbsenceDay,
  absenceDaysOn,
  type ExportedAbsence,
  holdsWorkDate,
  linesOfDay,
} from './absenceLines';
import { loadSettledDays } from './loadSettledDays';
import { dropAbsenceDue, getExportedDays, putExportedDays } from './payrollRepository';

/** How far the person's time has gone to payroll: before this batch, and with it. */
interface Reach {
  before: CalendarDate | null;
  through: CalendarDate;
  /** The earlier dates on which this batch changes time or absence, and so what is left to any absence there. */
  corrected: CalendarDate[];
}

const isDue = ({ absence, days }: ExportedAbsence, date: CalendarDate, { corrected }: Reach) =>
  holdsWorkDate(absence, date) && (corrected.includes(date) || !days.some((day) => day.date === date));

function dueDates(each: ExportedAbsence, { balancesFrom }: Person, reach: Reach) {
  const reached = sharedDates(workDatesReached(each.absence), { from: balancesFrom, to: reach.through });
  return reached ? datesIn(reached).filter((date) => isDue(each, date, reach)) : [];
}

const cancelledDates = ({ absence, days }: ExportedAbsence) =>
  days.map(({ date }) => date).filter((date) => !holdsWorkDate(absence, date));

/** In the order of their ids, in which the balances too share a day between them. */
async function loadExported(db: Database, ids: string[]): Promise<ExportedAbsence[]> {
  const loaded = await Promise.all(
    [...new Set(ids)].sort().map((id) => Promise.all([findAbsence(db, id), getExportedDays(db, id)])),
  );
  return loaded.flatMap(([absence, days]) => (absence ? [{ absence, days }] : []));
}

/** The days that payroll has not been told of or that may have changed, as they now come out. */
async function dueDays(ctx: Context, person: Person, known: ExportedAbsence[], reach: Reach) {
  const dates = known.flatMap((each) => dueDates(each, person, reach));
  const reports = await reportsAround(ctx, person.id, dates);
  const [correcting, plans] = await Promise.all([
    reportsCorrecting(ctx, person.id, reports),
    Promise.all(reports.map((report) => loadSettledDays(ctx, person, periodOf(report)))),
  ]);
  const rows = [...reports, ...correcting].flatMap((report) =>
    report.periodEnd <= reach.through ? report.rows : [],
  );
  return plans
    .flat()
    .filter(({ counted }) => counted)
    .flatMap((day) =>
      absenceDaysOn(
        day,
        known.filter((each) => isDue(each, day.date, reach)).map(({ absence }) => absence),
        rows.filter(({ date }) => date === day.date),
        ctx.organisation,
      ),
    );
}

const notAmong = (others: AbsenceDay[]) => (day: AbsenceDay) =>
  !others.some((other) => isDeepStrictEqual(other, day));

/** The difference between these absences and what payroll has been told of them, as far as time is exported. */
export async function collectAbsence(
  ctx: Context & { db: Transaction },
  person: Person,
  absenceIds: string[],
  reach: Reach,
) {
  const { db } = ctx;
  const { before, through } = reach;
  const changed = (await loadExported(db, absenceIds))
    .flatMap((each) => [...dueDates(each, person, reach), ...cancelledDates(each)])
    .filter((date) => before !== null && date <= before);
  const corrected = [...reach.corrected, ...changed];
  const affected = corrected.length > 0 ? await listAbsencesIn(db, person.id, rangeOver(corrected)) : [];
  const known = await loadExported(db, [...absenceIds, ...affected.map(({ id }) => id)]);
  const due = await dueDays(ctx, person, known, { ...reach, corrected });

  const lines = known.flatMap(({ absence, days }) => {
    const current = due.filter((each) => each.absence === absence).map(({ day }) => day);
    const takenBack = days
      .filter(({ date }) => !holdsWorkDate(absence, date) || corrected.includes(date))
      .filter(notAmong(current));
    const added = current.filter(notAmong(days));
    if (takenBack.length + added.length > 0)
      putExportedDays(db, absence.id, [...days.filter((day) => !takenBack.includes(day)), ...added]);
    if (absence.to <= through || absence.status !== 'approved') dropAbsenceDue(db, absence.id);
    return [
      ...takenBack.map((day) => linesOfDay(absence, day, -1, true)),
      ...added.map((day) => linesOfDay(absence, day, 1, before !== null && day.date <= before)),
    ];
  });
  return {
    absence: sortBy(
      lines.map(({ absence }) => absence),
      ['date', 'days'],
    ),
    time: lines.flatMap(({ time }) => time),
  };
}
