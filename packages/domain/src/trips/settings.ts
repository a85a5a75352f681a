import { z } from 'zod';
import { calendarDateSchema } from '../calendar';

export const VEHICLES = ['private_car', 'company_car'] as const;
export const vehicleSchema = z.enum(VEHICLES);
export type Vehicle = z.infer<typeof vehicleSchema>;

const mileageRateSchema = z.strictObject({
  vehicle: vehicleSchema,
  /** The first day of the rate. It holds until the vehicle's next one. */
  from: calendarDateSchema,
  /** Major units of the home currency for each kilometre. 0 means that the vehicle earns nothing. */
  perKm: z.number().min(0).max(100_000),
});

export type MileageRate = z.infer<typeof mileageRateSchema>;

export const tripSettingsSchema = z
  .strictObject({
    mileageRates: z
      .array(mileageRateSchema)
      .max(200)
      .refine(
        (rates) => new Set(rates.map((rate) => rate.vehicle + rate.from)).size === rates.length,
        'A vehicle has two rates from the same date',
      )
      .default([]),
    /** How long after a drive its points are kept. The trip and its distance stay. */
    keepRouteDays: z.int().min(0).max(3660).default(365),
  })
  .prefault({});

export type TripSettings = z.infer<typeof tripSettingsSchema>;
