import { addDays, type CalendarDate, daysBetween } from '../calendar';
import { groupByDate } from '../schedule';
import { type Amount, atLeastZero, negated, numberOf, plus } from './Amount';
import type { Ledger } from './ledger';
import { type Line, linesOf, sumLines } from './Line';
import type { FlexPolicy } from './Policy';
import { daysLeft } from './Position';
import { leaveYearOf } from './vacation/leaveYear';

const LAPSE_NOTICE_DAYS = 90;
const LAPSE_URGENT_DAYS = 30;
const NEAR_OVERTIME_LIMIT = 0.8;

export type BalanceWarning = { urgent: boolean } & (
  | { kind: 'lapse'; balance: 'vacation'; days: Amount; toBook: Amount; lastDay: CalendarDate }
  | {
      kind: 'over-cap';
      balance: 'flex' | 'comp';
      excess: number;
      limit: number;
      date: CalendarDate;
      outcome: FlexPolicy['overflow'];
    }
  | { kind: 'under-floor'; balance: 'flex'; limit: number }
  | { kind: 'overtime'; balance: 'overtime'; span: 'month' | 'year'; used: number; limit: number }
  | { kind: 'unreported'; balance: 'flex'; count: number; first: CalendarDate }
  | { kind: 'open-punch'; balance: 'flex'; date: CalendarDate }
);

/** Where a year's own days are spent first, even those that could be saved stand before older ones that lapse. */
function ownDaysInTheWay(
  { rules, asOf, position, forecast }: Ledger,
  lapsing: readonly Line[],
  date: CalendarDate,
) {
  const { vacation } = rules.policyOn(asOf);
  const year = leaveYearOf(asOf, vacation);
  if (vacation.spendOrder === 'oldestFirst' || lapsing.every((line) => line.year === year)) return 0;
  const moves = linesOf(forecast, 'vacation').filter((line) => line.year === year && line.date <= date);
  return atLeastZero(
    plus(
      daysLeft(
        position.lots.filter((lot) => lot.year === year),
        false,
      ),
      sumLines(moves),
    ),
  );
}

function lapses(ledger: Ledger): BalanceWarning[] {
  const { forecast, asOf } = ledger;
  const lapsing = linesOf(forecast, 'vacation').filter(
    ({ reason, state }) => reason.kind === 'lapse' && state === 'projected',
  );
  return [...groupByDate(lapsing)].flatMap(([date, lines]) => {
    const lastDay = addDays(date, -1);
    const notice = daysBetween(asOf, lastDay);
    if (notice > LAPSE_NOTICE_DAYS) return [];
    const days = negated(sumLines(lines));
    return {
      kind: 'lapse',
      balance: 'vacation',
      days,
      toBook: plus(days, ownDaysInTheWay(ledger, lines, date)),
      lastDay,
      urgent: notice <= LAPSE_URGENT_DAYS,
    };
  });
}

function limits({ rules, asOf, totals, forecast }: Ledger, date: CalendarDate): BalanceWarning[] {
  const { flex, comp } = rules.policyOn(asOf);
  const overCap = (
    balance: 'flex' | 'comp',
    limit: number | null,
    outcome: FlexPolicy['overflow'],
  ): BalanceWarning[] => {
    const coming = linesOf(forecast, balance).filter(
      (line) => line.date <= date && line.reason.kind !== 'cap',
    );
    const excess = numberOf(plus(totals[balance], sumLines(coming))) - (limit ?? Infinity);
    if (limit === null || excess <= 0) return [];
    return [{ kind: 'over-cap', balance, excess, limit, date, outcome, urgent: outcome === 'forfeit' }];
  };
  const warnings = [
    ...overCap('flex', flex.enabled ? flex.max : null, flex.overflow),
    ...overCap('comp', comp.max, 'payroll'),
  ];
  if (flex.enabled && flex.min !== null && numberOf(totals.flex) < flex.min)
    warnings.push({ kind: 'under-floor', balance: 'flex', limit: flex.min, urgent: false });
  return warnings;
}

function overtime({ rules, asOf, totals, position }: Ledger): BalanceWarning[] {
  const { monthLimit, yearLimit } = rules.policyOn(asOf).overtime;
  const near = (span: 'month' | 'year', used: number, limit: number | null): BalanceWarning[] =>
    limit !== null && used > 0 && used >= limit * NEAR_OVERTIME_LIMIT
      ? [{ kind: 'overtime', balance: 'overtime', span, used, limit, urgent: used > limit }]
      : [];
  return [
    ...near('month', numberOf(position.overtimeThisMonth), monthLimit),
    ...near('year', numberOf(totals.overtime), yearLimit),
  ];
}

function gaps({ days, asOf }: Ledger, forgotToPunchOut: boolean): BalanceWarning[] {
  const warnings: BalanceWarning[] = [];
  const [first, ...more] = days.filter(({ progress, date }) => progress === 'unreported' && date < asOf);
  const open = forgotToPunchOut && days.find(({ progress }) => progress === 'punched-in');
  if (first)
    warnings.push({
      kind: 'unreported',
      balance: 'flex',
      count: more.length + 1,
      first: first.date,
      urgent: false,
    });
  if (open) warnings.push({ kind: 'open-punch', balance: 'flex', date: open.date, urgent: false });
  return warnings;
}

/** What the employee can still do something about, the urgent first. */
export function warningsOf(
  ledger: Ledger,
  periodEnd: CalendarDate,
  forgotToPunchOut: boolean,
): BalanceWarning[] {
  const all = [
    ...lapses(ledger),
    ...limits(ledger, periodEnd),
    ...overtime(ledger),
    ...gaps(ledger, forgotToPunchOut),
  ];
  return [...all.filter(({ urgent }) => urgent), ...all.filter(({ urgent }) => !urgent)];
}
