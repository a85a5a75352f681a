import { monthKey } from '@hourwell/domain/calendar';
import type { InputOf } from '@hourwell/api';
import type { deleteExpense, getExpenseHints, saveExpense } from '@hourwell/api/claims';
import {
  categoryOf,
  claimedExpenses,
  duplicateOf,
  enterExpense,
  type Expense,
  expenseIn,
  withoutExpense,
} from '@hourwell/domain/claims';
import { isEqual } from 'es-toolkit';
import type { CallContext } from '../../server';
import { matchExpense } from '../cards/cardMatching';
import { releaseCardTransaction } from '../cards/cardRepository';
import { requireDimensions } from '../dimensions/requireDimensions';
import { linkReceipt } from '../receipts/linkReceipt';
import { findUsualCategory, rememberCategory } from './categoryRepository';
import { changeClaim, type ChangeContext } from './claimAccess';
import { fileClaimUnder, listClaimsInMonths } from './claimRepository';

export async function storeExpense(
  call: CallContext,
  { claimId, id, entry, cardTxId }: InputOf<typeof saveExpense>,
) {
  await changeClaim(call, claimId, async (ctx, claim) => {
    const before = expenseIn(claim, id);
    const entered = enterExpense(claim, id, entry, ctx.organisation);
    const [changed] = await Promise.all([
      cardTxId ? matchExpense(ctx.db, entered, id, cardTxId) : entered,
      linkReceipt(ctx, {
        receiptId: entry.receiptId,
        previousReceiptId: before?.receiptId ?? null,
        claimId,
        expenseId: id,
      }),
      fileClaimUnder(ctx.db, claim, monthKey(entry.date)),
      isEqual(entry.dimensions, before?.dimensions) || requireDimensions(ctx, [entry.dimensions]),
    ]);
    rememberCategory(ctx.db, claim.userId, entry.merchant, entry.category);
    return changed;
  });
  return { id };
}

/** Gives back what an expense holds: its receipt to the inbox, and its transaction to the unmatched ones. */
export const releaseExpense = (ctx: ChangeContext, { id, claimId, receiptId, cardTxId }: Expense) =>
  Promise.all([
    linkReceipt(ctx, { receiptId: null, previousReceiptId: receiptId, claimId, expenseId: id }),
    cardTxId && releaseCardTransaction(ctx.db, cardTxId),
  ]);

export async function removeExpense(call: CallContext, { claimId, id }: InputOf<typeof deleteExpense>) {
  await changeClaim(call, claimId, async (ctx, claim) => {
    const expense = expenseIn(claim, id);
    if (expense) await releaseExpense(ctx, expense);
    return withoutExpense(claim, id);
  });
  return { id };
}

export async function readExpenseHints(
  { db, caller, organisation }: CallContext,
  { date, amount, ...entered }: InputOf<typeof getExpenseHints>,
) {
  const [category, neighbours] = await Promise.all([
    findUsualCategory(db, caller.id, entered.merchant),
    date && amount ? listClaimsInMonths(db, caller.id, [monthKey(date)]) : [],
  ]);
  const claimed = claimedExpenses(neighbours, {}, organisation);
  return {
    category: category && categoryOf({ category }, organisation) ? category : null,
    duplicate: date && amount && duplicateOf({ ...entered, date, amount, cardTxId: null }, claimed),
  };
}
