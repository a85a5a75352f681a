import type { Adjustment, Checkpoint } from '@hourwell/domain/balances';
import { periodAround } from '@hourwell/domain/organisation';
import type { Person } from '@hourwell/domain/people';
import type { Context } from '../../server';
import { findSettlements } from './balanceRepository';

/** Someone who is hired again starts afresh, since all that they had went to payroll when they left. */
export function unlessHiredAgain(checkpoint: Checkpoint | null, { hired }: Person) {
  const left = checkpoint?.employment.left;
  return left && left <= checkpoint.through && checkpoint.through < hired ? null : checkpoint;
}

/** The opening balances that were settled before the person's date of hire. */
export async function spentOpenings(
  { db, organisation }: Context,
  person: Person,
  openings: readonly Adjustment[],
) {
  const periodEndOf = ({ date }: Adjustment) => periodAround(date, organisation.periods).to;
  const beforeHire = new Set(openings.map(periodEndOf).filter((end) => end < person.hired));
  const settled = await findSettlements(db, person.id, [...beforeHire]);
  return openings.filter((opening) => settled.some(({ through }) => through === periodEndOf(opening)));
}
