import moment from 'moment-timezone';
import { z } from 'zod';
import { calendarDateSchema, clockTimeSchema } from '../calendar';
import { textSchema } from '../input';

/** `12-24`: a day that every year has. */
export const monthDaySchema = z
  .string()
  .refine((text) => calendarDateSchema.safeParse(`2001-${text}`).success, 'Expected a month and day: 12-24');

const onceOrYearlySchema = z.union([calendarDateSchema, monthDaySchema], {
  error: 'Expected a date (2027-05-07), or a month and day for every year (12-24)',
});

const placeCodeSchema = (pattern: RegExp) => z.string().trim().toUpperCase().regex(pattern);

const holidayCalendarSchema = z.strictObject({
  /** ISO 3166-1. Null leaves only the organisation's own days. */
  country: placeCodeSchema(/^[A-Z]{2}$/)
    .transform((code) => (code === 'UK' ? 'GB' : code))
    .nullable()
    .default(null),
  /** The state or nation, where holidays differ within the country: `BY`, `SCT`. */
  region: placeCodeSchema(/^[A-Z\d]{1,6}$/)
    .nullable()
    .default(null),
  /** The organisation's own closed days; with `from`, half days. */
  closed: z
    .array(
      z.strictObject({
        date: onceOrYearlySchema,
        from: clockTimeSchema.nullable().default(null),
        name: textSchema(60).min(1),
      }),
    )
    .max(200)
    .default([]),
  /** Public holidays that are ordinary workdays here. */
  open: z.array(onceOrYearlySchema).max(200).default([]),
});

export type HolidayCalendar = z.infer<typeof holidayCalendarSchema>;

export const holidaySettingsSchema = z
  .strictObject({
    calendars: z.record(textSchema(40).min(1), holidayCalendarSchema).default({}),
    /** For terms that name no calendar. It can be left out unless there are several. */
    defaultCalendar: z.string().nullable().default(null),
  })
  .refine(
    ({ calendars, defaultCalendar }) =>
      defaultCalendar === null
        ? Object.keys(calendars).length < 2
        : Object.keys(calendars).includes(defaultCalendar),
    { path: ['defaultCalendar'], error: 'Name one of the calendars as the default' },
  )
  .prefault({});

export type HolidaySettings = z.infer<typeof holidaySettingsSchema>;

/** The names that a person's terms may give. */
export const calendarNames = (settings: HolidaySettings) => Object.keys(settings.calendars);

// The zone database lets these zones stand for neighbouring countries too.
const COUNTRY_OF_SHARED_ZONE: Record<string, string> = {
  'Europe/Berlin': 'DE',
  'Europe/Brussels': 'BE',
  'Europe/Helsinki': 'FI',
  'Europe/London': 'GB',
  'Europe/Paris': 'FR',
  'Europe/Prague': 'CZ',
  'Europe/Rome': 'IT',
  'Europe/Zurich': 'CH',
};

/** Null when the zone does not tell. */
function countryOfZone(zone: string): string | null {
  const [country = null, ...others] = moment.tz.zone(zone)?.countries() ?? [];
  return COUNTRY_OF_SHARED_ZONE[zone] ?? (others.length === 0 ? country : null);
}

/** An organisation that has set up no calendar follows the public holidays of its zone's country. */
export const calendarNamed = (
  settings: HolidaySettings,
  name: string | null,
  zone: string,
): HolidayCalendar =>
  settings.calendars[name ?? ''] ??
  settings.calendars[settings.defaultCalendar ?? ''] ??
  Object.values(settings.calendars)[0] ?? {
    country: countryOfZone(zone),
    region: null,
    closed: [],
    open: [],
  };
