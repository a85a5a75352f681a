import { chunk } from 'es-toolkit';
import type { Context } from '../../server';
import { findClaim, markClaimPaid } from '../claims/claimRepository';
import { listClaimIdsOf } from './payrollRepository';
import { requireBatch } from './requireBatch';

const CLAIMS_PER_TRANSACTION = 100;

/** Safe to repeat. Gives how many of the batch's claims were not marked paid before. */
export async function markBatchPaid({ db }: Context, number: number) {
  await requireBatch(db, number);
  let marked = 0;
  for (const ids of chunk(await listClaimIdsOf(db, number), CLAIMS_PER_TRANSACTION))
    marked += await db.transaction(async (tx) => {
      const claims = await Promise.all(ids.map((id) => findClaim(tx, id)));
      const unpaid = claims.flatMap((claim) => (claim?.status === 'approved' ? [claim] : []));
      for (const claim of unpaid) markClaimPaid(tx, claim, String(number));
      return unpaid.length;
    });
  return marked;
}
