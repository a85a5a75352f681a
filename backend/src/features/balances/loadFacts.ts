import { type Absence, workDatesReached } from '@hourwell/domain/absence';
import {
  type Facts,
  isRosteredLeave,
  lastForecastDate,
  NO_ABSENCE,
  replayFrom,
  withDaysAway,
} from '@hourwell/domain/balances';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  monthAround,
  sharedDates,
} from '@hourwell/domain/calendar';
import { periodAround, periodsIn } from '@hourwell/domain/organisation';
import { type Person, termsOn } from '@hourwell/domain/people';
import { openPeriodFor } from '@hourwell/domain/time-report';
import { difference } from 'es-toolkit';
import type { Context } from '../../server';
import { listAbsencesFrom } from '../absence/absenceRepository';
import { loadHolidays } from '../holidays/loadHolidays';
import { getPunchState } from '../punch/punchRepository';
import { readRoster } from '../schedule/rosterRepository';
import { getProgress, getReport } from '../time-report/reportRepository';
import {
  findSettlement,
  findSettlements,
  getAccount,
  getPayrollFigures,
  listAdjustmentsFrom,
} from './balanceRepository';
import { spentOpenings, unlessHiredAgain } from './earlierEmployment';
import { readAhead } from './readAhead';

/** The shifts ahead that leave will be charged by. For rostered staff, also enough to see where the roster ends. */
async function readRosterAhead(
  { db, today }: Context,
  person: Person,
  from: CalendarDate,
  absences: readonly Absence[],
) {
  const months = absences
    .filter(({ type }) => type.draws !== 'none')
    .map(workDatesReached)
    .map((dates) => (termsOn(person, dates.to).pattern ? dates : { ...dates, to: addDays(dates.to, 28) }))
    .flatMap((dates) => sharedDates(dates, { from, to: lastForecastDate(today) }) ?? [])
    .flatMap((dates) => periodsIn(dates, { every: 'month' }));
  const distinct = new Map<string, DateRange>(months.map((month) => [month.from, month]));
  return (await Promise.all([...distinct.values()].map((month) => readRoster(db, person.id, month)))).flat();
}

/** Time that turned up late stands on an open report under its own date, and rostered leave is costed as a whole. */
const datesReachedBack = (
  { person, reports, absences }: Pick<Facts, 'person' | 'reports' | 'absences'>,
  settledThrough: CalendarDate,
) => [
  ...reports
    .filter(({ periodEnd }) => periodEnd > settledThrough)
    .flatMap(({ rows }) => rows.map(({ date }) => date)),
  ...absences
    .filter((absence) => isRosteredLeave(absence, person))
    .map((absence) => workDatesReached(absence).from),
];

interface Reach {
  /** An application that is not stored as it stands here, and whose dates must be known too. */
  candidate?: Absence;
  /** Settled dates to work out anew. */
  changedDates?: CalendarDate[];
}

/** Finds the date from which everything else is needed. */
async function loadBearings(
  { db, organisation, today }: Context,
  person: Person,
  { candidate, changedDates = [] }: Reach,
) {
  const { periods } = organisation;
  const [account, figures, punch, progress] = await Promise.all([
    getAccount(db, person.id),
    getPayrollFigures(db, person.id),
    getPunchState(db, person.id),
    getProgress(db, person.id),
  ]);
  const { changedFrom, importsSettled } = account;
  const last = unlessHiredAgain(account.last, person);
  const changed = [
    ...changedDates,
    ...figures.importedDates.slice(importsSettled),
    ...(changedFrom ? [changedFrom] : []),
    ...(candidate ? [workDatesReached(candidate).from] : []),
  ];
  const replayDate = last && replayFrom(last, person, changed, organisation);
  const { from } = periodAround(
    replayDate ?? (last ? addDays(last.through, 1) : person.balancesFrom),
    periods,
  );
  const absences = await listAbsencesFrom(db, person.id, from);
  return { from, reportsEnd: openPeriodFor(today, progress, periods).to, last, figures, punch, absences };
}

/** Reads from the last settlement on, or from the last one before a back-dated change. */
export async function loadFacts(given: Context, person: Person, reach: Reach = {}): Promise<Facts> {
  const ctx = await readAhead(given, person.id);
  const { db, organisation, today } = ctx;
  const { candidate, changedDates = [] } = reach;
  const { from, reportsEnd, last, figures, punch, absences } = await loadBearings(ctx, person, reach);
  const replayedEnds = last
    ? periodsIn({ from, to: last.through }, organisation.periods).map(({ to }) => to)
    : [];
  // Today's period can be approved early, and can reach into next month.
  const monthEnd = monthAround(periodAround(today, organisation.periods).to).to;

  const [start, settled, reports, roster, rosterAhead, adjustments, spent, holidayOn] = await Promise.all([
    replayedEnds.length > 0 ? findSettlement(db, person.id, addDays(from, -1)) : last,
    findSettlements(db, person.id, replayedEnds),
    Promise.all(
      periodsIn({ from, to: reportsEnd }, organisation.periods).map((period) =>
        getReport(db, person.id, period),
      ),
    ),
    readRoster(db, person.id, { from, to: monthEnd }),
    readRosterAhead(ctx, person, addDays(monthEnd, 1), candidate ? [...absences, candidate] : absences),
    listAdjustmentsFrom(db, person.id, from),
    spentOpenings(ctx, person, figures.openings),
    loadHolidays(ctx, person, { from, to: lastForecastDate(today) }),
  ]);

  const reached = last ? datesReachedBack({ person, reports, absences }, last.through) : [];
  const earlier = reached.filter((date) => date < from && !changedDates.includes(date));
  if (earlier.length > 0)
    return loadFacts(ctx, person, { candidate, changedDates: [...changedDates, ...earlier] });

  const daysAway = person.hired < person.balancesFrom ? figures.absentBefore : {};
  return {
    person,
    start: unlessHiredAgain(start, person),
    settled,
    reports,
    roster: [...roster, ...rosterAhead],
    holidayOn,
    absences,
    adjustments: [...difference(figures.openings, spent), ...adjustments],
    absentBefore: organisation.absence.types.reduce(
      (tally, type) => withDaysAway(tally, type, daysAway[type.id] ?? 0),
      NO_ABSENCE,
    ),
    punchedInAt: punch?.type === 'in' ? punch.at : null,
  };
}
