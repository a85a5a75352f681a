import type { AbsenceFigures } from '@hourwell/api/absence';
import { type Absence, holdsDates, isWaiting, pendingChange, withoutDates } from '@hourwell/domain/absence';
import { minus } from '@hourwell/domain/balances';
import type { Person } from '@hourwell/domain/people';
import type { Context } from '../../server';
import { loadCosting } from './loadCosting';

/** What is over and decided is not costed again: that would mean reading everything since, and Balances has its lines. */
export async function figuresOf(ctx: Context, employee: Person, absence: Absence): Promise<AbsenceFigures> {
  const isLive = isWaiting(absence) || (holdsDates(absence) && absence.to >= ctx.today);
  const costing = isLive ? await loadCosting(ctx, employee, absence) : null;
  const effect = costing?.effectOf(absence) ?? null;
  if (!costing || !effect || absence.status === 'pending') return { absence, effect, returns: null };

  const change = pendingChange(absence);
  const rest = change && withoutDates(absence, change);
  const restCost = (rest && holdsDates(rest) && costing.effectOf(rest)?.cost) || 0;
  return { absence, effect: { ...effect, refusal: null }, returns: rest && minus(effect.cost, restCost) };
}
