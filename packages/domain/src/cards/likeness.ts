import { addDays, type DateRange, daysBetween } from '../calendar';
import type { Money } from '../money';
import { type CardCharge, isRefund, type Payment } from './CardTransaction';
import { merchantsAgree } from './merchantWords';

/** A statement may show the day of booking, and a hotel may charge before or after the stay. */
const BOOKING_DAYS = 5;
/** The same amount this close in time is suspect under any name: statements often show a shop's owner. */
const SAME_AMOUNT_DAYS = 2;
const MAX_TIP = 0.25;
const MAX_EXCHANGE_MARGIN = 0.06;

/** The dates on which the other record of a payment made within `range` can lie. */
export const bookingWindow = ({ from, to }: DateRange): DateRange => ({
  from: addDays(from, -BOOKING_DAYS),
  to: addDays(to, BOOKING_DAYS),
});

/** An expense beside its worth in the home currency, where that is known. */
export interface ValuedPayment extends Payment {
  homeAmount: Money | null;
}

/** `unknown` means that the two are in different currencies with no rate between them. */
export type AmountAgreement = 'same' | 'converted' | 'tipped' | 'unknown' | 'different';

export function amountAgreement(charge: CardCharge, { amount, homeAmount }: ValuedPayment): AmountAgreement {
  const charged = [charge.originalAmount, charge.amount].find((one) => one?.currency === amount.currency);
  if (charged) {
    const excess = charged.minor / amount.minor - 1;
    if (excess === 0) return 'same';
    return excess > 0 && excess <= MAX_TIP ? 'tipped' : 'different';
  }
  if (homeAmount?.currency !== charge.amount.currency) return 'unknown';
  return Math.abs(charge.amount.minor / homeAmount.minor - 1) <= MAX_EXCHANGE_MARGIN
    ? 'converted'
    : 'different';
}

const daysApart = (a: Payment, b: Payment) => Math.abs(daysBetween(a.date, b.date));

/** Whether the two are probably one payment. */
export function resembles(charge: CardCharge, expense: ValuedPayment): boolean {
  const days = daysApart(charge, expense);
  if (days > BOOKING_DAYS || isRefund(charge) !== isRefund(expense)) return false;
  const amounts = amountAgreement(charge, expense);
  if (amounts === 'same' && days <= SAME_AMOUNT_DAYS) return true;
  return amounts !== 'different' && merchantsAgree(charge.merchant, expense.merchant);
}

const AMOUNT_POINTS: Record<AmountAgreement, number> = {
  same: 6,
  converted: 4,
  tipped: 2,
  unknown: 1,
  different: 0,
};

const likelihood = (charge: CardCharge, expense: ValuedPayment) =>
  (resembles(charge, expense) ? 20 : 0) +
  AMOUNT_POINTS[amountAgreement(charge, expense)] +
  (merchantsAgree(charge.merchant, expense.merchant) ? 3 : 0) +
  3 / (1 + daysApart(charge, expense));

/** The expenses that a transaction can be matched to, likeliest first. */
export const likeliestFirst = <Candidate extends ValuedPayment>(
  charge: CardCharge,
  expenses: readonly Candidate[],
): Candidate[] =>
  expenses
    .filter((expense) => isRefund(expense) === isRefund(charge))
    .map((expense) => ({ expense, points: likelihood(charge, expense) }))
    .sort((a, b) => b.points - a.points)
    .map(({ expense }) => expense);
