import type { CalendarDate } from '@hourwell/domain/calendar';
import type { Person } from '@hourwell/domain/people';
import { rangeOver } from '@hourwell/domain/schedule';
import type { Context, Transaction } from '../../server';
import { noteBalanceChange } from '../balances/noteBalanceChange';
import { recheckPresence } from '../colleagues/presenceRepository';
import { reportLateSchedule } from '../time-report/reportLateSchedule';

/** Tells what follows from a person's shifts that they differ on these dates. */
export async function noteRosterChange(
  ctx: Context,
  tx: Transaction,
  person: Person,
  dates: readonly CalendarDate[],
) {
  recheckPresence(tx, person.id);
  await Promise.all([
    noteBalanceChange(tx, person.id, rangeOver(dates).from),
    reportLateSchedule(ctx, tx, person, dates),
  ]);
}
