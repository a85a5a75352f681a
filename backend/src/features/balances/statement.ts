import type { InputOf } from '@hourwell/api';
import type { getStatement, StatementPage } from '@hourwell/api/balances';
import { type BalanceKind, type Line, summarise } from '@hourwell/domain/balances';
import { addDays, addMonths, type CalendarDate, laterDate } from '@hourwell/domain/calendar';
import { periodsIn } from '@hourwell/domain/organisation';
import type { CallContext } from '../../server';
import { findSettlements, getAccount } from './balanceRepository';
import { loadFacts } from './loadFacts';

/** Flex has a line for most days; the others need longer to make sense. */
const MONTHS_PER_PAGE: Record<BalanceKind, number> = { flex: 3, comp: 6, vacation: 12, overtime: 12 };
const MAX_PERIODS_PER_PAGE = 13;

const shownUnder = (balance: BalanceKind, lines: readonly Line[]) =>
  lines.filter((line) => line.balance === balance || (line.balance === 'unpaid' && balance === 'vacation'));

async function settledPage(
  { db, caller, organisation }: CallContext,
  balance: BalanceKind,
  to: CalendarDate,
) {
  const earliest = laterDate(addMonths(addDays(to, 1), -MONTHS_PER_PAGE[balance]), caller.balancesFrom);
  const periods = periodsIn({ from: earliest, to }, organisation.periods).slice(-MAX_PERIODS_PER_PAGE);
  const settlements = await findSettlements(
    db,
    caller.id,
    periods.map((period) => period.to),
  );
  const from = laterDate(periods[0]?.from ?? earliest, caller.balancesFrom);
  return {
    items: shownUnder(
      balance,
      settlements.flatMap(({ lines }) => lines),
    ).reverse(),
    next: from > caller.balancesFrom ? addDays(from, -1) : null,
    from,
  };
}

async function latestSettledPage(ctx: CallContext, balance: BalanceKind) {
  const { last } = await getAccount(ctx.db, ctx.caller.id);
  return settledPage(ctx, balance, last?.through ?? addDays(ctx.caller.balancesFrom, -1));
}

export async function statement(
  ctx: CallContext,
  { balance, cursor }: InputOf<typeof getStatement>,
): Promise<StatementPage> {
  if (cursor) return { ...(await settledPage(ctx, balance, cursor)), today: null };
  // Both start by getting the account, in one request, so no approval can fall between them.
  const [facts, settled] = await Promise.all([loadFacts(ctx, ctx.caller), latestSettledPage(ctx, balance)]);
  const { summary, ledger } = summarise(facts, ctx.organisation, ctx.now);
  return {
    ...settled,
    items: [...shownUnder(balance, ledger.lines).reverse(), ...settled.items],
    today: { summary, forecast: shownUnder(balance, ledger.forecast) },
  };
}
