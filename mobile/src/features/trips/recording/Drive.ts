import type { Instant } from '@hourwell/domain/calendar';
import { type MeterReading, type Segment, WORST_ACCURACY_M } from '@hourwell/domain/trips';

const STANDSTILL_MS = 10 * 60_000;
const SIGNAL_LOST_MS = 15_000;
const GOOD_ACCURACY_M = 20;

/** A trip that is being recorded, as it is kept on disk. Its fixes lie in the location service's own store. */
export interface Drive {
  id: string;
  userId: string;
  zone: string;
  segments: Segment[];
  /** Stop was pressed, and the trip has yet to reach the outbox. */
  stopped: boolean;
  /** When the driver last said that a standstill was not the end. */
  confirmedAt: Instant | null;
}

export const isRunning = (drive: Drive) => drive.segments.at(-1)?.end === null;

export const endSegments = (drive: Drive, at: Instant) =>
  drive.segments.map(({ start, end }) => ({ start, end: end ?? at }));

/** Pauses do not count. */
export const drivenMs = (drive: Drive, now: Instant) =>
  endSegments(drive, now).reduce((sum, { start, end }) => sum + end - start, 0);

/** When the car stopped, if that was so long ago that the driver may have forgotten the trip. */
export function standstillSince(drive: Drive, { lastMovedAt }: MeterReading, now: Instant): number | null {
  const since = lastMovedAt ?? drive.segments.at(-1)?.start ?? now;
  return isRunning(drive) && now - Math.max(since, drive.confirmedAt ?? 0) >= STANDSTILL_MS ? since : null;
}

export type Signal = 'searching' | 'good' | 'weak' | 'lost';

export function signalOf({ lastFix }: MeterReading, now: Instant): Signal {
  if (!lastFix) return 'searching';
  if (now - lastFix.t > SIGNAL_LOST_MS || lastFix.accuracy > WORST_ACCURACY_M) return 'lost';
  return lastFix.accuracy > GOOD_ACCURACY_M ? 'weak' : 'good';
}
