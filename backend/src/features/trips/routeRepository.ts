import { gunzipSync, gzipSync } from 'node:zlib';
import type { Instant } from '@hourwell/domain/calendar';
import { type PackedPoints, packPoints, type RoutePoint, unpackPoints } from '@hourwell/domain/trips';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';

export interface TripRoute {
  tripId: string;
  endedAt: Instant;
  points: RoutePoint[];
}

/**
 * The points are one compressed text. As a list they would each be an index entry, of which a document may
 * have 40,000, and the longest trips would pass its 1 MiB.
 */
type StoredRoute = Omit<TripRoute, 'points'> & { packed: string };
type PackedRoute = PackedPoints & { after: RoutePoint['after'][] };

const routes = defineCollection<StoredRoute>('tripRoutes');
const byAge = defineQuery(routes, { orderBy: 'endedAt' });

export function putRoute(tx: Transaction, { points, ...route }: TripRoute) {
  const columns: PackedRoute = { ...packPoints(points), after: points.map(({ after }) => after) };
  tx.put(routes, route.tripId, { ...route, packed: gzipSync(JSON.stringify(columns)).toString('base64') });
}

export async function findRoute(db: Database, tripId: string): Promise<TripRoute | null> {
  const stored = await db.get(routes, tripId);
  if (!stored) return null;
  const { packed, ...route } = stored;
  const columns: PackedRoute = JSON.parse(gunzipSync(Buffer.from(packed, 'base64')).toString());
  const points = unpackPoints(columns).map((point, index) => ({
    ...point,
    after: columns.after[index] ?? 'drive',
  }));
  return { ...route, points };
}

export const removeRoute = (tx: Transaction, tripId: string) => tx.delete(routes, tripId);

export const listRoutesEndedBefore = async (db: Database, before: Instant, limit: number) =>
  (await db.list(byAge({}, { before }), limit)).map(({ tripId }) => tripId);
