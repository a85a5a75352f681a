import { z } from 'zod';
import { calendarDateSchema, clockTimeSchema } from '../calendar';
import { idSchema, textSchema } from '../input';
import { minutesSchema } from '../minutes';
import { dimensionsSchema } from '../organisation/dimensions';
import { ORDINARY } from './settings';

export const MAX_ROW_COMMENT = 300;

/** Wider than a day, so that too many hours get the refusal that names the limit. */
const typedMinutes = minutesSchema.refine((value) => value >= 0 && value <= 6_000_000);

const costing = { timeCode: idSchema.default(ORDINARY), dimensions: dimensionsSchema.default({}) };

export const rowEntrySchema = z.strictObject({
  id: idSchema,
  date: calendarDateSchema,
  time: z.union([
    z.strictObject({ minutes: typedMinutes }),
    z.strictObject({ start: clockTimeSchema, end: clockTimeSchema, breakMinutes: typedMinutes.prefault(0) }),
  ]),
  ...costing,
  comment: textSchema(MAX_ROW_COMMENT).default(''),
  replacesShiftId: idSchema.nullable().default(null),
});

/** A row as the employee enters it. */
export type RowEntry = z.output<typeof rowEntrySchema>;

const PUNCH_CHOICES = ['replace', 'add', 'dismiss'] as const;
export type PunchChoice = (typeof PUNCH_CHOICES)[number];

export const reportEditSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('row'), row: rowEntrySchema }),
  z.strictObject({ kind: z.literal('remove'), date: calendarDateSchema, rowId: idSchema }),
  /** Replaces all that a cell of the grid holds. Null empties it. */
  z.strictObject({
    kind: z.literal('cell'),
    date: calendarDateSchema,
    ...costing,
    minutes: typedMinutes.nullable(),
  }),
  /** Fills those of the dates that are unreported from the schedule. */
  z.strictObject({ kind: z.literal('fill'), dates: z.array(calendarDateSchema).min(1).max(31) }),
  /** Answers a suggestion. It names the punches that the employee saw, so later ones are suggested anew. */
  z.strictObject({
    kind: z.literal('punches'),
    date: calendarDateSchema,
    ids: z.array(idSchema).min(1).max(200),
    choice: z.enum(PUNCH_CHOICES),
  }),
]);

/** One change to a report. */
export type ReportEdit = z.output<typeof reportEditSchema>;

export type EditOf<Kind extends ReportEdit['kind']> = Extract<ReportEdit, { kind: Kind }>;

export function datesOfEdit(edit: ReportEdit) {
  if (edit.kind === 'fill') return edit.dates;
  return [edit.kind === 'row' ? edit.row.date : edit.date];
}
