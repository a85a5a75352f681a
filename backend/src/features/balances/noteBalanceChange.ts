import type { CalendarDate } from '@hourwell/domain/calendar';
import type { Transaction } from '../../server';
import { getAccount, putAccount } from './balanceRepository';

/**
 * Call it with the first work date of any absence or shift that is written. If that reaches settled lines,
 * balances are worked out from there until the next settlement takes the difference in.
 */
export async function noteBalanceChange(tx: Transaction, userId: string, from: CalendarDate) {
  const account = await getAccount(tx, userId);
  if (account.last && (account.changedFrom === null || from < account.changedFrom))
    putAccount(tx, userId, { ...account, changedFrom: from });
}
