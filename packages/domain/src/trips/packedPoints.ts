import { z } from 'zod';
import type { Point } from './distance/Fix';

/** A millionth of a degree is about a decimetre. */
const UNITS_PER_DEGREE = 1e6;

export const packedPointsSchema = z.strictObject({
  t: z.array(z.int()),
  lat: z.array(z.int()),
  lng: z.array(z.int()),
});

/** Points as columns of whole numbers, each the change from the one before. It takes a quarter of the room. */
export type PackedPoints = z.infer<typeof packedPointsSchema>;

const changes = (values: number[]) =>
  values.map((value, index) => Math.round(value) - Math.round(values[index - 1] ?? 0));

export const packPoints = (points: readonly Point[]): PackedPoints => ({
  t: changes(points.map(({ t }) => t)),
  lat: changes(points.map(({ lat }) => lat * UNITS_PER_DEGREE)),
  lng: changes(points.map(({ lng }) => lng * UNITS_PER_DEGREE)),
});

export function unpackPoints(packed: PackedPoints): Point[] {
  let [t, lat, lng] = [0, 0, 0];
  return packed.t.map((change, index) => {
    t += change;
    lat += packed.lat[index] ?? NaN;
    lng += packed.lng[index] ?? NaN;
    return { lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE, t };
  });
}
