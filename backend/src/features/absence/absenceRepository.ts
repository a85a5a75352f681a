import { type Absence, holdsDates, workDatesReached } from '@hourwell/domain/absence';
import { type CalendarDate, type DateRange, sharedDates, yearOf } from '@hourwell/domain/calendar';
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

/** The pending and approved absences, of one person or several, that end on or after the date. */
export const listAbsencesFrom = async (
  db: Database,
  userId: string | readonly string[],
  from: CalendarDate,
) => (await db.list(byEnd({ userId, held: true }, { from }))).map(plain);

/** A person's pending and approved absences that can touch a shift of these work dates. */
export async function listAbsencesIn(db: Database, userId: string, range: DateRange) {
  const found = await Promise.all(
    yearsOf(range).map((year) => db.list(byYear({ userId, heldYears: year }, { from: range.from }))),
  );
  const distinct = new Map(found.flat().map((stored) => [stored.id, plain(stored)]));
  return [...distinct.values()].filter((absence) => sharedDates(workDatesReached(absence), range));
}

export const putAbsence = (tx: Transaction, absence: Absence) =>
  tx.put(absences, absence.id, {
    ...absence,
    held: holdsDates(absence),
    heldYears: holdsDates(absence) ? yearsOf(workDatesReached(absence)) : [],
  });
