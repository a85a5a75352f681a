import { z } from 'zod';
import { monthDaySchema } from '../holidays';
import { textSchema } from '../input';
import { minutes, parseDuration } from '../minutes';
import type { Policy } from './Policy';
import { PRESETS, TIME_ONLY } from './presets';

/** Hours as a number, or as people write them: `37,5` or `37:30`. */
const hoursSchema = (min: number, max: number) =>
  z.preprocess((value) => {
    const typed = typeof value === 'string' ? parseDuration(value) : null;
    return typed === null ? value : typed / 60;
  }, z.number().min(min).max(max));

const ceilingSchema = hoursSchema(0, 2000).nullable();
const floorSchema = hoursSchema(-2000, 0);
const daysSchema = z.number().min(0).max(366).multipleOf(0.01);

const changesTo = <Shape extends z.ZodRawShape>(shape: Shape) => z.strictObject(shape).partial().optional();

const policySchema = z
  .strictObject({
    preset: z
      .string()
      .trim()
      .toUpperCase()
      .pipe(z.enum(['SE', 'DE', 'UK'])),
    vacation: changesTo({
      enabled: z.boolean(),
      yearStart: monthDaySchema,
      annualDays: daysSchema,
      earning: z.enum(['previous', 'same']),
      proRata: z.enum(['calendarDays', 'germanTwelfths']),
      deductAbsence: z.boolean(),
      rounding: z.enum(['up', 'upFromHalf', 'none']),
      counting: z.enum(['net', 'gross', 'hours']),
      partDays: z.boolean(),
      carryMax: z.union([z.literal('all'), daysSchema, z.strictObject({ grantedAbove: daysSchema })]),
      carryMonths: z.int().min(0).max(120),
      spendOrder: z.enum(['currentFirst', 'oldestFirst']),
      floor: z.number().min(-366).max(0).multipleOf(0.01),
      unpaidTopUp: daysSchema,
    }),
    flex: changesTo({
      enabled: z.boolean(),
      max: ceilingSchema,
      min: floorSchema.nullable(),
      overflow: z.enum(['warn', 'comp', 'payroll', 'forfeit']),
    }),
    comp: changesTo({ max: ceilingSchema, floor: floorSchema }),
    overtime: changesTo({ monthLimit: ceilingSchema, yearLimit: ceilingSchema }),
  })
  .refine(
    ({ preset, vacation }) =>
      !vacation?.carryMax || (vacation.carryMonths ?? PRESETS[preset].vacation.carryMonths) > 0,
    { path: ['vacation', 'carryMonths'], error: 'Say for how many months the carried days last' },
  );

/** The names that a person's terms may give: the organisation's own policies, and the presets as they are. */
export const policyNames = ({ policies }: { policies: object }) => [
  ...new Set([...Object.keys(policies), ...Object.keys(PRESETS)]),
];

export const balanceSettingsSchema = z
  .strictObject({
    /** Each is a preset with the agreement's differences from it. Time is given in hours. */
    policies: z.record(textSchema(40).min(1), policySchema).default({}),
    /** For terms that name no policy. It can be left out unless there are several. */
    defaultPolicy: z.string().nullable().default(null),
  })
  .refine(
    (settings) =>
      settings.defaultPolicy === null
        ? Object.keys(settings.policies).length < 2
        : policyNames(settings).includes(settings.defaultPolicy),
    { path: ['defaultPolicy'], error: 'Name one of the policies as the default' },
  )
  .prefault({});

export type BalanceSettings = z.infer<typeof balanceSettingsSchema>;

const inMinutes = (changes: object = {}) =>
  Object.fromEntries(
    Object.entries(changes).map(([key, value]) => [
      key,
      typeof value === 'number' ? minutes(value * 60) : value,
    ]),
  );

const PRESET_NAMED: Record<string, Policy> = PRESETS;
const PRESET_OF_ZONE: Record<string, Policy> = {
  'Europe/Stockholm': PRESETS.SE,
  'Europe/Berlin': PRESETS.DE,
  'Europe/London': PRESETS.UK,
};

/** An organisation that has set up no policy follows the preset of its zone's country. */
export function policyNamed(settings: BalanceSettings, name: string | null, zone: string): Policy {
  const chosen = name ?? settings.defaultPolicy ?? Object.keys(settings.policies)[0] ?? '';
  const own = settings.policies[chosen];
  if (!own)
    return (
      PRESET_NAMED[chosen] ?? (name ? policyNamed(settings, null, zone) : (PRESET_OF_ZONE[zone] ?? TIME_ONLY))
    );
  const preset: Policy = PRESETS[own.preset];
  return {
    vacation: { ...preset.vacation, ...own.vacation },
    flex: { ...preset.flex, ...inMinutes(own.flex) },
    comp: { ...preset.comp, ...inMinutes(own.comp) },
    overtime: { ...preset.overtime, ...inMinutes(own.overtime) },
  };
}
