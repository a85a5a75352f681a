import { type Instant, instant } from '@hourwell/domain/calendar';
import { type Colleague, type ColleagueStatus, type Expected, presenceOf } from '@hourwell/domain/colleagues';
import type { PunchState } from '@hourwell/domain/punch';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';
import { placeInList, placesOfStatus, searchTerms } from './listIndex';

interface Presence {
  userId: string;
  name: string;
  expected: Expected | null;
}

/** Each person has their own, so no document is written by everyone. */
interface ListedPresence extends Presence {
  /** Null when off duty. Such a person has no place and no terms, so no query finds them. */
  shown: Colleague | null;
  place: string;
  terms: string[];
}

const presences = defineCollection<ListedPresence>('presences');
const inOrder = defineQuery(presences, { orderBy: 'place' });
const byTerm = defineQuery(presences, { contains: 'terms', orderBy: 'place' });

/** When each person's presence must be worked out again. */
const checks = defineCollection<{ userId: string; dueAt: Instant }>('presenceChecks');
const checksByTime = defineQuery(checks, { orderBy: 'dueAt' });

export function pageListed(
  db: Database,
  term: string,
  status: ColleagueStatus | null,
  cursor: string | null,
) {
  const places = status ? placesOfStatus(status) : { after: '' };
  return db.page(term ? byTerm({ terms: term }, places) : inOrder({}, places), cursor);
}

export const getPresence = (db: Database, userId: string) => db.get(presences, userId);

export function putPresence(
  tx: Transaction,
  { userId, name, expected }: Presence,
  punch: PunchState,
  now: Instant,
) {
  const presence = presenceOf(expected, punch, now);
  const shown = presence && { name, ...presence };
  tx.put(presences, userId, {
    userId,
    name,
    expected,
    shown,
    place: shown ? placeInList(shown) : '',
    terms: shown ? searchTerms(name) : [],
  });
}

/** Shows a punch to colleagues as soon as it is stored. */
export async function showPunch(tx: Transaction, userId: string, punch: PunchState, now: Instant) {
  const presence = await getPresence(tx, userId);
  if (presence) putPresence(tx, presence, punch, now);
}

/** Call this with a change to a person's shifts or approved absence. It reads nothing. */
export const recheckPresence = (tx: Transaction, userId: string, dueAt = instant(0)) =>
  tx.put(checks, userId, { userId, dueAt });

export const listDueUserIds = async (db: Database, now: Instant, limit?: number) =>
  (await db.list(checksByTime({}, { to: now }), limit)).map(({ userId }) => userId);

export function deletePresence(tx: Transaction, userId: string) {
  tx.delete(presences, userId);
  tx.delete(checks, userId);
}
