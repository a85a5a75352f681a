import { z } from 'zod';
import { minutes, MINUTES_PER_DAY } from '../minutes';
import { twoDigits } from './twoDigits';

export const clockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
  .brand<'ClockTime'>();

/** A time on the wall clock, `HH:mm`. It compares as text. */
export type ClockTime = z.infer<typeof clockTimeSchema>;

export const clockTime = (text: string) => clockTimeSchema.parse(text);

export const MIDNIGHT = '00:00' as ClockTime;

export const minuteOfDay = (time: ClockTime) =>
  minutes(Number(time.slice(0, 2)) * 60 + Number(time.slice(3)));

/** Wraps around midnight in both directions. */
export function timeAtMinute(minute: number): ClockTime {
  const inDay = ((minute % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${twoDigits(Math.floor(inDay / 60))}:${twoDigits(inDay % 60)}` as ClockTime;
}

/** Reads `8`, `0830`, `8.30`, `08:30:00` and `8:30 pm`. `24:00` is midnight. */
export function parseClockTime(text: string): ClockTime | null {
  const match = /^(\d{1,2}?)(?:[:., ]?([0-5]\d)(?::00)?)?(?:\s?([ap])\.?m\.?)?$/i.exec(text.trim());
  if (!match) return null;
  const [hour, minute, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]?.toLowerCase()];
  if (half)
    return hour >= 1 && hour <= 12
      ? timeAtMinute(((hour % 12) + (half === 'p' ? 12 : 0)) * 60 + minute)
      : null;
  return hour * 60 + minute <= MINUTES_PER_DAY ? timeAtMinute(hour * 60 + minute) : null;
}
