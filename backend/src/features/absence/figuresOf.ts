import type { AbsenceFigures } from '@hourwell/api/absence';
import { type Absence, holdsDates, pendingChange, withoutDates } from '@hourwell/domain/absence';
import { minus } from '@hourwell/domain/balances';
import type { Person } from '@hourwell/domain/people';
import type { Context } from '../../server';
import { previewAbsence } from '../balances/previewAbsence';

/** What is over and decided is not costed again: that would mean reading everything since, and Balances has its lines. */
export async function figuresOf(ctx: Context, employee: Person, absence: Absence): Promise<AbsenceFigures> {
  const effectOf = (version: Absence) =>
    holdsDates(version) ? previewAbsence(ctx, null, employee, version) : null;
  if (absence.status !== 'approved') return { absence, effect: await effectOf(absence), returns: null };

  const change = pendingChange(absence);
  const [effect, afterChange] = await Promise.all([
    change || absence.to >= ctx.today ? effectOf(absence) : null,
    change && effectOf(withoutDates(absence, change)),
  ]);
  return {
    absence,
    effect: effect && { ...effect, refusal: null },
    returns: effect && change && minus(effect.cost, afterChange?.cost ?? 0),
  };
}
