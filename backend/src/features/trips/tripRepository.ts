import { type DrivingHabits, NO_HABITS, type Trip } from '@hourwell/domain/trips';
import { type Database, defineCollection, type Transaction } from '../../server';

const trips = defineCollection<Trip>('trips');
const habits = defineCollection<DrivingHabits>('drivingHabits');

export const findTrip = (db: Database, id: string) => db.get(trips, id);
export const findTrips = (db: Database, ids: readonly string[]) => db.getMany(trips, ids);
export const putTrip = (tx: Transaction, trip: Trip) => tx.put(trips, trip.id, trip);
export const removeTrip = (tx: Transaction, id: string) => tx.delete(trips, id);

/** A claim still names a trip that was deleted. If another phone saves that trip again, it is on no claim. */
export async function findClaimedTrips(db: Database, claims: readonly { id: string; tripIds: string[] }[]) {
  const named = await findTrips(db, [...new Set(claims.flatMap(({ tripIds }) => tripIds))]);
  return named.filter(({ claimId }) => claims.some(({ id }) => id === claimId));
}

export const findHabits = async (db: Database, userId: string) => (await db.get(habits, userId)) ?? NO_HABITS;
export const putHabits = (tx: Transaction, userId: string, value: DrivingHabits) =>
  tx.put(habits, userId, value);
