import { z } from 'zod';
import { parseDecimal } from '../input';

export const minutesSchema = z.int().brand<'Minutes'>();

/** A duration in whole minutes. */
export type Minutes = z.infer<typeof minutesSchema>;

/** Rounds to a whole minute, half away from zero. */
export const minutes = (value: number) => (Math.sign(value) * Math.round(Math.abs(value)) + 0) as Minutes;

export const MINUTES_PER_DAY = minutes(24 * 60);

export const sumMinutes = (values: readonly number[]) =>
  minutes(values.reduce((sum, value) => sum + value, 0));

/** `7:30`, `−0:20`. */
export function formatMinutes(value: number): string {
  const size = Math.abs(minutes(value));
  return `${minutes(value) < 0 ? '−' : ''}${Math.floor(size / 60)}:${String(size % 60).padStart(2, '0')}`;
}

/** `+0:40`, `−0:20`, `0:00`. */
export const formatSignedMinutes = (value: number) =>
  `${minutes(value) > 0 ? '+' : ''}${formatMinutes(value)}`;

const HOURS_AND_MINUTES = /^(\d{0,5})(?::([0-5]\d)(?::00)?|(?:h|t|tim) ?([0-5]?\d) ?(?:m|min)?)$/;

/** Reads hours as people type them: `7,5`, `7.5`, `7:30`, `7h30` and `450 min` are the same. */
export function parseDuration(text: string): Minutes | null {
  const typed = text.trim().toLowerCase();
  if (typed.length > 20) return null;
  const sign = /^[-−–]/.test(typed) ? -1 : 1;
  const size = typed.replace(/^[-+−–] ?/, '').replace(/ (?=[ht])/, '');

  const clock = HOURS_AND_MINUTES.exec(size);
  if (clock) return minutes(sign * (Number(clock[1]) * 60 + Number(clock[2] ?? clock[3])));
  const onlyMinutes = /^(\d{1,6}) ?(?:m|min)$/.exec(size);
  if (onlyMinutes) return minutes(sign * Number(onlyMinutes[1]));
  const hours = /^[\d.,]/.test(size) ? parseDecimal(size.replace(/(?:h|t|tim)$/, '')) : null;
  return hours === null || hours >= 100_000 ? null : minutes(sign * hours * 60);
}
