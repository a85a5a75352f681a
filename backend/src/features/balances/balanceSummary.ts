import { type BalanceSummary, summarise } from '@hourwell/domain/balances';
import type { Person } from '@hourwell/domain/people';
import type { Context } from '../../server';
import { loadFacts } from './loadFacts';

export const balanceSummary = async (ctx: Context, person: Person): Promise<BalanceSummary> =>
  summarise(await loadFacts(ctx, person), ctx.organisation, ctx.now).summary;
