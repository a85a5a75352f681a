import type { Absence, AbsenceType } from '../absence';
import { type CalendarDate, yearOf } from '../calendar';
import type { TimeCode } from '../time-report';
import type { Adjustment } from './Adjustment';
import { type Amount, sumAmounts } from './Amount';
import type { Entitlement } from './vacation/entitlement';

export const BALANCE_KINDS = ['flex', 'vacation', 'comp', 'overtime'] as const;
export type BalanceKind = (typeof BALANCE_KINDS)[number];

/** Unpaid vacation days are kept apart, so that they never swell the vacation figure. */
export type Account = BalanceKind | 'unpaid';
export type Totals = Record<Account, Amount>;

export const unitOf = (balance: Account) =>
  balance === 'vacation' || balance === 'unpaid' ? 'days' : 'minutes';

export interface AbsenceLink {
  id: string;
  name: AbsenceType['name'];
}

export const linkTo = ({ id, type }: Absence): AbsenceLink => ({ id, name: type.name });

/** Why a line is there, with every figure that its explanation needs. */
export type Reason =
  | { kind: 'workday'; worked: number; credited: number; target: number; flexLeave: AbsenceLink | null }
  | { kind: 'hours'; id: string; name: TimeCode['name']; minutes: number; factor: number }
  | ({ kind: 'absence'; estimated: boolean } & AbsenceLink)
  | ({ kind: 'grant' | 'regrant' | 'earned' } & Entitlement)
  | { kind: 'top-up'; to: Amount }
  | { kind: 'cap'; limit: number; to: 'comp' | 'payroll' | 'forfeit' }
  | { kind: 'adjustment'; id: string; type: Adjustment['kind']; text: string; author: string }
  | { kind: 'lapse' | 'overflow' | 'restart' | 'leaving' | 'unpaid-rest' };

export type LineState = 'settled' | 'provisional' | 'booked' | 'pending' | 'projected';

/** A balance is the sum of its lines. */
export interface Line {
  balance: Account;
  date: CalendarDate;
  /** Never zero. */
  amount: Amount;
  reason: Reason;
  state: LineState;
  /** For vacation days, the year in which their leave year starts. */
  year: number | null;
  /** Set on a line that puts a settled date right: that date, and what had been booked for it. */
  corrects: { date: CalendarDate; was: Amount } | null;
}

/** The date that the line is about. */
export const ownDate = (line: Line) => line.corrects?.date ?? line.date;

/** Whether the line is part of today's figure, and not of the forecast. */
export const hasHappened = ({ state }: Line) => state === 'settled' || state === 'provisional';

/**
 * Whether the line is part of a date's figure that still hangs on a time report. Vacation is decided by its
 * application, and last year's overtime is no longer in the count.
 */
export const isUnapprovedOn = (date: CalendarDate, line: Line) =>
  line.state === 'provisional' &&
  unitOf(line.balance) === 'minutes' &&
  (line.balance !== 'overtime' || yearOf(ownDate(line)) === yearOf(date));

export const sumLines = (lines: readonly Line[]) => sumAmounts(lines.map(({ amount }) => amount));

export const linesOf = (lines: readonly Line[], balance: Account) =>
  lines.filter((line) => line.balance === balance);

export const byDate = (a: { date: CalendarDate }, b: { date: CalendarDate }) =>
  Number(a.date > b.date) - Number(a.date < b.date);

export const totalsBy = (total: (balance: Account) => Amount): Totals => ({
  flex: total('flex'),
  vacation: total('vacation'),
  comp: total('comp'),
  overtime: total('overtime'),
  unpaid: total('unpaid'),
});
