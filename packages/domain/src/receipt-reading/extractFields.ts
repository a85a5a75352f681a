import type { CalendarDate } from '../calendar';
import { decimalsOf, money } from '../money';
import { NO_RECEIPT_FIELDS, type ReceiptField, type ReceiptReading } from '../receipts';
import { entriesIn } from './Entry';
import { findDate } from './findDate';
import type { Finding } from './Finding';
import { findMerchant } from './findMerchant';
import { findOrigin } from './findOrigin';
import { findTotal } from './findTotal';
import { findVat } from './findVat';
import { findVatLines } from './findVatLines';
import { fold } from './fold';
import type { Phrase } from './Phrase';
import { rowsOf } from './Row';
import { vocabularyOf } from './Vocabulary';

export interface Circumstances {
  today: CalendarDate;
  /** Taken, and marked unsure, when the receipt gives no sign of its currency. */
  homeCurrency: string;
}

export function extractFields(
  phrases: readonly Phrase[],
  { today, homeCurrency }: Circumstances,
): Pick<ReceiptReading, 'fields' | 'unsure'> {
  const rows = rowsOf(phrases);
  const origin = findOrigin(rows, homeCurrency);
  const { country, currency } = origin;
  const vocabulary = vocabularyOf(origin.languages);

  const decimals = decimalsOf(currency.value);
  const entries = entriesIn(
    rows.filter((row) => !origin.isConverted(row)),
    vocabulary,
    {
      decimals,
      whole: country?.wholeAmounts ?? decimals === 0,
      signs: [currency.value, ...(country?.signs ?? [])].map(fold),
    },
  );
  const vatRates = country?.vatRates ?? [];
  const vatLines = findVatLines(entries, vatRates);
  const total = findTotal(entries, vatLines, vatRates);
  const vat = findVat(entries, vatLines, total ? [total.value, ...total.earlierSums] : [], vatRates);
  const date = findDate(rows, vocabulary, origin, today);
  const merchant = findMerchant(rows, vocabulary, origin);
  // Any photo with writing in it has a first line, which does not make it a receipt.
  if (!total && !date && !currency.sure) return { fields: NO_RECEIPT_FIELDS, unsure: [] };

  const moneyOf = (size: Finding<number> | null) =>
    size && money(total?.refund ? 0 - size.value : size.value, currency.value);
  const findings = { merchant, date, total, vat, currency };
  return {
    fields: {
      merchant: merchant?.value ?? null,
      date: date?.value ?? null,
      total: moneyOf(total),
      vat: moneyOf(vat),
      currency: currency.value,
    },
    unsure: (Object.keys(findings) as ReceiptField[]).filter((field) => findings[field]?.sure === false),
  };
}
