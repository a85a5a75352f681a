import type { CardTransaction } from '@hourwell/domain/cards';
import type { ClaimedExpense } from '@hourwell/domain/claims';
import { cursorSchema, idSchema, type Page } from '@hourwell/domain/input';
import { z } from 'zod';
import { defineRead, defineWrite } from '../Call';

const transactionId = z.strictObject({ id: idSchema });
const transactionOnClaim = transactionId.extend({ claimId: idSchema });

export interface FlaggedTransaction extends CardTransaction {
  /** An expense that the employee has claimed back, and that this transaction seems to have paid. */
  lookalike: ClaimedExpense | null;
}

export interface CardTransactionView {
  transaction: FlaggedTransaction;
  /** Expenses on open claims that it can be matched to, likeliest first. */
  candidates: (ClaimedExpense & { likely: boolean })[];
}

/** The caller's unmatched transactions, newest first. */
export const listUnmatchedTransactions = defineRead(
  'cards/unmatched',
  z.strictObject({ cursor: cursorSchema }),
).returns<Page<FlaggedTransaction>>();

export const getCardTransaction = defineRead('cards/get', transactionId).returns<CardTransactionView>();

export const matchTransaction = defineWrite(
  'cards/match',
  transactionOnClaim.extend({ expenseId: idSchema }),
).returns<{ id: string }>();

export const unmatchTransaction = defineWrite('cards/unmatch', transactionOnClaim).returns<{ id: string }>();

/** Takes an unmatched transaction off a claim, or puts it back. */
export const setTransactionLink = defineWrite(
  'cards/set-link',
  transactionOnClaim.extend({ linked: z.boolean() }),
).returns<{ id: string }>();
