import { type DateRange, isWithin, monthKey, monthKeysIn } from '@hourwell/domain/calendar';
import type { Shift } from '@hourwell/domain/schedule';
import { type Database, defineCollection, type Transaction } from '../../server';

/** One person's shifts of one month, so that a period costs a read or two. */
const rosters = defineCollection<{ userId: string; month: string; shifts: Shift[] }>('rosters');

const keyOf = (userId: string, month: string) => `${userId}:${month}`;

async function readMonths(db: Database, userId: string, range: DateRange) {
  const keys = monthKeysIn([range]).map((month) => keyOf(userId, month));
  return (await db.getMany(rosters, keys)).flatMap(({ shifts }) => shifts);
}

/** The person's imported and granted shifts that start on these dates. */
export const readRoster = async (db: Database, userId: string, range: DateRange) =>
  (await readMonths(db, userId, range)).filter(({ date }) => isWithin(date, range));

/** Makes `shifts` all of the person's shifts on these dates. */
export async function replaceRoster(
  tx: Transaction,
  userId: string,
  range: DateRange,
  shifts: readonly Shift[],
) {
  const outside = (await readMonths(tx, userId, range)).filter(({ date }) => !isWithin(date, range));
  const all = [...outside, ...shifts].sort((a, b) => (a.date + a.start < b.date + b.start ? -1 : 1));
  for (const month of monthKeysIn([range])) {
    const ofMonth = all.filter(({ date }) => monthKey(date) === month);
    if (ofMonth.length > 0) tx.put(rosters, keyOf(userId, month), { userId, month, shifts: ofMonth });
    else tx.delete(rosters, keyOf(userId, month));
  }
}
