import type { Absence } from '@hourwell/domain/absence';
import { type AbsenceEffect, effectOfAbsence } from '@hourwell/domain/balances';
import type { Person } from '@hourwell/domain/people';
import type { Context, Transaction } from '../../server';
import { loadFacts } from './loadFacts';

/** Null where the application draws on no balance. Within a transaction, the answer holds until its commit. */
export async function previewAbsence(
  ctx: Context,
  tx: Transaction | null,
  person: Person,
  candidate: Absence,
): Promise<AbsenceEffect | null> {
  if (candidate.type.draws === 'none') return null;
  const facts = await loadFacts({ ...ctx, db: tx ?? ctx.db }, person, { candidate });
  return effectOfAbsence(facts, candidate, ctx.organisation, ctx.now);
}
