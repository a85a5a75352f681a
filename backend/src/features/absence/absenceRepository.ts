import { type Absence, holdsDates, workDatesReached } from '@hourwell/domain/absence';
import { type CalendarDate, type DateRange, sharedDates, yearOf } from '@hourwell/domain/calendar';
import { sortBy } from 'es-toolkit';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';

interface StoredAbsence extends Absence {
  held: boolean;
  /** The years in which it holds dates, so that looking at an old month does not read every later absence. */
  heldYears: number[];
}

const absences = defineCollection<StoredAbsence>('absences');
const latestFirst = defineQuery(absences, { where: ['userId'], orderBy: 'to', descending: true });
const byEnd = defineQuery(absences, { where: ['userId', 'held'], orderBy: 'to' });
const byYear = defineQuery(absences, { where: ['userId'], contains: 'heldYears', orderBy: 'to' });

/** A copy of a person's latest pending and approved absences. It spares most calls a query. */
interface LatestAbsences {
  userId: string;
  /** It has all that end after this date. Null while it has every one. */
  after: CalendarDate | null;
  absences: Absence[];
}

const latestAbsences = defineCollection<LatestAbsences>('latestAbsences');
const MOST_COPIED = 20;

const plain = ({ held, heldYears, ...absence }: StoredAbsence): Absence => absence;

const yearsOf = ({ from, to }: DateRange) =>
  Array.from({ length: yearOf(to) - yearOf(from) + 1 }, (_, index) => yearOf(from) + index);

export async function findAbsence(db: Database, id: string) {
  const stored = await db.get(absences, id);
  return stored && plain(stored);
}

export async function pageAbsences(db: Database, userId: string, cursor: string | null) {
  const { items, next } = await db.page(latestFirst({ userId }), cursor);
  return { items: items.map(plain), next };
}

export const getLatestAbsences = async (db: Database, userId: string): Promise<LatestAbsences> =>
  (await db.get(latestAbsences, userId)) ?? { userId, after: null, absences: [] };

/** Null where the copy does not reach that far back. */
async function copiedFrom(db: Database, userId: string, from: CalendarDate) {
  const latest = await getLatestAbsences(db, userId);
  return latest.after && from <= latest.after ? null : latest.absences.filter(({ to }) => to >= from);
}

/** The pending and approved absences, of one person or several, that end on or after the date. */
export async function listAbsencesFrom(db: Database, userId: string | readonly string[], from: CalendarDate) {
  const copied = typeof userId === 'string' ? await copiedFrom(db, userId, from) : null;
  return copied ?? (await db.list(byEnd({ userId, held: true }, { from }))).map(plain);
}

async function listByYear(db: Database, userId: string, range: DateRange) {
  const found = await Promise.all(
    yearsOf(range).map((year) => db.list(byYear({ userId, heldYears: year }, { from: range.from }))),
  );
  return [...new Map(found.flat().map((stored) => [stored.id, plain(stored)])).values()];
}

/** A person's pending and approved absences that can touch a shift of these work dates. */
export async function listAbsencesIn(db: Database, userId: string, range: DateRange) {
  const found = (await copiedFrom(db, userId, range.from)) ?? (await listByYear(db, userId, range));
  return found.filter((absence) => sharedDates(workDatesReached(absence), range));
}

function withAbsence(latest: LatestAbsences, absence: Absence): LatestAbsences {
  const others = latest.absences.filter(({ id }) => id !== absence.id);
  const held = sortBy([...others, absence].filter(holdsDates), ['to', 'id']);
  const endingAfter = (date: CalendarDate | null) => held.filter(({ to }) => date === null || to > date);
  const after = endingAfter(latest.after).at(-MOST_COPIED - 1)?.to ?? latest.after;
  return { ...latest, after, absences: endingAfter(after) };
}

export async function putAbsence(tx: Transaction, absence: Absence) {
  tx.put(latestAbsences, absence.userId, withAbsence(await getLatestAbsences(tx, absence.userId), absence));
  tx.put(absences, absence.id, {
    ...absence,
    held: holdsDates(absence),
    heldYears: holdsDates(absence) ? yearsOf(workDatesReached(absence)) : [],
  });
}
