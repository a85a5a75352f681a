import type { CalendarDate } from '../calendar';
import { type Amount, negated, numberOf } from './Amount';
import { type Account, BALANCE_KINDS, type BalanceKind, type Line, unitOf } from './Line';
import type { Settlement } from './Settlement';

/** What payroll must act on in a settled period, and where each balance closed. */
export interface PayrollLine {
  balance: BalanceKind;
  unit: 'minutes' | 'days';
  event: 'taken' | 'taken-unpaid' | 'lapsed' | 'payout' | 'left-employment' | 'forfeited' | 'closing';
  /** What left the balance, so days given back and a leaver's debt are negative. For `closing`, what it holds. */
  amount: number;
  date: CalendarDate;
  /** The settled date that this line puts right. */
  correctionOf: CalendarDate | null;
  vacationYear: number | null;
  absenceId: string | null;
}

// Adjustments came from payroll, so sending them back would have them paid twice.
function eventOf({ balance, reason }: Line): PayrollLine['event'] | null {
  if (reason.kind === 'absence') return balance === 'unpaid' ? 'taken-unpaid' : 'taken';
  if (balance === 'unpaid') return null;
  if (reason.kind === 'lapse') return 'lapsed';
  if (reason.kind === 'leaving') return 'left-employment';
  if (reason.kind === 'cap' && reason.to !== 'comp') return reason.to === 'payroll' ? 'payout' : 'forfeited';
  return null;
}

const figure = (balance: Account, amount: Amount) =>
  ({
    balance: balance === 'unpaid' ? 'vacation' : balance,
    unit: unitOf(balance),
    amount: numberOf(amount),
  }) as const;

export function payrollLines({ lines, totals, through }: Settlement): PayrollLine[] {
  const events = lines.flatMap((line): PayrollLine[] => {
    const event = eventOf(line);
    if (!event) return [];
    const { balance, amount, date, corrects, year, reason } = line;
    const absenceId = reason.kind === 'absence' ? reason.id : null;
    return [
      {
        ...figure(balance, negated(amount)),
        event,
        date,
        correctionOf: corrects?.date ?? null,
        vacationYear: year,
        absenceId,
      },
    ];
  });
  const closing = BALANCE_KINDS.map((balance): PayrollLine => ({
    ...figure(balance, totals[balance]),
    event: 'closing',
    date: through,
    correctionOf: null,
    vacationYear: null,
    absenceId: null,
  }));
  return [...events, ...closing];
}
