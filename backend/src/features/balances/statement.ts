import type { InputOf } from '@hourwell/api';
import type { getStatement, StatementPage } from '@hourwell/api/balances';
import { type BalanceKind, type Line, linesOf, minus, sumLines, summarise } from '@hourwell/domain/balances';
import { addDays, type CalendarDate, type DateRange, laterDate } from '@hourwell/domain/calendar';
import { periodAround, periodBefore } from '@hourwell/domain/organisation';
import type { CallContext } from '../../server';
import { findSettlements } from './balanceRepository';
import { loadFacts } from './loadFacts';

/** Flex has a line for most days; the others need a year to make sense. */
const PERIODS_PER_PAGE: Record<BalanceKind, number> = { flex: 3, vacation: 12, comp: 12, overtime: 12 };

const shownUnder = (balance: BalanceKind, lines: readonly Line[]) =>
  lines.filter((line) => line.balance === balance || (line.balance === 'unpaid' && balance === 'vacation'));

async function settledPage(
  { db, caller, organisation }: CallContext,
  balance: BalanceKind,
  through: CalendarDate | null,
): Promise<StatementPage> {
  const periods: DateRange[] = [];
  let period = through && periodAround(through, organisation.periods);
  while (period && period.to >= caller.balancesFrom && periods.length < PERIODS_PER_PAGE[balance]) {
    periods.unshift(period);
    period = periodBefore(period, organisation.periods);
  }
  const settlements = await findSettlements(
    db,
    caller.id,
    periods.map(({ to }) => to),
  );
  const [oldest] = settlements;
  const from = laterDate(
    oldest ? periodAround(oldest.through, organisation.periods).from : caller.balancesFrom,
    caller.balancesFrom,
  );
  return {
    items: shownUnder(
      balance,
      settlements.flatMap(({ lines }) => lines),
    ).reverse(),
    next: from > caller.balancesFrom ? addDays(from, -1) : null,
    broughtForward: {
      date: from,
      amount: oldest ? minus(oldest.totals[balance], sumLines(linesOf(oldest.lines, balance))) : 0,
    },
    today: null,
  };
}

export async function statement(
  ctx: CallContext,
  { balance, cursor }: InputOf<typeof getStatement>,
): Promise<StatementPage> {
  if (cursor) return settledPage(ctx, balance, cursor);
  const { summary, ledger } = summarise(await loadFacts(ctx, ctx.caller), ctx.organisation, ctx.now);
  const settled = await settledPage(ctx, balance, ledger.settledThrough);
  const items = [...shownUnder(balance, ledger.lines).reverse(), ...settled.items];
  return {
    items,
    next: settled.next,
    broughtForward: {
      ...settled.broughtForward,
      amount: minus(ledger.totals[balance], sumLines(linesOf(items, balance))),
    },
    today: { summary, forecast: shownUnder(balance, ledger.forecast) },
  };
}
