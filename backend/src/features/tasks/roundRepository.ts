import type { CalendarDate } from '@hourwell/domain/calendar';
import { type Database, defineCollection, type Transaction } from '../../server';

/** Remembers the last period for which everyone has been asked, so that most scheduled runs read one document. */
const rounds = defineCollection<{ askedThrough: CalendarDate | null }>('taskRounds');
const TIME_REPORTS = 'submit_time';

export const getAskedThrough = async (db: Database) =>
  (await db.get(rounds, TIME_REPORTS))?.askedThrough ?? null;

export const putAskedThrough = (tx: Transaction, askedThrough: CalendarDate | null) =>
  tx.put(rounds, TIME_REPORTS, { askedThrough });
