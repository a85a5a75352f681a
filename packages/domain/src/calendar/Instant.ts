import moment from 'moment-timezone';
import { z } from 'zod';
import { minutes } from '../minutes';
import { type CalendarDate } from './CalendarDate';
import { type ClockTime, minuteOfDay } from './ClockTime';

export const instantSchema = z.int().min(0).max(Date.UTC(2099, 0)).brand<'Instant'>();

/** A moment, the same everywhere: milliseconds since 1970. */
export type Instant = z.infer<typeof instantSchema>;

export const instant = (ms: number) => Math.round(ms) as Instant;

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;

/** An IANA zone name, such as `Europe/Stockholm`. */
export const zoneSchema = z.string().refine((name) => moment.tz.zone(name) !== null, 'Unknown time zone');

// Moment normalises the name at every look-up, and the ledger makes two for each shift.
const knownZones = new Map<string, moment.MomentZone>();

function zoneRules(zone: string) {
  const rules = knownZones.get(zone) ?? moment.tz.zone(zone);
  if (!rules) throw new Error(`Unknown time zone ${zone}`);
  knownZones.set(zone, rules);
  return rules;
}

const wallClock = (at: Instant, zone: string) =>
  new Date(at - zoneRules(zone).utcOffset(at) * MS_PER_MINUTE).toISOString();

export const dateAt = (at: Instant, zone: string) => wallClock(at, zone).slice(0, 10) as CalendarDate;

export const timeAt = (at: Instant, zone: string) => wallClock(at, zone).slice(11, 16) as ClockTime;

/** A time that a clock change skips moves forward; one that it repeats means the first. */
export function instantOf(date: CalendarDate, time: ClockTime, zone: string): Instant {
  const wall = Date.parse(date) + minuteOfDay(time) * MS_PER_MINUTE;
  return instant(wall + zoneRules(zone).parse(wall) * MS_PER_MINUTE);
}

export const addMinutes = (at: Instant, count: number) => instant(at + count * MS_PER_MINUTE);

/** Real elapsed time between the two minutes that the clock showed, so it agrees with the times on screen. */
export const minutesBetween = (from: Instant, to: Instant) =>
  minutes(Math.floor(to / MS_PER_MINUTE) - Math.floor(from / MS_PER_MINUTE));
