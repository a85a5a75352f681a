import {
  type Absence,
  applicableDates,
  datesRefusal,
  overlapRefusal,
  sharedNight,
  workDatesReached,
} from '@hourwell/domain/absence';
import type { CallContext } from '../../server';
import { loadPlan } from '../schedule/loadPlan';
import { listAbsencesFrom } from './absenceRepository';
import { loadCosting } from './loadCosting';

async function loadNightShifts(ctx: CallContext, absence: Absence, others: readonly Absence[]) {
  const nights = others.flatMap((other) => sharedNight(absence, other) ?? []);
  const plans = await Promise.all(nights.map((date) => loadPlan(ctx, ctx.caller, { from: date, to: date })));
  return plans.flat().flatMap(({ shifts }) => shifts);
}

/**
 * Why the caller cannot have these dates, or else what they cost. In a transaction, reading the other
 * absences makes one of two racing applications start over and find the other.
 */
export async function examine(ctx: CallContext, absence: Absence) {
  const refusal = datesRefusal(absence, applicableDates(ctx.caller, ctx.today));
  if (refusal) return { refusal, effect: null };

  const costing = await loadCosting(ctx, ctx.caller, absence);
  const others =
    costing?.held ?? (await listAbsencesFrom(ctx.db, absence.userId, workDatesReached(absence).from));
  const overlap = overlapRefusal(absence, others, await loadNightShifts(ctx, absence, others));
  return { refusal: overlap, effect: overlap || !costing ? null : costing.effectOf(absence) };
}
