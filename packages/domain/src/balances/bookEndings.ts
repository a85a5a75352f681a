import { type Amount, atLeastZero, minus, negated } from './Amount';
import { type Book, postTime } from './Book';
import type { LineState } from './Line';
import { earnedIn } from './vacation/grants';
import { leaveYearOf } from './vacation/leaveYear';
import { lotOf, postDays } from './vacation/lots';

const excess = (value: Amount, limit: number) => atLeastZero(minus(value, limit));

/** At the end of a period. Flex goes first, since its excess can take comp time over its own cap. */
export function bookCaps(book: Book, state: LineState) {
  const { flex, comp } = book.policy;
  if (flex.enabled && flex.max !== null && flex.overflow !== 'warn') {
    const over = excess(book.position.flex, flex.max);
    postTime(book, 'flex', negated(over), { kind: 'cap', limit: flex.max, to: flex.overflow }, state);
    if (flex.overflow === 'comp') postTime(book, 'comp', over, { kind: 'overflow' }, state);
  }
  if (comp.max !== null) {
    const over = excess(book.position.comp, comp.max);
    postTime(book, 'comp', negated(over), { kind: 'cap', limit: comp.max, to: 'payroll' }, state);
  }
}

/** At the end of the last day of employment, all that remains goes to payroll, earned days and debts included. */
export function bookLeaving(book: Book) {
  const { position, facts, calendarState: state } = book;
  const { vacation } = book.policy;
  if (vacation.enabled && vacation.earning === 'previous') {
    const year = leaveYearOf(book.date, vacation);
    const earned = earnedIn(year, facts.person, position.absent.notEarning, book);
    postDays(book, lotOf(book, false, year + 1), earned.days, {
      reason: { kind: 'earned', ...earned },
      state,
      under: 'granted',
    });
  }
  for (const lot of position.lots)
    postDays(book, lot, negated(lot.left), {
      reason: { kind: lot.unpaid ? 'lapse' : 'leaving' },
      state,
      under: 'adjusted',
    });
  for (const balance of ['flex', 'comp'] as const)
    postTime(book, balance, negated(position[balance]), { kind: 'leaving' }, state);
}

/** Overtime is never spent. It is counted by calendar month and year, and then starts again. */
export function restartOvertime(book: Book) {
  const { date, position, calendarState } = book;
  if (date.endsWith('-01')) position.overtimeThisMonth = 0;
  if (date.endsWith('-01-01'))
    postTime(book, 'overtime', negated(position.overtime), { kind: 'restart' }, calendarState);
}
