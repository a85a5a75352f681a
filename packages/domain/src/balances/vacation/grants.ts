import { addMonths, datesIn, isWithin } from '../../calendar';
import type { Adjustment } from '../Adjustment';
import { amountOf, atLeastZero, minus, plus } from '../Amount';
import type { Book } from '../Book';
import type { Employment } from '../Facts';
import { daysLeft, yearStartingWith } from '../Position';
import { NO_ABSENCE, tallyDate } from './absenceTally';
import { entitlement } from './entitlement';
import { leaveYearDates, leaveYearOf } from './leaveYear';
import { lotOf, postDays, repayDebt } from './lots';

/** Someone hired five months or more into the leave year has a right to only this many days off in it. */
const LATE_HIRE_DAYS = 5;

type OpenAt = Pick<Book, 'date' | 'rules'>;

/** What the leave year that starts in `year` earns, by the rules of the book's date. */
export function earnedIn(year: number, person: Employment, notEarning: number, { date, rules }: OpenAt) {
  const policy = rules.policyOn(date).vacation;
  return entitlement(person, {
    dates: leaveYearDates(year, policy),
    notEarning: policy.deductAbsence ? notEarning : 0,
    policy,
    policyOf: (terms) => rules.policyOn(date, terms).vacation,
  });
}

function thisYearsGrant(book: Book) {
  const { facts, position, date } = book;
  const { vacation } = book.policy;
  const year = leaveYearOf(date, vacation);
  if (vacation.earning === 'previous')
    return earnedIn(year - 1, facts.person, position.absent.notEarning, book);
  const ahead = vacation.deductAbsence ? datesIn({ from: date, to: leaveYearDates(year, vacation).to }) : [];
  const before = date === facts.person.balancesFrom ? facts.absentBefore : NO_ABSENCE;
  const absent = ahead.reduce((tally, day) => tallyDate(tally, day, facts.absences), before);
  return earnedIn(year, facts.person, absent.notEarning, book);
}

export function startLeaveYear({ position }: Book) {
  position.yearSoFar = yearStartingWith(daysLeft(position.lots, false));
}

/** Gives this leave year's days, unless they have been given. */
export function grantDays(book: Book) {
  const { position, calendarState: state, facts } = book;
  const { vacation } = book.policy;
  const year = leaveYearOf(book.date, vacation);
  if (!vacation.enabled || (position.grantedYear ?? 0) >= year) return;
  position.grantedYear = year;

  const grant = thisYearsGrant(book);
  const lot = lotOf(book, false);
  lot.granted = plus(lot.granted, grant.days);
  postDays(book, lot, grant.days, { reason: { kind: 'grant', ...grant }, state, under: 'granted' });
  repayDebt(book);

  const { from, to } = leaveYearDates(year, vacation);
  const hiredLate = isWithin(facts.person.hired, { from: addMonths(from, 5), to });
  const daysOff = amountOf(Math.min(vacation.unpaidTopUp, hiredLate ? LATE_HIRE_DAYS : Infinity));
  const unpaid = atLeastZero(minus(minus(daysOff, grant.days), daysLeft(position.lots, true)));
  if (unpaid !== 0)
    postDays(book, lotOf(book, true), unpaid, {
      reason: { kind: 'top-up', to: daysOff },
      state,
      under: 'granted',
    });
}

/**
 * An opening holds this year's grant as payroll knew it at go-live. Where days are earned in the same year,
 * a later end of employment or change of terms still alters it.
 */
export function regrantOpening(book: Book, opening: Adjustment) {
  const { facts, position, date, calendarState: state } = book;
  const { vacation } = book.policy;
  const grant = thisYearsGrant(book);
  const [first, ...later] = facts.person.terms;
  const asKnown: Employment = {
    ...facts.person,
    left: null,
    terms: [first, ...later.filter(({ from }) => from <= date)],
  };
  const isUpToDate = vacation.earning === 'previous' || opening.granted === grant.days;
  const known = isUpToDate
    ? grant
    : earnedIn(leaveYearOf(date, vacation), asKnown, facts.absentBefore.notEarning, book);

  const takenBefore = atLeastZero(minus(opening.granted ?? known.days, opening.amount));
  position.yearSoFar.granted = plus(position.yearSoFar.granted, takenBefore);
  position.yearSoFar.taken = minus(position.yearSoFar.taken, takenBefore);

  const change = minus(grant.days, known.days);
  const lot = lotOf(book, false);
  lot.granted = plus(plus(opening.amount, takenBefore), change);
  postDays(book, lot, change, { reason: { kind: 'regrant', ...grant }, state, under: 'granted' });
}
