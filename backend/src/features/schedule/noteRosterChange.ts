import type { CalendarDate } from '@hourwell/domain/calendar';
import type { Transaction } from '../../server';
import { noteBalanceChange } from '../balances/noteBalanceChange';
import { recheckPresence } from '../colleagues/presenceRepository';

/** Tells what follows from a person's shifts that they differ from this date on. */
export async function noteRosterChange(tx: Transaction, userId: string, from: CalendarDate) {
  recheckPresence(tx, userId);
  await noteBalanceChange(tx, userId, from);
}
