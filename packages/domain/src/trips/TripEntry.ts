import { z } from 'zod';
import { calendarDateSchema, clockTimeSchema } from '../calendar';
import { textSchema } from '../input';
import { dimensionsSchema } from '../organisation';
import { vehicleSchema } from './settings';

export const LONGEST_TRIP_KM = 5000;
export const TRIP_TEXT_LIMITS = { place: 120, purpose: 200, registration: 16, reason: 300 };

const kilometresSchema = z.number().min(0).max(10_000_000).nullable();

export const tripEntrySchema = z.strictObject({
  from: textSchema(TRIP_TEXT_LIMITS.place).min(1),
  to: textSchema(TRIP_TEXT_LIMITS.place).min(1),
  purpose: textSchema(TRIP_TEXT_LIMITS.purpose).min(1),
  vehicle: vehicleSchema,
  registration: textSchema(TRIP_TEXT_LIMITS.registration).default(''),
  odometerStart: kilometresSchema.default(null),
  odometerEnd: kilometresSchema.default(null),
  dimensions: dimensionsSchema.default({}),
  /** Null takes the measured distance, or for a trip entered by hand, the odometer's. */
  distanceKm: kilometresSchema.default(null),
  correctionReason: textSchema(TRIP_TEXT_LIMITS.reason).default(''),
  /** For a trip entered by hand. A recorded trip keeps its own times. */
  when: z
    .strictObject({
      date: calendarDateSchema,
      start: clockTimeSchema.nullable().default(null),
      end: clockTimeSchema.nullable().default(null),
    })
    .nullable()
    .default(null),
});

/** What the driver says about a trip. */
export type TripEntry = z.infer<typeof tripEntrySchema>;
