import type { DateRange } from '@hourwell/domain/calendar';
import { type DrivingHabits, NO_HABITS, type Trip } from '@hourwell/domain/trips';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';

const EXPORT_PAGE_SIZE = 500;

const trips = defineCollection<Trip>('trips');
const habits = defineCollection<DrivingHabits>('drivingHabits');

const byDate = defineQuery(trips, { where: ['userId', 'status'], orderBy: 'date', descending: true });
const byClaim = defineQuery(trips, { where: ['claimId'] });

const loggedIn = (userId: string, { from, to }: DateRange) =>
  byDate({ userId, status: 'logged' }, { from, to });

export const findTrip = (db: Database, id: string) => db.get(trips, id);
export const findTrips = (db: Database, ids: readonly string[]) => db.getMany(trips, ids);
export const putTrip = (tx: Transaction, trip: Trip) => tx.put(trips, trip.id, trip);
export const removeTrip = (tx: Transaction, id: string) => tx.delete(trips, id);

export const pageLoggedTrips = (db: Database, userId: string, range: DateRange, cursor: string | null) =>
  db.page(loggedIn(userId, range), cursor, EXPORT_PAGE_SIZE);

export const listUnclaimedTrips = async (db: Database, userId: string, range: DateRange) =>
  (await db.list(loggedIn(userId, range))).filter((trip) => trip.claimId === null);

export const listTripsInClaims = (db: Database, claimIds: readonly string[]) =>
  db.list(byClaim({ claimId: claimIds }));

export const findHabits = async (db: Database, userId: string) => (await db.get(habits, userId)) ?? NO_HABITS;
export const putHabits = (tx: Transaction, userId: string, value: DrivingHabits) =>
  tx.put(habits, userId, value);
