import { z } from 'zod';
import { bilingualNameSchema, idSchema, payrollCodeSchema } from '../input';

/** The code that a row has unless the employee picks another. */
export const ORDINARY = 'ordinary';

const timeCodeSchema = z
  .strictObject({
    id: idSchema,
    name: bilingualNameSchema,
    /** Ordinary time counts towards the day's target, and so towards flex. */
    ordinary: z.boolean().optional(),
    countsAsOvertime: z.boolean().default(false),
    /** Comp time earned per hour; 0 when the hours are paid instead. */
    compFactor: z.number().min(0).max(10).default(0),
    payrollCode: payrollCodeSchema.optional(),
    /** A retired code stays listed, so that earlier rows keep their meaning. */
    active: z.boolean().default(true),
  })
  .refine((code) => !(code.ordinary && (code.countsAsOvertime || code.compFactor > 0)), {
    path: ['ordinary'],
    error: 'Ordinary time earns flex, so it cannot also be overtime or earn comp time',
  })
  .transform((code) => ({
    ...code,
    ordinary: code.ordinary ?? code.id === ORDINARY,
    payrollCode: code.payrollCode ?? code.id,
  }));

export type TimeCode = z.output<typeof timeCodeSchema>;

const isPlainlyOrdinary = (code: TimeCode) =>
  code.id === ORDINARY && code.active && code.ordinary && !code.countsAsOvertime && code.compFactor === 0;

export const timeReportSettingsSchema = z.strictObject({
  timeCodes: z
    .array(timeCodeSchema)
    .max(40)
    .refine(
      (codes) => new Set(codes.map(({ id }) => id)).size === codes.length,
      'Two time codes have the same id',
    )
    .refine((codes) => codes.some(isPlainlyOrdinary), `Include ordinary time, with the id "${ORDINARY}"`)
    .prefault([{ id: ORDINARY, name: { en: 'Ordinary time', sv: 'Ordinarie tid' } }]),
});

export type TimeReportSettings = z.output<typeof timeReportSettingsSchema>;
