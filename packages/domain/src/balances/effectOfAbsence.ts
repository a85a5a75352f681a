import { type Absence, workDatesReached } from '../absence';
import { type CalendarDate, dateAt, type Instant } from '../calendar';
import { groupByDate } from '../schedule';
import type { AbsenceEffect } from './AbsenceEffect';
import { type Amount, amountOf, atLeastZero, lesser, minus, negated, numberOf, plus } from './Amount';
import type { Facts } from './Facts';
import { FORECAST_YEARS, forecastEnd, lastForecastDate } from './forecastEnd';
import { type Ledger, ledger } from './ledger';
import { type Account, type Line, linesOf, sumLines } from './Line';
import { balanceRefusal } from './refusals';
import type { LedgerSettings } from './Rules';
import { leaveYearName, leaveYearOf } from './vacation/leaveYear';
import { leaveYearOutlook } from './vacation/outlook';

const isLeave = ({ reason }: Line) => reason.kind === 'absence' || reason.kind === 'workday';

const spent = ({ course }: Ledger, account: Account) =>
  negated(sumLines(linesOf(course.lines, account).filter(isLeave)));

/** The first date from `from` on which the balance ends below the floor, and the most that it lacks. */
function shortfall({ course }: Ledger, balance: Account, floor: Amount, from: CalendarDate) {
  const lines = linesOf(course.lines, balance).filter(
    ({ reason }) => reason.kind !== 'leaving' && reason.kind !== 'earned',
  );
  let [running, lowest] = [course.opening[balance], floor];
  let first: CalendarDate | null = null;
  for (const [date, ofDate] of groupByDate(lines)) {
    running = plus(running, sumLines(ofDate));
    if (date < from || numberOf(running) >= numberOf(floor)) continue;
    first ??= date;
    lowest = lesser(lowest, running);
  }
  return first && { date: first, short: numberOf(minus(floor, lowest)) };
}

function vacationParts(book: Ledger, own: readonly Line[]): AbsenceEffect['parts'] {
  const { vacation } = book.rules.policyOn(book.asOf);
  const yearOf = ({ date }: Line) => Math.max(leaveYearOf(date, vacation), leaveYearOf(book.asOf, vacation));
  return [...new Set(own.map(yearOf))].map((year) => ({
    leaveYear: leaveYearName(year, vacation),
    cost: negated(sumLines(own.filter((line) => yearOf(line) === year))),
    left: leaveYearOutlook(book, year).leftToBook,
  }));
}

function timeLeft({ totals, forecast }: Ledger, balance: Account) {
  const reserved = linesOf(forecast, balance).filter(({ state }) => state !== 'projected');
  const last = reserved[reserved.length - 1]?.date ?? '';
  const meanwhile = linesOf(forecast, balance).filter(
    ({ state, date }) => state === 'projected' && date < last,
  );
  return plus(totals[balance], sumLines([...reserved, ...meanwhile]));
}

/**
 * What an application costs and leaves, and whether it may be granted: only if the forecast, pending
 * applications included, stays at or above the floor on every date from its start. The candidate stands in
 * place of a stored application with its id. Null where it draws on no balance.
 */
export function effectOfAbsence(
  facts: Facts,
  candidate: Absence,
  settings: LedgerSettings,
  now: Instant,
): AbsenceEffect | null {
  const balance = candidate.type.draws;
  if (balance === 'none') return null;
  const today = dateAt(now, settings.zone);
  const others = facts.absences.filter(({ id }) => id !== candidate.id);
  const asHeld: Absence = { ...candidate, status: candidate.status === 'approved' ? 'approved' : 'pending' };
  const until = forecastEnd([...others, asHeld], today);
  const ledgerWith = (absences: readonly Absence[]) => ledger({ ...facts, absences }, settings, now, until);
  const after = ledgerWith([...others, asHeld]);
  const policy = after.rules.policyOn(candidate.from);
  if (balance === 'vacation' && !policy.vacation.enabled) return null;

  function spentBecauseOfIt(account: Account, beside: readonly Absence[]) {
    const withIt = beside.length === others.length ? after : ledgerWith([...beside, asHeld]);
    return minus(spent(withIt, account), spent(ledgerWith(beside), account));
  }
  // Unpaid days that a later application brought about were agreed to with that one.
  const isStored = others.length < facts.absences.length;
  const cameFirst = others.filter(
    ({ acceptsUnpaid, createdAt }) => !(isStored && acceptsUnpaid && createdAt >= candidate.createdAt),
  );
  const days = after.days.flatMap((day) => {
    const covered = day.away.find(({ absence }) => absence.id === candidate.id);
    return covered ? { ...day, covered: covered.minutes } : [];
  });
  const own = after.course.lines.filter(
    ({ reason }) => reason.kind === 'absence' && reason.id === candidate.id,
  );
  // On a day already reported, flex leave has no line: the shortfall has been charged.
  const cost = balance === 'flex' ? spentBecauseOfIt('flex', others) : negated(sumLines(own));

  const refusal = () => {
    if (candidate.to > lastForecastDate(today))
      return balanceRefusal('too-far-ahead', { years: FORECAST_YEARS });
    if (balance === 'flex' && !policy.flex.enabled) return balanceRefusal('no-flex');
    if (days.length === 0) return balanceRefusal('no-scheduled-time');
    const cutsDay = days.some(
      (day) => day.covered < day.target && !after.rules.policyOn(day.date).vacation.partDays,
    );
    if (balance === 'vacation' && cutsDay) return balanceRefusal('whole-days-only');
    const floor = {
      vacation: amountOf(policy.vacation.floor),
      flex: policy.flex.min,
      comp: policy.comp.floor,
    }[balance];
    const short =
      floor !== null && cost !== 0 && shortfall(after, balance, floor, workDatesReached(candidate).from);
    return short ? balanceRefusal(`${balance}-short`, short) : null;
  };

  return {
    balance,
    cost,
    workdays: Math.round(days.reduce((count, { estimate }) => count + numberOf(estimate ?? 1), 0)),
    parts:
      balance === 'vacation'
        ? vacationParts(after, own)
        : [{ leaveYear: null, cost, left: timeLeft(after, balance) }],
    unpaid:
      balance === 'vacation' && spent(after, 'unpaid') !== 0
        ? atLeastZero(spentBecauseOfIt('unpaid', cameFirst))
        : 0,
    estimated: days.some(({ estimate }) => estimate !== null),
    refusal: refusal()?.toJSON() ?? null,
  };
}
