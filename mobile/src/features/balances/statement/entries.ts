import { type Amount, type Line, minus, ownDate, plus, sumLines } from '@hourwell/domain/balances';
import {
  type CalendarDate,
  type DateRange,
  earlierDate,
  laterDate,
  monthAround,
} from '@hourwell/domain/calendar';

/** One row of a statement: a line, or the like lines of one application. */
export interface Entry extends Line {
  /** The dates that it is about, which for a correction are not the date on which it was booked. */
  dates: DateRange;
  count: number;
}

export function correctionKind({ corrects, amount }: Line) {
  if (!corrects) return null;
  if (corrects.was === 0) return 'added';
  return plus(corrects.was, amount) === 0 ? 'removed' : 'changed';
}

/** Joins the days of each application. The order is kept. */
export function entriesOf(lines: readonly Line[]): Entry[] {
  const entries = new Map<string | Line, Entry>();
  for (const line of lines) {
    const { reason, corrects } = line;
    const date = ownDate(line);
    const key =
      reason.kind === 'absence'
        ? [reason.id, line.balance, line.year, line.state, correctionKind(line)].join()
        : line;
    const earlier = entries.get(key);
    entries.set(key, {
      ...line,
      date: earlierDate(line.date, earlier?.date ?? line.date),
      amount: plus(line.amount, earlier?.amount ?? 0),
      corrects: corrects && { date, was: plus(corrects.was, earlier?.corrects?.was ?? 0) },
      dates: {
        from: earlierDate(date, earlier?.dates.from ?? date),
        to: laterDate(date, earlier?.dates.to ?? date),
      },
      count: 1 + (earlier?.count ?? 0),
    });
  }
  return [...entries.values()];
}

export interface StatementMonth {
  month: CalendarDate;
  entries: Entry[];
  change: Amount;
  /** The balance after its last line. */
  closing: Amount;
}

/** Works back from today's figure through lines that come newest first. */
export function monthsOf(lines: readonly Line[], today: Amount) {
  const byMonth = new Map<CalendarDate, Line[]>();
  for (const line of lines) {
    const month = monthAround(line.date).from;
    byMonth.set(month, [...(byMonth.get(month) ?? []), line]);
  }
  let broughtForward = today;
  const months = [...byMonth].map(([month, own]): StatementMonth => {
    const [closing, change] = [broughtForward, sumLines(own)];
    broughtForward = minus(closing, change);
    return { month, entries: entriesOf(own), change, closing };
  });
  return { months, broughtForward };
}
