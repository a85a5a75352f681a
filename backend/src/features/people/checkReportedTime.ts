import { addDays, type CalendarDate, datesIn } from '@hourwell/domain/calendar';
import { periodAfter, periodAround, periodsIn } from '@hourwell/domain/organisation';
import { isEmployedOn, type Person, termsOn } from '@hourwell/domain/people';
import { isEditable, ORDINARY, periodOf, type TimeReport } from '@hourwell/domain/time-report';
import type { ImportContext } from '../../server';
import { hasUnexportedTime } from '../payroll/hasUnexportedTime';
import { lockedOutLines } from '../payroll/lockedOutLines';
import { unreportedPeriods } from '../payroll/unreportedPeriods';
import { getReport, listUnapprovedReports } from '../time-report/reportRepository';
import type { PersonRow } from './peopleColumns';

/** A period before the new first day whose time, or whose leaver's balances, would never reach payroll. */
async function periodLeftBehind(ctx: ImportContext, known: Person, { id, hired, balancesFrom }: Person) {
  const [owed] =
    known.left && known.left < hired ? await unreportedPeriods(ctx, known, addDays(hired, -1)) : [];
  const waiting = (await listUnapprovedReports(ctx.db, id)).find(
    ({ periodEnd, status, rows }) =>
      periodEnd < balancesFrom &&
      periodEnd >= known.balancesFrom &&
      (status === 'submitted' || rows.some(({ date }) => date < hired)),
  );
  return owed ?? (waiting && periodOf(waiting));
}

/** Time before a person's first counted day is no longer seen, so it must have reached payroll before that day moves. */
async function checkStart(ctx: ImportContext, row: PersonRow, known: Person, person: Person) {
  if (known.balancesFrom === person.balancesFrom) return;
  const move = `Time would count from ${person.balancesFrom} instead of ${known.balancesFrom}`;
  const name = row.balancesFrom ? 'balancesFrom' : 'hired';
  const [isUnexported, open] = await Promise.all([
    hasUnexportedTime(ctx.db, person.id),
    periodLeftBehind(ctx, known, person),
  ]);
  if (open)
    row.error(name, `${move}; have the report for ${open.from} to ${open.to} approved and exported first`);
  else if (isUnexported) row.error(name, `${move}; export the approved time first`);
  else row.warn(name, `${move}, which changes the balances`);
}

/** In discrepancy mode an empty day is worked and an ordinary row adds to it. In the others the rows are the day. */
const datesBoundToMode = (report: TimeReport) => [
  ...(isEditable(report) ? [] : datesIn(periodOf(report))),
  ...report.rows.flatMap((row) => (row.timeCode === ORDINARY && !row.replacesShiftId ? row.date : [])),
];

async function checkMode(
  { db, organisation: { periods }, today }: ImportContext,
  row: PersonRow,
  known: Person,
  person: Person,
) {
  const byDeviation = (as: Person, date: CalendarDate) => termsOn(as, date).reportingMode === 'discrepancy';
  const changesOn = (date: CalendarDate) =>
    date >= person.balancesFrom &&
    isEmployedOn(known, date) &&
    byDeviation(known, date) !== byDeviation(person, date);
  const starts = [known, person].flatMap(({ balancesFrom, terms }) => [
    balancesFrom,
    ...terms.map(({ from }) => from),
  ]);
  const [from] = starts.filter(changesOn).sort();
  if (!from) return;

  const { to } = periodAfter(periodAround(today, periods), periods);
  const reports = await Promise.all(
    periodsIn({ from, to }, periods).map((period) => getReport(db, person.id, period)),
  );
  const last = reports.flatMap(datesBoundToMode).filter(changesOn).sort().at(-1);
  if (last)
    row.error(
      'reportingMode',
      `Time is reported for ${last} in the present mode; give a later date in Terms from`,
    );
}

/** Never an error, since locking someone out must not have to wait. */
async function checkLockOut(ctx: ImportContext, row: PersonRow, known: Person, person: Person) {
  if (known.active && (await lockedOutLines(ctx, person)).length > 0)
    row.warn(
      'active',
      `${person.name} has time or claims that are not submitted; the export lists them in locked-out.csv`,
    );
}

/** Checks a change to a person against what they have already entered. */
export async function checkReportedTime(ctx: ImportContext, row: PersonRow, known?: Person, person?: Person) {
  if (known && person)
    await Promise.all([checkStart, checkMode, checkLockOut].map((check) => check(ctx, row, known, person)));
}
