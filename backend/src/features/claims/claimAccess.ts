import { type ExpenseClaim, requireOpen } from '@hourwell/domain/claims';
import { mayApprove } from '@hourwell/domain/people';
import { commonRefusal } from '@hourwell/domain/refusal';
import type { CallContext, Transaction } from '../../server';
import { findClaim, putClaim } from './claimRepository';

export type ChangeContext = CallContext & { db: Transaction };

export async function ownClaim({ db, caller }: CallContext, id: string) {
  const claim = await findClaim(db, id);
  if (claim?.userId !== caller.id) throw commonRefusal('not-found');
  return claim;
}

/** Changes the caller's open claim, and whatever else `change` writes, in one transaction. */
export const changeClaim = (
  ctx: CallContext,
  id: string,
  change: (ctx: ChangeContext, claim: ExpenseClaim) => ExpenseClaim | Promise<ExpenseClaim>,
) =>
  ctx.db.transaction(async (db) => {
    const within = { ...ctx, db };
    putClaim(db, await change(within, requireOpen(await ownClaim(within, id))));
  });

/** The approver sees a claim only once it is handed in. */
export async function mayReviewClaim({ db, caller }: CallContext, claimId: string) {
  const claim = await findClaim(db, claimId);
  return claim !== null && claim.submission !== null && mayApprove(caller, claim.userId);
}
