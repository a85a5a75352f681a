import { z } from 'zod';
import { calendarDateSchema } from '../calendar';
import type { CardCharge } from '../cards';
import { idSchema, textSchema } from '../input';
import { type Money, moneySchema } from '../money';
import { dimensionsSchema } from '../organisation';

const paidBySchema = z.enum(['employee', 'company_card']);
export type PaidBy = z.infer<typeof paidBySchema>;

/** VAT is a part of the amount: the same currency and sign, and no larger. */
const vatFits = (vat: Money, amount: Money) =>
  vat.currency === amount.currency &&
  vat.minor * Math.sign(amount.minor) >= 0 &&
  Math.abs(vat.minor) <= Math.abs(amount.minor);

/** What the employee enters. A refund has a negative amount. */
export const expenseEntrySchema = z
  .strictObject({
    date: calendarDateSchema,
    merchant: textSchema(120).min(1),
    amount: moneySchema.refine((amount) => amount.minor !== 0),
    vat: moneySchema.nullable().default(null),
    category: idSchema,
    paidBy: paidBySchema.default('employee'),
    note: textSchema(500).default(''),
    receiptId: idSchema.nullable().default(null),
    dimensions: dimensionsSchema.default({}),
  })
  .refine(({ vat, amount }) => !vat || vatFits(vat, amount), { path: ['vat'] });

export type ExpenseEntry = z.infer<typeof expenseEntrySchema>;

export interface Expense extends ExpenseEntry {
  id: string;
  claimId: string;
  cardTxId: string | null;
  /** What the matched transaction says. */
  cardCharge: CardCharge | null;
  /** Who paid in the employee's own words. A card match overrules it in `paidBy` for as long as it stands. */
  declaredPaidBy: PaidBy;
}
