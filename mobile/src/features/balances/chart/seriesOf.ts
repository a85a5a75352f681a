import { type Amount, type Line, linesOf, minus, plus, sumLines } from '@hourwell/domain/balances';
import {
  addDays,
  addMonths,
  type CalendarDate,
  type DateRange,
  earlierDate,
  laterDate,
  monthAround,
} from '@hourwell/domain/calendar';
import type { BalanceLines } from '../BalanceLines';

/** A move of the balance, and where that left it. */
export interface Step {
  date: CalendarDate;
  change: Amount;
  value: Amount;
  /** Something was taken off it by a rule, and not by leave. */
  cut: 'lapse' | 'cap' | null;
}

export interface Series extends DateRange {
  today: CalendarDate;
  opening: Amount;
  steps: Step[];
  limits: { kind: 'max' | 'min' | 'limit'; value: number }[];
}

function limitsOf({ balance, summary }: Pick<BalanceLines, 'balance' | 'summary'>): Series['limits'] {
  if (balance === 'vacation') return [];
  const limits =
    balance === 'overtime'
      ? ([['limit', summary.overtime.yearLimit]] as const)
      : ([
          ['max', summary[balance]?.max],
          ['min', summary[balance]?.min],
        ] as const);
  return limits.flatMap(([kind, value]) => (value ? { kind, value } : []));
}

/** A cut is a step of its own, so that a lapse shows even when new days come on the same date. */
function stepsOf(lines: readonly Line[], opening: Amount) {
  const steps: Step[] = [];
  for (const { date, amount, reason, corrects } of lines) {
    const cut = (reason.kind === 'lapse' || reason.kind === 'cap') && !corrects ? reason.kind : null;
    const last = steps[steps.length - 1];
    const joined = last?.date === date && last.cut === cut ? steps.pop() : null;
    steps.push({
      date,
      cut,
      change: plus(joined?.change ?? 0, amount),
      value: plus(last?.value ?? opening, amount),
    });
  }
  return steps;
}

/** From `from` to a little past the last thing that is known to be coming. */
export function seriesOf({ balance, summary, lines, forecast }: BalanceLines, from: CalendarDate): Series {
  const today = summary.asOf;
  const tomorrow = addDays(today, 1);
  const past = linesOf(lines, balance)
    .filter(({ date }) => date >= from)
    .map((line) => ({ ...line, date: earlierDate(line.date, today) }))
    .reverse();
  const ahead = linesOf(forecast, balance).map((line) => ({ ...line, date: laterDate(line.date, tomorrow) }));
  const lastEvent = ahead.reduce(
    (last, { date, reason }) => (reason.kind === 'restart' ? last : date),
    today,
  );
  const to = monthAround(addMonths(lastEvent, 1)).to;

  const opening = minus(summary[balance]?.value ?? 0, sumLines(past));
  const steps = stepsOf([...past, ...ahead.filter(({ date }) => date <= to)], opening);
  return {
    from: earlierDate(from, today),
    to,
    today,
    opening,
    steps,
    limits: limitsOf({ balance, summary }),
  };
}

export const valueOn = ({ opening, steps }: Series, date: CalendarDate) =>
  steps.reduce((value, step) => (step.date <= date ? step.value : value), opening);
