import { isRefund } from '@hourwell/domain/cards';
import { type Money, parseMoney } from '@hourwell/domain/money';
import type { ReceiptField, ReceiptFields, ReceiptReading } from '@hourwell/domain/receipts';
import type { Format } from '../../../i18n/createFormat';
import { type ExpenseValues, type FillableField, unsignedText } from './expenseValues';

export type Filling = Partial<Pick<ExpenseValues, FillableField>>;

const isTypedAs = (text: string, amount: Money) =>
  Math.abs(parseMoney(text, amount.currency)?.minor ?? NaN) === Math.abs(amount.minor);

/** What a reading puts in the form. It never changes a field that was typed, nor what such a field means. */
export function fillingFrom(
  fields: ReceiptFields,
  values: ExpenseValues,
  format: Pick<Format, 'typedMoney'>,
): Filling {
  const { merchant, date, total, vat } = fields;
  const isOpen = (field: FillableField) => !values.settled.includes(field);
  // Another amount than the receipt's may be in another currency, or only a share of it.
  const isReceiptsAmount = isOpen('amount') || !total || isTypedAs(values.amount, total);
  const currency = (isOpen('currency') && isReceiptsAmount && fields.currency) || values.currency;

  const offered: Filling = {
    currency,
    merchant: merchant ?? '',
    date: date ?? values.date,
    amount: total ? unsignedText(total, format) : '',
    refund: total !== null && isReceiptsAmount && isRefund({ amount: total }),
    vat: vat && isReceiptsAmount ? unsignedText(vat, format) : '',
  };
  return Object.fromEntries(Object.entries(offered).filter(([field]) => isOpen(field as FillableField)));
}

const FORM_FIELDS = {
  merchant: 'merchant',
  date: 'date',
  total: 'amount',
  vat: 'vat',
  currency: 'currency',
} as const satisfies Record<ReceiptField, FillableField>;

/** A mark goes away once the person has changed the field. */
export const unsureFields = (reading: ReceiptReading | null, settled: FillableField[]): FillableField[] =>
  (reading?.unsure ?? []).map((field) => FORM_FIELDS[field]).filter((field) => !settled.includes(field));

/** The receipt's total, when the reading is sure of it and the form says something else. */
export function differingTotal(reading: ReceiptReading | null, { amount, currency }: ExpenseValues) {
  const total = reading?.unsure.includes('total') ? null : reading?.fields.total;
  if (!total || !amount.trim()) return null;
  const sameCurrency = currency === total.currency || reading?.unsure.includes('currency');
  return sameCurrency && isTypedAs(amount, total) ? null : total;
}
