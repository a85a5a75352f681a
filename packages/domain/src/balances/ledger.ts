import { workDatesReached } from '../absence';
import { type CalendarDate, dateAt, type Instant, laterDate } from '../calendar';
import { plus } from './Amount';
import { differences, lastCheckpoint, unsettledLines } from './differences';
import type { Employment, Facts } from './Facts';
import { hasHappened, type Line, linesOf, sumLines, type Totals, totalsBy } from './Line';
import { emptyPosition, type Position, totalsOf } from './Position';
import { type LedgerSettings, type Rules, rulesFor } from './Rules';
import { walk } from './walk';
import type { Workday } from './workdays';

export interface Ledger {
  person: Employment;
  rules: Rules;
  /** Today, or the end of a period that was approved in advance. */
  asOf: CalendarDate;
  settledThrough: CalendarDate | null;
  /** The sum of the settlements' lines. */
  broughtForward: Totals;
  /** What has happened since. With `broughtForward` it makes `totals`. */
  lines: Line[];
  totals: Totals;
  /** Pending, booked and projected lines, in date order. */
  forecast: Line[];
  position: Position;
  days: Workday[];
  /** Every line on its own date, with pending applications granted: what a floor is checked against. */
  course: { opening: Totals; lines: Line[] };
}

/** What follows from worked time waits for the next approval. Payroll's word and decided leave do not. */
const correctionState = ({ reason }: Line) =>
  ['workday', 'hours', 'cap', 'overflow'].includes(reason.kind) ? 'provisional' : 'settled';

/** One person's balances at `now`, and their forecast up to `until`. */
export function ledger(facts: Facts, settings: LedgerSettings, now: Instant, until: CalendarDate): Ledger {
  const { zone, periods } = settings;
  const last = lastCheckpoint(facts);
  const today = dateAt(now, zone);
  const asOf = laterDate(today, last?.through ?? today);
  const rules = rulesFor(facts.person, settings, facts.settled);
  const view = { now, asOf, zone, rules };

  const granted = walk(facts, laterDate(until, asOf), periods, { ...view, withPending: true });
  // A pending application for days gone by can alter what lapsed since, so the past is booked without it too.
  const waitsForPast = facts.absences.some(
    (absence) => absence.status === 'pending' && workDatesReached(absence).from <= asOf,
  );
  const actual = waitsForPast ? walk(facts, asOf, periods, { ...view, withPending: false }) : granted;
  const happened = actual.lines.filter(hasHappened);
  const isAhead = ({ date, state }: Line) => date > asOf || state === 'projected';
  const waiting = waitsForPast
    ? differences(
        happened,
        granted.lines.filter((line) => !isAhead(line)),
      )
    : [];

  const broughtForward = last?.totals ?? totalsBy(() => 0);
  const lines = unsettledLines(facts, happened, correctionState);
  return {
    person: facts.person,
    rules,
    asOf,
    settledThrough: last?.through ?? null,
    broughtForward,
    lines,
    totals: totalsBy((balance) => plus(broughtForward[balance], sumLines(linesOf(lines, balance)))),
    forecast: [
      ...waiting.map((line): Line => ({
        ...line,
        state: 'pending',
        corrects: line.corrects?.was ? line.corrects : null,
      })),
      ...granted.lines.filter(isAhead),
    ],
    position: actual.positionOn(asOf),
    days: [...granted.days.values()],
    course: { opening: totalsOf(facts.start?.closing ?? emptyPosition()), lines: granted.lines },
  };
}
