import { addDays, type CalendarDate } from '../calendar';
import { type Amount, minus, plus } from './Amount';
import type { Facts } from './Facts';
import { byDate, type Line, type LineState, ownDate } from './Line';

const subjectOf = (line: Line) =>
  [ownDate(line), line.balance, line.year, line.reason.kind, 'id' in line.reason && line.reason.id].join('|');

/** The lines that turn `before` into `after`: one for each date, lot and cause whose amount differs. */
export function differences(before: readonly Line[], after: readonly Line[]) {
  const subjects = new Map<string, { line: Line; was: Amount; is: Amount }>();
  const add = (line: Line, side: 'was' | 'is') => {
    const subject = subjectOf(line);
    const sums = subjects.get(subject) ?? { line, was: 0, is: 0 };
    subjects.set(subject, { ...sums, line, [side]: plus(sums[side], line.amount) });
  };
  for (const line of before) add(line, 'was');
  for (const line of after) add(line, 'is');
  return [...subjects.values()]
    .filter(({ was, is }) => was !== is)
    .map(({ line, was, is }): Line => {
      const date = ownDate(line);
      return { ...line, date, amount: minus(is, was), corrects: { date, was } };
    })
    .sort(byDate);
}

/** The last settlement, whether or not the facts start from an earlier one. */
export const lastCheckpoint = ({ start, settled }: Pick<Facts, 'start' | 'settled'>) =>
  settled[settled.length - 1] ?? start;

/**
 * The lines after the last settlement. Settled lines stay as they are: where their dates now come out
 * otherwise, the difference, less earlier corrections, leads the open period.
 */
export function unsettledLines(
  facts: Facts,
  walked: readonly Line[],
  stateOf: (correction: Line) => LineState,
): Line[] {
  const through = lastCheckpoint(facts)?.through;
  if (!through) return [...walked];
  const isReplayed = (date: CalendarDate) => date <= through && !(facts.start && date <= facts.start.through);
  const frozen = facts.settled.flatMap(({ lines }) => lines).filter((line) => isReplayed(ownDate(line)));
  const corrections = differences(
    frozen,
    walked.filter(({ date }) => isReplayed(date)),
  );
  const date = addDays(through, 1);
  return [
    ...corrections.map((line) => ({ ...line, date, state: stateOf(line) })),
    ...walked.filter((line) => line.date > through),
  ];
}
