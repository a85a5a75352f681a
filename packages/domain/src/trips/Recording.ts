import { z } from 'zod';
import { instantSchema } from '../calendar';
import { type Fix, isOnEarth, type RoutePoint } from './distance/Fix';
import { TripMeter } from './distance/TripMeter';
import { packedPointsSchema, packPoints, unpackPoints } from './packedPoints';
import type { Measurement } from './Trip';
import { tripRefusal } from './tripRefusal';

/** Nearly 14 hours at one a second. The phone thins a longer recording to fit. */
export const MOST_FIXES = 50_000;

const inTurn = (segments: { start: number; end: number }[]) =>
  segments.every(({ start, end }, index) => (segments[index - 1]?.end ?? 0) <= start && start <= end);

export const recordingSchema = z.strictObject({
  segments: z
    .array(z.strictObject({ start: instantSchema, end: instantSchema }))
    .min(1)
    .max(1000)
    .refine(inTurn),
  fixes: packedPointsSchema
    .extend({ accuracy: z.array(z.number().min(0)), speed: z.array(z.number().min(0).nullable()) })
    .refine((columns) => Object.values(columns).every((column) => column.length === columns.t.length)),
  faked: z.boolean(),
});

/** A stopped drive as the phone sends it: every fix, unfiltered, for the server to measure. */
export type Recording = z.infer<typeof recordingSchema>;

export function packFixes(all: readonly Fix[]): Recording['fixes'] {
  const every = Math.ceil(all.length / MOST_FIXES);
  const fixes = all.filter((_, index) => index % every === 0);
  return {
    ...packPoints(fixes),
    accuracy: fixes.map(({ accuracy }) => Math.ceil(accuracy * 2) / 2),
    speed: fixes.map(({ speed }) => speed && Math.round(speed * 10) / 10),
  };
}

export function measureRecording({ segments, fixes, faked }: Recording): {
  measured: Measurement;
  route: RoutePoint[];
} {
  if (fixes.t.length > MOST_FIXES) throw tripRefusal('too-many-points', { limit: MOST_FIXES });
  const points = unpackPoints(fixes);
  if (!points.every(isOnEarth)) throw tripRefusal('impossible-coordinates');
  const meter = new TripMeter(
    segments,
    points.map(({ lat, lng, t }, index) => ({
      lat,
      lng,
      t,
      accuracy: fixes.accuracy[index] ?? Infinity,
      speed: fixes.speed[index] ?? null,
    })),
  );
  const { distanceKm, gaps } = meter.read();
  return { measured: { distanceKm, gaps, faked }, route: meter.route() };
}
