import { calendarDateSchema } from '@hourwell/domain/calendar';
import type { CardTransaction } from '@hourwell/domain/cards';
import {
  type ClaimedExpense,
  claimHeadingSchema,
  type ClaimTotals,
  type ClaimWarning,
  type ExpenseClaim,
  expenseEntrySchema,
  MAX_CLAIM_TRIPS,
} from '@hourwell/domain/claims';
import { cursorSchema, idSchema, type Page, textSchema } from '@hourwell/domain/input';
import { moneySchema } from '@hourwell/domain/money';
import type { PricedTrip } from '@hourwell/domain/trips';
import { z } from 'zod';
import { defineRead, defineWrite } from '../Call';

const claimId = z.strictObject({ id: idSchema });

interface Saved {
  id: string;
}

export type ClaimLabel = Pick<ExpenseClaim, 'id' | 'title' | 'from' | 'to' | 'destination' | 'status'>;

export interface ClaimSummary
  extends ClaimLabel, Pick<ClaimTotals, 'total' | 'toBePaid' | 'complete' | 'tripCount'> {
  expenseCount: number;
}

/** A claim as its owner and its approver see it. */
export interface ClaimStatement {
  claim: ExpenseClaim;
  totals: ClaimTotals;
  trips: PricedTrip[];
  warnings: ClaimWarning[];
}

export interface ClaimView extends ClaimStatement {
  /** Unmatched transactions within the claim's dates. Matched ones show on their expenses. */
  cards: { linked: CardTransaction[]; takenOff: CardTransaction[] };
  allowed: { edit: boolean; submit: boolean };
}

export interface ClaimPage extends Page<ClaimSummary> {
  /** How many receipts and card transactions are on no expense. Null after the first page. */
  waiting: { receipts: number; cards: number } | null;
}

/** The caller's claims, newest first. */
export const listClaims = defineRead(
  'claims/list',
  z.strictObject({ cursor: cursorSchema }),
).returns<ClaimPage>();

/** The caller's newest claims that can take another expense. */
export const listOpenClaims = defineRead('claims/open', z.strictObject({})).returns<{
  claims: ClaimLabel[];
}>();

export const getClaim = defineRead('claims/get', claimId).returns<ClaimView>();

/** Creates a claim or changes its heading. */
export const saveClaim = defineWrite(
  'claims/save',
  claimId.extend({ heading: claimHeadingSchema }),
).returns<Saved>();

/** Its receipts go back to the inbox, and its trips and card transactions can be claimed again. */
export const deleteClaim = defineWrite('claims/delete', claimId).returns<Saved>();

export const submitClaim = defineWrite(
  'claims/submit',
  claimId.extend({
    /** The total that the user reviewed. The claim is refused if it has become another since. */
    reviewedTotal: moneySchema.nullable().default(null),
  }),
).returns<Saved>();

/** Creates or changes an expense. With `cardTxId` it is matched to that transaction too. */
export const saveExpense = defineWrite(
  'claims/save-expense',
  z.strictObject({
    claimId: idSchema,
    id: idSchema,
    entry: expenseEntrySchema,
    cardTxId: idSchema.nullable().default(null),
  }),
).returns<Saved>();

/** Its receipt goes back to the inbox, and its card transaction is unmatched. */
export const deleteExpense = defineWrite(
  'claims/delete-expense',
  z.strictObject({ claimId: idSchema, id: idSchema }),
).returns<Saved>();

/** What the caller's own history says about an expense that is being entered. */
export const getExpenseHints = defineRead(
  'claims/expense-hints',
  z.strictObject({
    id: idSchema,
    claimId: idSchema.nullable().default(null),
    merchant: textSchema(120).min(1),
    date: calendarDateSchema.nullable().default(null),
    amount: moneySchema.nullable().default(null),
  }),
).returns<{ category: string | null; duplicate: ClaimedExpense | null }>();

/** The caller's finished trips within the claim's dates that are on no claim. */
export const listClaimableTrips = defineRead('claims/claimable-trips', claimId).returns<{
  trips: PricedTrip[];
}>();

export const addClaimTrips = defineWrite(
  'claims/add-trips',
  claimId.extend({ tripIds: z.array(idSchema).min(1).max(MAX_CLAIM_TRIPS) }),
).returns<Saved>();

export const removeClaimTrip = defineWrite(
  'claims/remove-trip',
  claimId.extend({ tripId: idSchema }),
).returns<Saved>();
