import { type CalendarDate, type DateRange, isWithin, monthKey, monthsIn } from '@hourwell/domain/calendar';
import type { Trip } from '@hourwell/domain/trips';
import { type Database, defineCollection, type Transaction } from '../../server';
import { findTrips } from './tripRepository';

const MOST_DRAFTS_SHOWN = 50;

/** A driver's trips of one month, or their drafts, the last saved first. With these the log needs no query. */
const pages = defineCollection<{ ids: string[] }>('tripLogPages');

const draftPage = (userId: string) => `${userId}:drafts`;
const monthPage = (userId: string, date: CalendarDate) => `${userId}:${monthKey(date)}`;
const pageOf = ({ userId, status, date }: Trip) =>
  status === 'draft' ? draftPage(userId) : monthPage(userId, date);

const idsOn = async (db: Database, page: string) => (await db.get(pages, page))?.ids ?? [];

export const listDraftTrips = async (db: Database, userId: string) =>
  findTrips(db, (await idsOn(db, draftPage(userId))).slice(0, MOST_DRAFTS_SHOWN));

export async function listLoggedTrips(db: Database, userId: string, dates: DateRange) {
  const ids = await Promise.all(monthsIn(dates).map(({ from }) => idsOn(db, monthPage(userId, from))));
  return (await findTrips(db, ids.flat())).filter(({ date }) => isWithin(date, dates));
}

/** Follows a trip that is added, finished, moved to another date or deleted. */
export async function refileTrip(tx: Transaction, before: Trip | null, after: Trip | null) {
  if (before && after && pageOf(before) === pageOf(after)) return;
  const change = async (trip: Trip, next: (ids: string[]) => string[]) =>
    tx.put(pages, pageOf(trip), { ids: next(await idsOn(tx, pageOf(trip))) });
  await Promise.all([
    before && change(before, (ids) => ids.filter((id) => id !== before.id)),
    after && change(after, (ids) => [after.id, ...ids]),
  ]);
}
