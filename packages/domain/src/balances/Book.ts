import type { CalendarDate } from '../calendar';
import { type Amount, plus } from './Amount';
import type { Facts } from './Facts';
import type { LineState, Line, Reason } from './Line';
import type { Policy } from './Policy';
import type { Position } from './Position';
import type { Rules } from './Rules';

/** The ledger while it is being written, open at one date. */
export interface Book {
  facts: Facts;
  rules: Rules;
  date: CalendarDate;
  yesterday: CalendarDate;
  policy: Policy;
  /** The state of what the calendar alone brings about on this date: grants, lapses and adjustments. */
  calendarState: 'settled' | 'projected';
  position: Position;
  lines: Line[];
}

export function postTime(
  { position, lines, date }: Book,
  balance: 'flex' | 'comp' | 'overtime',
  amount: Amount,
  reason: Reason,
  state: LineState,
) {
  if (amount === 0) return;
  position[balance] = plus(position[balance], amount);
  lines.push({ balance, date, amount, reason, state, year: null, corrects: null });
}
