import { calendarDateSchema, parseClockTime } from '@hourwell/domain/calendar';
import { dimensionsSchema } from '@hourwell/domain/organisation';
import { Refusal } from '@hourwell/domain/refusal';
import {
  type Measurement,
  paidDistance,
  parseKilometres,
  type TripEntry,
  vehicleSchema,
} from '@hourwell/domain/trips';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { TranslateOf } from '../../../i18n/defineTexts';
import type { tripTexts } from '../tripTexts';

const FIELD_OF_REFUSAL: Record<string, string> = {
  'trips/odometer-backwards': 'odometerEnd',
  'trips/reason-needed': 'correctionReason',
};

/** An empty field is null, and one that cannot be read is an error. */
const optional = <Value>(parse: (text: string) => Value | null, message: string) =>
  z
    .string()
    .trim()
    .refine((text) => text === '' || parse(text) !== null, message)
    .transform(parse);

/** Reads what was typed. The rules about distance are the server's own, told beside the field at fault. */
export function tripFormSchema(
  measured: Measurement | null,
  t: TranslateOf<typeof tripTexts>,
  errorText: (error: unknown) => string,
) {
  const required = (field: 'from' | 'to' | 'purpose') =>
    z
      .string()
      .trim()
      .min(1, t(`form.errors.${field}`));
  const kilometres = optional(parseKilometres, t('form.errors.kilometres'));
  const time = optional(parseClockTime, t('form.errors.time'));

  return z
    .object({
      date: calendarDateSchema,
      start: time,
      end: time,
      from: required('from'),
      to: required('to'),
      purpose: required('purpose'),
      distanceKm: kilometres,
      correctionReason: z.string().trim(),
      vehicle: vehicleSchema,
      registration: z.string().trim(),
      odometerStart: kilometres,
      odometerEnd: kilometres,
      dimensions: dimensionsSchema,
    })
    .transform(({ date, start, end, ...entry }, context): TripEntry => {
      try {
        paidDistance(entry, measured);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        context.addIssue({
          code: 'custom',
          path: [FIELD_OF_REFUSAL[error.code] ?? 'distanceKm'],
          message: errorText(error),
        });
      }
      return { ...entry, when: measured ? null : { date, start, end } };
    });
}

export type TripFormValues = z.input<ReturnType<typeof tripFormSchema>>;
export type TripFormControl = Control<TripFormValues, unknown, TripEntry>;
