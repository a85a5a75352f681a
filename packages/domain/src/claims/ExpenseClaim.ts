import { z } from 'zod';
import { calendarDateSchema, dayCount, type Instant } from '../calendar';
import { textSchema } from '../input';
import type { Money } from '../money';
import type { Decision } from '../tasks';
import type { ExchangeRate } from './exchangeRates';
import type { Expense } from './Expense';

const MAX_CLAIM_DAYS = 366;
export const MAX_CLAIM_EXPENSES = 100;
export const MAX_CLAIM_TRIPS = 100;

export const claimHeadingSchema = z
  .strictObject({
    title: textSchema(80).min(1),
    from: calendarDateSchema,
    to: calendarDateSchema,
    destination: textSchema(120).default(''),
    purpose: textSchema(500).default(''),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'endsBeforeStart' })
  .refine((dates) => dayCount(dates) <= MAX_CLAIM_DAYS, { path: ['to'], error: 'tooManyDays' });

export type ClaimHeading = z.infer<typeof claimHeadingSchema>;

export type ClaimStatus = 'draft' | 'submitted' | 'approved' | 'rejected' | 'paid';

/** What payroll pays out under one code. */
export interface PayrollAmount {
  payrollCode: string;
  amount: Money;
}

/** An expense's worth in the home currency. `rate` is null when nothing was converted. */
export interface HomeAmount {
  amount: Money;
  rate: ExchangeRate | null;
}

/** All in the home currency. */
export interface ClaimTotals {
  ownExpenses: Money;
  cardExpenses: Money;
  mileage: Money;
  tripCount: number;
  total: Money;
  /** Own-paid expenses plus mileage: the figure that payroll gets. */
  toBePaid: Money;
  /** By expense id. Null marks an expense that has no rate, and so is in none of the sums. */
  homeAmounts: Record<string, HomeAmount | null>;
  /** False while an expense or a trip lacks its rate. */
  complete: boolean;
}

/** The claim as it was handed in. Later rates and settings do not change it. */
export interface Submission {
  at: Instant;
  totals: ClaimTotals;
  /** Adds up to `totals.toBePaid`. */
  payroll: PayrollAmount[];
}

export interface ExpenseClaim extends ClaimHeading {
  id: string;
  userId: string;
  status: ClaimStatus;
  createdAt: Instant;
  expenses: Expense[];
  tripIds: string[];
  /** Card transactions within the dates that the employee took off the claim. */
  takenOffCardTxIds: string[];
  /** Null while the claim can be changed; its totals are then worked out on each reading. */
  submission: Submission | null;
  decision: Decision | null;
  /** The payroll export that paid it. */
  payrollExportId: string | null;
}

/** A rejected claim is put right and submitted again. */
export const isClaimOpen = ({ status }: { status: ClaimStatus }) =>
  status === 'draft' || status === 'rejected';
