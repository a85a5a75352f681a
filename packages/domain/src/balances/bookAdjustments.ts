import type { Adjustment } from './Adjustment';
import { negated, numberOf, plus } from './Amount';
import { type Book, postTime } from './Book';
import type { Reason } from './Line';
import type { YearSoFar } from './Position';
import { regrantOpening } from './vacation/grants';
import { leaveYearOf } from './vacation/leaveYear';
import { lotOf, postDays, repayDebt, takeDays } from './vacation/lots';

function post(book: Book, adjustment: Adjustment, under: keyof YearSoFar) {
  const { id, kind, balance, amount, year, expires, author } = adjustment;
  const reason: Reason = { kind: 'adjustment', id, type: kind, text: adjustment.reason, author };
  const state = book.calendarState;
  if (balance !== 'vacation' && balance !== 'unpaid') return postTime(book, balance, amount, reason, state);
  if (balance === 'vacation' && year === null && numberOf(amount) < 0)
    return takeDays(book, negated(amount), { reason, state, under });
  const lot = lotOf(book, balance === 'unpaid', year ?? undefined);
  lot.expires = expires ?? lot.expires;
  postDays(book, lot, amount, { reason, state, under });
}

export function bookAdjustment(book: Book, adjustment: Adjustment) {
  post(book, adjustment, 'adjusted');
  repayDebt(book);
  if (adjustment.balance === 'overtime' && adjustment.kind === 'correction')
    book.position.overtimeThisMonth = plus(book.position.overtimeThisMonth, adjustment.amount);
}

/** Opening vacation days replace every grant before go-live, and one on that very day only if they name its year. */
export function bookOpenings(book: Book) {
  const { date, facts, policy, position } = book;
  const year = leaveYearOf(date, policy.vacation);
  const isThisYears = (opening: Adjustment) => (opening.year ?? year) === year;
  const openings = facts.adjustments.filter(({ kind }) => kind === 'opening');
  for (const opening of openings) post(book, opening, isThisYears(opening) ? 'granted' : 'saved');

  const days = openings.filter(({ balance }) => balance === 'vacation');
  const thisYears = days.find(isThisYears);
  const grantIsDue = date === facts.person.hired || date.endsWith(policy.vacation.yearStart);
  if (thisYears || (days.length > 0 && !grantIsDue)) position.grantedYear = year;
  if (thisYears) regrantOpening(book, thisYears);
  repayDebt(book);
}
