import {
  balanceRefusal,
  balancesOn,
  FORECAST_YEARS,
  lastForecastDate,
  ledger,
  settledBalancesOn,
} from '@hourwell/domain/balances';
import type { CalendarDate } from '@hourwell/domain/calendar';
import { periodAround } from '@hourwell/domain/organisation';
import type { CallContext } from '../../server';
import { findSettlement } from './balanceRepository';
import { loadFacts } from './loadFacts';
import { readAhead } from './readAhead';

export async function balancesOnDate(ctx: CallContext, { date }: { date: CalendarDate }) {
  const { caller, db, organisation, now, today } = ctx;
  if (date < caller.balancesFrom) throw balanceRefusal('before-start', { date: caller.balancesFrom });
  if (date > lastForecastDate(today)) throw balanceRefusal('too-far-ahead', { years: FORECAST_YEARS });
  const [settlement, ready] = await Promise.all([
    findSettlement(db, caller.id, periodAround(date, organisation.periods).to),
    readAhead(ctx, caller.id),
  ]);
  return settlement
    ? settledBalancesOn(date, settlement)
    : balancesOn(date, ledger(await loadFacts(ready, caller), organisation, now, date));
}
