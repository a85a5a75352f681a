import { z } from 'zod';
import { bilingualNameSchema, idSchema, payrollCodeSchema } from '../input';

const ABSENCE_KINDS = ['vacation', 'sick', 'parental', 'unpaid', 'other'] as const;

const absenceTypeSchema = z
  .strictObject({
    id: idSchema,
    name: bilingualNameSchema,
    kind: z.enum(ABSENCE_KINDS),
    /** The balance that pays for it. */
    draws: z.enum(['vacation', 'flex', 'comp', 'none']).optional(),
    /** How many of its calendar days in an earning year still earn vacation. */
    earnsVacationDays: z.union([z.enum(['all', 'none']), z.int().min(0).max(366)]).optional(),
    payrollCode: payrollCodeSchema.optional(),
    /** False takes it off the form. */
    active: z.boolean().default(true),
  })
  .refine(({ kind, draws = 'none' }) => kind !== 'sick' || draws === 'none', {
    path: ['draws'],
    error: 'Sickness cannot draw on a balance',
  })
  .transform(({ draws, earnsVacationDays, payrollCode, ...type }) => ({
    ...type,
    draws: draws ?? (type.kind === 'vacation' ? 'vacation' : 'none'),
    earnsVacationDays: earnsVacationDays ?? (type.kind === 'unpaid' ? 'none' : 'all'),
    payrollCode: payrollCode ?? type.id.toUpperCase(),
  }));

export type AbsenceType = z.output<typeof absenceTypeSchema>;

const USUAL_TYPES: z.input<typeof absenceTypeSchema>[] = [
  { id: 'vacation', name: { en: 'Vacation', sv: 'Semester' }, kind: 'vacation' },
  { id: 'sick', name: { en: 'Sick leave', sv: 'Sjukfrånvaro' }, kind: 'sick', earnsVacationDays: 180 },
  { id: 'parental', name: { en: 'Parental leave', sv: 'Föräldraledighet' }, kind: 'parental' },
  { id: 'flex', name: { en: 'Flex leave', sv: 'Flexledighet' }, kind: 'other', draws: 'flex' },
  { id: 'comp', name: { en: 'Comp leave', sv: 'Kompledighet' }, kind: 'other', draws: 'comp' },
  { id: 'unpaid', name: { en: 'Unpaid leave', sv: 'Tjänstledighet utan lön' }, kind: 'unpaid' },
  { id: 'other', name: { en: 'Other absence', sv: 'Annan frånvaro' }, kind: 'other' },
];

export const absenceSettingsSchema = z
  .strictObject({
    types: z
      .array(absenceTypeSchema)
      .min(1)
      .max(60)
      .refine(
        (types) => new Set(types.map(({ id }) => id)).size === types.length,
        'Two types have the same id',
      )
      .prefault(USUAL_TYPES),
  })
  .prefault({});

export type AbsenceSettings = z.output<typeof absenceSettingsSchema>;
