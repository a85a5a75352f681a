import type { DateRange } from '../../calendar';
import { type Amount, atLeastZero, lesser, minus, plus, sumAmounts } from '../Amount';
import type { Ledger } from '../ledger';
import { type Line, linesOf, sumLines } from '../Line';
import { type YearSoFar, yearStartingWith } from '../Position';
import { leaveYearDates, leaveYearOf } from './leaveYear';

/** What can still be booked in a leave year. */
export interface LeaveYearOutlook extends DateRange {
  year: number;
  /** They add up to `leftToBook`. `heldForLater` is what leave in a later year relies on being saved. */
  parts: YearSoFar & Record<'booked' | 'pending' | 'heldForLater', Amount>;
  leftToBook: Amount;
}

const isFinalPay = ({ reason }: Line) => reason.kind === 'leaving' || reason.kind === 'earned';

/** The least that the balance would hold after any later day of leave, if none of this year's days lapsed. */
function lowestAfterLeave(start: Amount, later: readonly Line[], year: number) {
  let [running, lowest] = [start, start];
  for (const line of later) {
    if (line.reason.kind === 'lapse' && (line.year ?? year) <= year) continue;
    running = plus(running, line.amount);
    if (line.reason.kind === 'absence') lowest = lesser(lowest, running);
  }
  return lowest;
}

/** For the current leave year or a later one. Days that will lapse during it count, since they can be booked first. */
export function leaveYearOutlook(
  { asOf, rules, forecast, position, totals }: Ledger,
  year: number,
): LeaveYearOutlook {
  const { vacation } = rules.policyOn(asOf);
  const dates = leaveYearDates(year, vacation);
  const isCurrent = year === leaveYearOf(asOf, vacation);
  const ahead = linesOf(forecast, 'vacation').filter((line) => !isFinalPay(line));
  const isBefore = ({ date, reason }: Line) =>
    !isCurrent && (date < dates.from || (date === dates.from && reason.kind === 'lapse'));
  const within = ahead.filter((line) => !isBefore(line) && line.date <= dates.to);
  const projected = (...kinds: string[]) =>
    sumLines(within.filter(({ state, reason }) => state === 'projected' && kinds.includes(reason.kind)));

  const soFar = isCurrent
    ? position.yearSoFar
    : yearStartingWith(plus(totals.vacation, sumLines(ahead.filter(isBefore))));
  const parts = {
    ...soFar,
    granted: plus(soFar.granted, projected('grant', 'regrant')),
    adjusted: plus(soFar.adjusted, projected('adjustment')),
    booked: sumLines(within.filter(({ state }) => state === 'booked')),
    pending: sumLines(within.filter(({ state }) => state === 'pending')),
  };
  const unbooked = sumAmounts(Object.values(parts));
  const spare = lowestAfterLeave(
    unbooked,
    ahead.filter(({ date }) => date > dates.to),
    year,
  );
  const leftToBook = lesser(unbooked, atLeastZero(spare));
  return { year, ...dates, parts: { ...parts, heldForLater: minus(leftToBook, unbooked) }, leftToBook };
}
