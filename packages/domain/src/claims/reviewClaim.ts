import { type CalendarDate, isWithin } from '../calendar';
import { amountAgreement, type CardTransaction, resembles } from '../cards';
import type { Money } from '../money';
import { isSameDrive, type PricedTrip, type Trip } from '../trips';
import { type ClaimedExpense, duplicateOf } from './ClaimedExpense';
import { CLAIM_BLOCKERS } from './claimRefusal';
import { categoryOf, type ClaimTerms } from './claimTotals';
import type { Expense } from './Expense';
import { type ClaimTotals, type ExpenseClaim, isClaimOpen } from './ExpenseClaim';

type Blocker = (typeof CLAIM_BLOCKERS)[number];
type Caution =
  'duplicate' | 'resembles-card' | 'card-amount-differs' | 'no-card-transaction' | 'outside-dates';

export interface ClaimWarning {
  kind: Blocker | Caution;
  /** The item that it is about; null for the claim as a whole. */
  item: {
    type: 'expense' | 'trip' | 'card';
    id: string;
    name: string;
    date: CalendarDate;
    amount: Money | null;
  } | null;
}

export const blocksSubmission = (warning: ClaimWarning): warning is ClaimWarning & { kind: Blocker } =>
  CLAIM_BLOCKERS.some((kind) => kind === warning.kind);

/** A claim with what lies around it. */
export interface ClaimFacts {
  claim: ExpenseClaim;
  totals: ClaimTotals;
  trips: PricedTrip[];
  /** The owner's unmatched transactions on and near the dates of the claim and its expenses. */
  unmatched: CardTransaction[];
  /** The owner's expenses from the same months, this claim's included. */
  claimed: ClaimedExpense[];
  /** The trips of the owner's claims that share a date with this one, its own included. */
  claimedTrips: Trip[];
}

/** Unmatched transactions within an open claim's dates belong to it, until they are taken off. */
export function unmatchedTransactions({ claim, unmatched }: Pick<ClaimFacts, 'claim' | 'unmatched'>) {
  const within = isClaimOpen(claim) ? unmatched.filter(({ date }) => isWithin(date, claim)) : [];
  const isOff = ({ id }: CardTransaction) => claim.takenOffCardTxIds.includes(id);
  return { linked: within.filter((transaction) => !isOff(transaction)), takenOff: within.filter(isOff) };
}

type Check = [kind: ClaimWarning['kind'], applies: unknown];

const warningsAbout = (item: ClaimWarning['item'], checks: Check[]): ClaimWarning[] =>
  checks.filter(([, applies]) => applies).map(([kind]) => ({ kind, item }));

function expenseWarnings(expense: Expense, facts: ClaimFacts, terms: ClaimTerms): ClaimWarning[] {
  const { id, merchant, date, amount, paidBy, cardCharge } = expense;
  const category = categoryOf(expense, terms);
  const valued = { merchant, date, amount, homeAmount: facts.totals.homeAmounts[id]?.amount ?? null };
  // A transaction that was turned into an expense of its own may still have paid one that is claimed back.
  const charges = [...facts.unmatched, ...facts.claimed.flatMap((other) => other.cardCharge ?? [])];
  const isClaimedBack =
    cardCharge && facts.claimed.some((other) => other.paidBy === 'employee' && resembles(cardCharge, other));
  return warningsAbout({ type: 'expense', id, name: merchant, date, amount }, [
    ['unknown-category', !category],
    ['missing-receipt', category && !category.receiptFree && !expense.receiptId],
    ['missing-rate', !valued.homeAmount],
    ['duplicate', isClaimedBack || duplicateOf(expense, facts.claimed)],
    ['resembles-card', paidBy === 'employee' && charges.some((charge) => resembles(charge, valued))],
    [
      'card-amount-differs',
      cardCharge && ['tipped', 'different'].includes(amountAgreement(cardCharge, valued)),
    ],
    ['no-card-transaction', paidBy === 'company_card' && !cardCharge],
    ['outside-dates', !isWithin(date, facts.claim)],
  ]);
}

function tripWarnings(trip: PricedTrip, { claim, claimedTrips }: ClaimFacts): ClaimWarning[] {
  const { id, from, to, date } = trip;
  return warningsAbout({ type: 'trip', id, name: `${from} – ${to}`, date, amount: null }, [
    ['missing-mileage-rate', !trip.allowance],
    ['duplicate', claimedTrips.some((other) => other.id !== id && isSameDrive(trip, other))],
    ['outside-dates', !isWithin(date, claim)],
  ]);
}

/** What the owner and the approver should know, blockers first. Nothing blocks a claim that is handed in. */
export function reviewClaim(facts: ClaimFacts, terms: ClaimTerms): ClaimWarning[] {
  const { claim, trips } = facts;
  const warnings: ClaimWarning[] = [
    ...unmatchedTransactions(facts).linked.map(({ id, merchant, date, amount }): ClaimWarning => ({
      kind: 'unmatched-card',
      item: { type: 'card', id, name: merchant, date, amount },
    })),
    ...claim.expenses.flatMap((expense) => expenseWarnings(expense, facts, terms)),
    ...trips.flatMap((trip) => tripWarnings(trip, facts)),
  ];
  if (claim.expenses.length + trips.length === 0) warnings.push({ kind: 'empty', item: null });

  const cautions = warnings.filter((warning) => !blocksSubmission(warning));
  return isClaimOpen(claim) ? [...warnings.filter(blocksSubmission), ...cautions] : cautions;
}
