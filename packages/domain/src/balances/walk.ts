import { holdsDates } from '../absence';
import { addDays, type CalendarDate, datesIn } from '../calendar';
import { periodAround, type Periods } from '../organisation';
import { groupByDate } from '../schedule';
import type { Book } from './Book';
import { bookAdjustment, bookOpenings } from './bookAdjustments';
import { bookCaps, bookLeaving, restartOvertime } from './bookEndings';
import { bookWorkday } from './bookWorkday';
import type { Facts } from './Facts';
import { holidayAsSettled } from './holidayAsSettled';
import type { Line, LineState } from './Line';
import { copyOf, emptyPosition, type Position } from './Position';
import { NO_ABSENCE, tallyDate } from './vacation/absenceTally';
import { grantDays, startLeaveYear } from './vacation/grants';
import { lapseDays } from './vacation/lots';
import { type Viewpoint, type Workday, workdays } from './workdays';

export interface Walk {
  /** In date order, each on its own date, settled dates too. */
  lines: Line[];
  days: Map<CalendarDate, Workday>;
  /** Kept for `asOf` and for the end of each period up to it. */
  positionOn(date: CalendarDate): Position;
}

// Where two records meet on one date, their ids decide the order, and not the order of entry.
const byId = (a: { id: string }, b: { id: string }) => Number(a.id > b.id) - Number(a.id < b.id);

function bookMorning(book: Book) {
  const { date, facts, policy, position } = book;
  const goesLive = date === facts.person.balancesFrom;
  const startsYear = date.endsWith(policy.vacation.yearStart);
  lapseDays(book);
  if (startsYear) startLeaveYear(book);
  if (goesLive) bookOpenings(book);
  grantDays(book);
  const absent = goesLive ? facts.absentBefore : startsYear ? NO_ABSENCE : position.absent;
  position.absent = tallyDate(absent, date, facts.absences);
}

/** Books one date after another, from the facts' start to `until`. */
export function walk(given: Facts, until: CalendarDate, periods: Periods, view: Viewpoint): Walk {
  const { asOf, rules, withPending } = view;
  const facts: Facts = {
    ...given,
    holidayOn: (date, terms) => holidayAsSettled(given, date, terms),
    absences: given.absences.filter(holdsDates).sort(byId),
    adjustments: [...given.adjustments].sort(byId),
  };
  const { person, start } = facts;
  const from =
    start && start.through >= person.balancesFrom ? addDays(start.through, 1) : person.balancesFrom;
  const opening = start?.closing ?? emptyPosition();
  const days = workdays(facts, { from, to: until }, view);
  const adjustments = groupByDate(facts.adjustments);
  const positions = new Map<CalendarDate, Position>();
  const book: Book = {
    facts,
    rules,
    date: addDays(from, -1),
    yesterday: from,
    policy: rules.policyOn(from),
    calendarState: 'settled',
    position: copyOf(opening),
    lines: [],
  };

  function capState(date: CalendarDate): LineState {
    const approved = facts.reports.some(
      ({ periodEnd, status }) => periodEnd === date && status === 'approved',
    );
    if (approved && date <= asOf) return 'settled';
    return date < asOf ? 'provisional' : 'projected';
  }

  function bookDate(date: CalendarDate, endsPeriod: boolean) {
    const [day, adjusted = []] = [days.get(date), adjustments.get(date)];
    bookMorning(book);
    for (const adjustment of adjusted)
      if (adjustment.kind === 'correction' || adjustment.kind === 'payout') bookAdjustment(book, adjustment);
    if (day) bookWorkday(book, day, withPending);
    if (endsPeriod) bookCaps(book, capState(date));
    for (const adjustment of adjusted)
      if (adjustment.kind === 'reconciliation') bookAdjustment(book, adjustment);
    if (date === person.left) bookLeaving(book);
  }

  let periodEnd = periodAround(from, periods).to;
  for (const date of datesIn({ from, to: until })) {
    if (date > periodEnd) periodEnd = periodAround(date, periods).to;
    book.yesterday = book.date;
    book.date = date;
    book.policy = rules.policyOn(date);
    book.calendarState = date <= asOf ? 'settled' : 'projected';
    restartOvertime(book);
    if (person.left === null || date <= person.left) bookDate(date, date === periodEnd);
    if (date === asOf || (date === periodEnd && date < asOf)) positions.set(date, copyOf(book.position));
  }
  return { lines: book.lines, days, positionOn: (date) => positions.get(date) ?? opening };
}
