import type { CalendarDate } from '@hourwell/domain/calendar';
import { type CardTransaction, isRefund } from '@hourwell/domain/cards';
import { type Expense, expenseEntrySchema, type PaidBy } from '@hourwell/domain/claims';
import { idSchema } from '@hourwell/domain/input';
import { type Money, money, parseMoney } from '@hourwell/domain/money';
import type { Dimensions } from '@hourwell/domain/organisation';
import { z } from 'zod';
import type { Format } from '../../../i18n/createFormat';

/** What an expense form starts from. With none of these it is blank. */
export interface ExpenseSource {
  claimId?: string;
  expense?: Expense;
  receiptId?: string;
  transaction?: CardTransaction;
}

export const expenseDraftKey = ({ expense, receiptId, transaction, claimId }: ExpenseSource) =>
  `expense-${expense?.id ?? receiptId ?? transaction?.id ?? claimId ?? 'new'}`;

/** The fields that a reading or the person's history can fill in. */
export type FillableField =
  'merchant' | 'date' | 'amount' | 'currency' | 'vat' | 'refund' | 'category' | 'claimId';

export interface ExpenseValues {
  claimId: string | null;
  merchant: string;
  date: CalendarDate | null;
  amount: string;
  currency: string;
  vat: string;
  refund: boolean;
  category: string | null;
  paidBy: PaidBy;
  note: string;
  dimensions: Dimensions;
  receiptId: string | null;
  /** The fields that the person has set, which nothing fills in any more. */
  settled: FillableField[];
}

export const unsignedText = (amount: Money, format: Pick<Format, 'typedMoney'>) =>
  format.typedMoney({ ...amount, minor: Math.abs(amount.minor) });

/** A refund is said with the switch or with a minus sign. */
export function amountOf({
  amount,
  currency,
  refund,
}: Pick<ExpenseValues, 'amount' | 'currency' | 'refund'>) {
  const typed = parseMoney(amount, currency);
  return typed && refund ? money(0 - Math.abs(typed.minor), currency) : typed;
}

/** VAT takes the amount's sign. Text that is no amount is passed on as it is, for the schema to refuse. */
function vatOf(values: ExpenseValues) {
  const typed = parseMoney(values.vat, values.currency);
  if (!typed) return values.vat.trim() || null;
  const amount = amountOf(values);
  return money(amount && isRefund({ amount }) ? 0 - Math.abs(typed.minor) : typed.minor, values.currency);
}

export const expenseValuesSchema = z
  .custom<ExpenseValues>()
  .transform((values): unknown => {
    const { currency, refund, settled, ...same } = values;
    return { ...same, amount: amountOf(values), vat: vatOf(values) };
  })
  .pipe(expenseEntrySchema.safeExtend({ claimId: idSchema }));

export function startingValues(
  { claimId, expense, receiptId, transaction }: ExpenseSource,
  { currency, today, format }: { currency: string; today: CalendarDate; format: Format },
): ExpenseValues {
  const blank: ExpenseValues = {
    claimId: claimId ?? null,
    merchant: '',
    // A receipt has a date of its own, and today would pass for it unnoticed.
    date: receiptId ? null : today,
    amount: '',
    currency,
    vat: '',
    refund: false,
    category: null,
    paidBy: 'employee',
    note: '',
    dimensions: {},
    receiptId: receiptId ?? null,
    settled: [],
  };
  const payment = expense ?? transaction;
  if (!payment) return blank;

  const known: ExpenseValues = {
    ...blank,
    merchant: payment.merchant,
    date: payment.date,
    amount: unsignedText(payment.amount, format),
    currency: payment.amount.currency,
    refund: isRefund(payment),
    settled: ['merchant', 'date', 'amount', 'currency', 'refund'],
  };
  if (!expense) return { ...known, paidBy: 'company_card' };
  return {
    ...known,
    claimId: expense.claimId,
    vat: expense.vat ? unsignedText(expense.vat, format) : '',
    category: expense.category,
    paidBy: expense.declaredPaidBy,
    note: expense.note,
    dimensions: expense.dimensions,
    receiptId: expense.receiptId,
    settled: [...known.settled, 'category', ...(expense.vat ? ['vat' as const] : [])],
  };
}
