import { dateAt, type Instant, MS_PER_HOUR } from '../calendar';
import { periodAround } from '../organisation';
import { isEmployedOn } from '../people';
import { FORGOTTEN_AFTER_HOURS } from '../punch';
import { numberOf, plus } from './Amount';
import type { BalanceSummary, VacationSummary } from './BalanceSummary';
import type { Facts } from './Facts';
import { forecastEnd } from './forecastEnd';
import { type Ledger, ledger } from './ledger';
import { type Account, isUnapprovedOn, type Line, linesOf, type LineState, sumLines } from './Line';
import type { LedgerSettings } from './Rules';
import { earnedIn } from './vacation/grants';
import { leaveYearOf } from './vacation/leaveYear';
import { leaveYearOutlook } from './vacation/outlook';
import { warningsOf } from './warnings';

const minutesIn = (lines: readonly Line[], balance: Account, state: LineState) =>
  numberOf(sumLines(linesOf(lines, balance).filter((line) => line.state === state)));

const standing = ({ totals, lines, asOf }: Ledger, balance: Account) => ({
  value: numberOf(totals[balance]),
  unapproved: numberOf(sumLines(linesOf(lines, balance).filter((line) => isUnapprovedOn(asOf, line)))),
});

const reserved = ({ forecast }: Ledger, balance: Account) => ({
  booked: minutesIn(forecast, balance, 'booked'),
  pending: minutesIn(forecast, balance, 'pending'),
});

function vacationSummary(book: Ledger): VacationSummary {
  const { asOf, person, position, rules, totals, forecast } = book;
  const policy = rules.policyOn(asOf).vacation;
  const year = leaveYearOf(asOf, policy);
  const thisYear = leaveYearOutlook(book, year);
  const unpaidAhead = linesOf(forecast, 'unpaid').filter(
    ({ date, reason }) => date <= thisYear.to && reason.kind !== 'lapse',
  );
  const reservedDays = linesOf(forecast, 'vacation').filter(
    ({ date, state }) => date <= thisYear.to && state !== 'projected',
  );
  const earnsAhead = policy.earning === 'previous' && isEmployedOn(person, asOf) && person.left !== asOf;
  return {
    value: totals.vacation,
    thisYear,
    nextYear: person.left && person.left <= thisYear.to ? null : leaveYearOutlook(book, year + 1),
    lots: position.lots
      .filter(({ unpaid, left }) => !unpaid && left !== 0)
      .map((lot) => ({
        year: lot.year,
        left: lot.left,
        unbooked: plus(lot.left, sumLines(reservedDays.filter((line) => line.year === lot.year))),
        lastDay: lot.ends < asOf && numberOf(lot.left) > 0 ? lot.expires : null,
      })),
    unpaidToBook: plus(totals.unpaid, sumLines(unpaidAhead)),
    earnedForNextYear: earnsAhead
      ? earnedIn(year, { ...person, left: asOf }, position.absent.notEarning, { date: asOf, rules }).exact
      : null,
    policy,
  };
}

/** Today's figures as the screens lead with them, and the ledger behind them. */
export function summarise(facts: Facts, settings: LedgerSettings, now: Instant) {
  const book = ledger(facts, settings, now, forecastEnd(facts.absences, dateAt(now, settings.zone)));
  const { asOf, totals } = book;
  const { flex, comp, overtime, vacation } = book.rules.policyOn(asOf);
  const forgotToPunchOut = now - (facts.punchedInAt ?? now) >= FORGOTTEN_AFTER_HOURS * MS_PER_HOUR;
  const underway = book.days.find(
    ({ progress, ordinary }) =>
      ordinary > 0 && (progress === 'underway' || (progress === 'punched-in' && !forgotToPunchOut)),
  );
  const summary: BalanceSummary = {
    asOf,
    from: facts.person.balancesFrom,
    approvedThrough: book.settledThrough,
    flex:
      flex.enabled || totals.flex !== 0
        ? { ...standing(book, 'flex'), ...reserved(book, 'flex'), max: flex.max, min: flex.min }
        : null,
    vacation: vacation.enabled || totals.vacation !== 0 ? vacationSummary(book) : null,
    comp: { ...standing(book, 'comp'), ...reserved(book, 'comp'), max: comp.max, min: comp.floor },
    overtime: {
      ...standing(book, 'overtime'),
      thisMonth: numberOf(book.position.overtimeThisMonth),
      ...overtime,
    },
    underway: underway ? { worked: underway.ordinary, target: underway.target } : null,
    warnings: warningsOf(book, periodAround(asOf, settings.periods).to, forgotToPunchOut),
  };
  return { summary, ledger: book };
}
