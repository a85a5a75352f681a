import { z } from 'zod';
import { bilingualNameSchema, idSchema, payrollCodeSchema } from '../input';

const categorySchema = z.strictObject({
  id: idSchema,
  name: bilingualNameSchema,
  receiptFree: z.boolean().default(false),
  payrollCode: payrollCodeSchema.default('EXPENSE'),
});

const USUAL_CATEGORIES = [
  { id: 'meals', name: { en: 'Meals', sv: 'Måltider' } },
  { id: 'transport', name: { en: 'Tickets and taxi', sv: 'Biljetter och taxi' } },
  { id: 'lodging', name: { en: 'Lodging', sv: 'Logi' } },
  { id: 'fuel', name: { en: 'Fuel and charging', sv: 'Drivmedel och laddning' } },
  { id: 'parking', name: { en: 'Parking and tolls', sv: 'Parkering och vägavgifter' } },
  { id: 'entertainment', name: { en: 'Entertainment', sv: 'Representation' } },
  { id: 'supplies', name: { en: 'Supplies', sv: 'Material' } },
  { id: 'other', name: { en: 'Other', sv: 'Övrigt' } },
];

export const claimSettingsSchema = z
  .strictObject({
    categories: z
      .array(categorySchema)
      .min(1)
      .max(100)
      .refine((all) => new Set(all.map(({ id }) => id)).size === all.length, 'Two categories have one id')
      .prefault(USUAL_CATEGORIES),
    mileagePayrollCode: payrollCodeSchema.default('MILEAGE'),
    /** For how many days after its date an exchange rate holds when no newer one is there. */
    rateValidDays: z.int().min(0).max(62).default(7),
  })
  .prefault({});

export type ClaimSettings = z.infer<typeof claimSettingsSchema>;
