import { addDays, type CalendarDate, datesIn, type Instant, laterDate } from '../calendar';
import { periodAround } from '../organisation';
import { termsOn } from '../people';
import { lastCheckpoint, unsettledLines } from './differences';
import type { Facts } from './Facts';
import { totalsOf } from './Position';
import { type LedgerSettings, rulesFor } from './Rules';
import type { Settlement } from './Settlement';
import { walk } from './walk';

/** Periods settle in date order, so one that is approved waits for those before it. */
function endsOfApprovedRun(facts: Facts, from: CalendarDate, settings: LedgerSettings): CalendarDate[] {
  const { to } = periodAround(from, settings.periods);
  const isApproved = facts.reports.some(({ periodEnd, status }) => periodEnd === to && status === 'approved');
  return isApproved ? [to, ...endsOfApprovedRun(facts, addDays(to, 1), settings)] : [];
}

/**
 * Freezes the approved periods that follow the last settlement. It returns all that must be stored, oldest
 * first: those, and before them any that a back-dated change gave a new closing position.
 */
export function settle(facts: Facts, settings: LedgerSettings, now: Instant): Settlement[] {
  const { hired, left, balancesFrom, terms } = facts.person;
  const last = lastCheckpoint(facts);
  const ends = endsOfApprovedRun(
    facts,
    last ? laterDate(addDays(last.through, 1), balancesFrom) : balancesFrom,
    settings,
  );
  const asOf = ends[ends.length - 1];
  if (!asOf) return [];

  const decided: Facts = {
    ...facts,
    reports: facts.reports.filter(({ status, periodEnd }) => status === 'approved' && periodEnd <= asOf),
    absences: facts.absences.filter(({ status }) => status === 'approved'),
  };
  const rules = rulesFor(facts.person, settings, facts.settled);
  const walked = walk(decided, asOf, settings.periods, {
    now,
    asOf,
    zone: settings.zone,
    rules,
    withPending: false,
  });
  const lines = unsettledLines(facts, walked.lines, () => 'settled');

  return [
    ...facts.settled.map((settlement) => ({ ...settlement, closing: walked.positionOn(settlement.through) })),
    ...ends.map((through, index) => ({
      through,
      totals: totalsOf(walked.positionOn(through)),
      closing: walked.positionOn(through),
      employment: { hired, left, balancesFrom, terms },
      rules: rules.current,
      holidays: datesIn(periodAround(through, settings.periods)).flatMap(
        (date) => facts.holidayOn(date, termsOn(facts.person, date)) ?? [],
      ),
      lines: lines.filter(({ date }) => date <= through && date > (ends[index - 1] ?? '')),
    })),
  ];
}
