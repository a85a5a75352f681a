import type { Absence } from '@hourwell/domain/absence';
import { effectOfAbsence } from '@hourwell/domain/balances';
import type { Person } from '@hourwell/domain/people';
import type { Context } from '../../server';
import { loadFacts } from '../balances/loadFacts';

/** Reads once what it takes to cost an absence, or a part of it. Null when it draws on no balance. */
export async function loadCosting(ctx: Context, person: Person, absence: Absence) {
  if (absence.type.draws === 'none') return null;
  const facts = await loadFacts(ctx, person, { candidate: absence });
  return {
    /** All that the person holds from the absence's first work date on. */
    held: facts.absences,
    effectOf: (version: Absence) => effectOfAbsence(facts, version, ctx.organisation, ctx.now),
  };
}
