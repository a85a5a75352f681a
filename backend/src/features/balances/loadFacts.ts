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
  laterDate,
  monthAround,
  sharedDates,
} from '@hourwell/domain/calendar';
import { periodAround, periodsIn } from '@hourwell/domain/organisation';
import { type Person, termsOn } from '@hourwell/domain/people';
import type { Context } from '../../server';
import { listAbsencesFrom } from '../absence/absenceRepository';
import { loadHolidays } from '../holidays/loadHolidays';
import { getPunchState } from '../punch/punchRepository';
import { readRoster } from '../schedule/rosterRepository';
import { readReportsFrom } from '../time-report/reportRepository';
import {
  findSettlement,
  findSettlements,
  getAccount,
  getPayrollFigures,
  listAdjustmentsFrom,
} from './balanceRepository';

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

/** Reads from the last settlement on, or from the last one before a back-dated change. */
export async function loadFacts(
  ctx: Context,
  person: Person,
  { candidate, changedDates = [] }: Reach = {},
): Promise<Facts> {
  const { db, organisation, today } = ctx;
  const [{ last, changedFrom, importsSettled }, figures, punch] = await Promise.all([
    getAccount(db, person.id),
    getPayrollFigures(db, person.id),
    getPunchState(db, person.id),
  ]);
  const changed = [
    ...changedDates,
    ...figures.importedDates.slice(importsSettled),
    ...(changedFrom ? [changedFrom] : []),
    ...(candidate ? [workDatesReached(candidate).from] : []),
  ];
  const replayDate = last && replayFrom(last, person, changed, organisation);
  const from = periodAround(
    replayDate ?? (last ? addDays(last.through, 1) : person.balancesFrom),
    organisation.periods,
  ).from;
  const replayedEnds = last
    ? periodsIn({ from, to: last.through }, organisation.periods).map(({ to }) => to)
    : [];
  const monthEnd = monthAround(laterDate(today, last?.through ?? today)).to;

  const [start, settled, reports, roster, absences, adjustments, holidayOn] = await Promise.all([
    replayDate ? findSettlement(db, person.id, addDays(from, -1)) : last,
    findSettlements(db, person.id, replayedEnds),
    readReportsFrom(db, person.id, from),
    readRoster(db, person.id, { from, to: monthEnd }),
    listAbsencesFrom(db, person.id, from),
    figures.importedDates.some((date) => date >= from) ? listAdjustmentsFrom(db, person.id, from) : [],
    loadHolidays(ctx, person, { from, to: lastForecastDate(today) }),
  ]);

  const earlier = last
    ? datesReachedBack({ person, reports, absences }, last.through).filter(
        (date) => date < from && !changedDates.includes(date),
      )
    : [];
  if (earlier.length > 0)
    return loadFacts(ctx, person, { candidate, changedDates: [...changedDates, ...earlier] });

  const rosterAhead = await readRosterAhead(
    ctx,
    person,
    addDays(monthEnd, 1),
    candidate ? [...absences, candidate] : absences,
  );
  return {
    person,
    start,
    settled,
    reports,
    roster: [...roster, ...rosterAhead],
    holidayOn,
    absences,
    adjustments: [...figures.openings, ...adjustments],
    absentBefore: organisation.absence.types.reduce(
      (tally, type) => withDaysAway(tally, type, figures.absentBefore[type.id] ?? 0),
      NO_ABSENCE,
    ),
    punchedInAt: punch?.type === 'in' ? punch.at : null,
  };
}
