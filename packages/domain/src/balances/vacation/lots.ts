import { addDays, addMonths } from '../../calendar';
import { type Amount, amountOf, atLeastZero, lesser, minus, negated, numberOf, plus } from '../Amount';
import type { Book } from '../Book';
import type { LineState, Reason } from '../Line';
import { daysLeft, type Lot, type YearSoFar } from '../Position';
import { leaveYearDates, leaveYearOf } from './leaveYear';

export interface Posting {
  reason: Reason;
  state: LineState;
  /** Where this leave year's breakdown shows it. */
  under: keyof YearSoFar;
}

/** Finds or starts a lot. Days put into one that has lapsed last to the end of this leave year. */
export function lotOf(
  { position, policy: { vacation }, date }: Book,
  unpaid: boolean,
  year = leaveYearOf(date, vacation),
): Lot {
  const existing = position.lots.find((lot) => lot.year === year && lot.unpaid === unpaid);
  if (existing) return existing;
  const ends = leaveYearDates(year, vacation).to;
  const lastDay = unpaid ? ends : addDays(addMonths(addDays(ends, 1), vacation.carryMonths), -1);
  const expires = lastDay < date ? leaveYearDates(leaveYearOf(date, vacation), vacation).to : lastDay;
  const lot: Lot = { year, unpaid, granted: 0, left: 0, ends, expires };
  position.lots = [...position.lots, lot].sort((a, b) => a.year - b.year);
  return lot;
}

export function postDays(
  { position, lines, date }: Book,
  lot: Lot,
  amount: Amount,
  { reason, state, under }: Posting,
) {
  if (amount === 0) return;
  lot.left = plus(lot.left, amount);
  if (!lot.unpaid) position.yearSoFar[under] = plus(position.yearSoFar[under], amount);
  lines.push({
    balance: lot.unpaid ? 'unpaid' : 'vacation',
    date,
    amount,
    reason,
    state,
    year: lot.year,
    corrects: null,
  });
}

function inSpendOrder({ position, policy, date }: Book) {
  const paid = position.lots.filter((lot) => !lot.unpaid);
  if (policy.vacation.spendOrder === 'oldestFirst') return paid;
  return [...paid.filter(({ ends }) => ends >= date), ...paid.filter(({ ends }) => ends < date)];
}

/** A debt and days in hand never stand side by side. Setting them off moves no total, so it has no line. */
export function repayDebt(book: Book) {
  const lots = inSpendOrder(book);
  for (const debt of lots.filter(({ left }) => numberOf(left) < 0))
    for (const lot of lots) {
      const repaid = lesser(atLeastZero(lot.left), negated(debt.left));
      lot.left = minus(lot.left, repaid);
      debt.left = plus(debt.left, repaid);
    }
}

/** Takes paid days in the policy's order. What the lots lack becomes a debt on this year's. */
export function takeDays(book: Book, days: Amount, posting: Posting) {
  const thisYear = lotOf(book, false);
  let lacking = days;
  const shares = inSpendOrder(book).map((lot) => {
    const share = lesser(atLeastZero(lot.left), lacking);
    lacking = minus(lacking, share);
    return { lot, share };
  });
  for (const { lot, share } of shares)
    postDays(book, lot, negated(lot === thisYear ? plus(share, lacking) : share), posting);
}

/** One date of vacation: paid days down to the floor, then unpaid days, then a debt. */
export function spendDays(book: Book, cost: Amount, reason: Reason, state: LineState) {
  const posting: Posting = { reason, state, under: 'taken' };
  const aboveFloor = minus(daysLeft(book.position.lots, false), amountOf(book.policy.vacation.floor));
  const paid = lesser(cost, atLeastZero(aboveFloor));
  if (paid === cost) return takeDays(book, cost, posting);

  const rest = minus(cost, paid);
  const unpaidLot = lotOf(book, true);
  // Any remainder buys one last day, whether or not there are unpaid days for the rest of it.
  if (paid !== 0)
    postDays(book, unpaidLot, atLeastZero(minus(rest, unpaidLot.left)), {
      ...posting,
      reason: { kind: 'unpaid-rest' },
    });
  const unpaid = lesser(rest, atLeastZero(unpaidLot.left));
  takeDays(book, minus(cost, unpaid), posting);
  postDays(book, unpaidLot, negated(unpaid), posting);
}

function daysKept(lot: Lot, { date, yesterday, policy }: Book): Amount {
  const { carryMax } = policy.vacation;
  if (lot.expires < date) return 0;
  if (lot.ends !== yesterday || carryMax === 'all') return lot.left;
  return typeof carryMax === 'number'
    ? amountOf(carryMax)
    : atLeastZero(minus(lot.granted, amountOf(carryMax.grantedAbove)));
}

/** On the morning after their last day, days lapse. A debt never does. */
export function lapseDays(book: Book) {
  const { position, date, yesterday } = book;
  const due = position.lots.filter(({ ends, expires }) => ends === yesterday || expires < date);
  if (due.length === 0) return;
  for (const lot of due) {
    const lapsed = atLeastZero(minus(lot.left, daysKept(lot, book)));
    postDays(book, lot, negated(lapsed), {
      reason: { kind: 'lapse' },
      state: book.calendarState,
      under: 'lapsed',
    });
  }
  position.lots = position.lots.filter(({ left, ends }) => left !== 0 || ends >= date);
}
