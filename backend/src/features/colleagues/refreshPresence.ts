import { addDays } from '@hourwell/domain/calendar';
import { expectedAt, nextChange } from '@hourwell/domain/colleagues';
import { isEmployedOn } from '@hourwell/domain/people';
import { chunk } from 'es-toolkit';
import type { Context, ImportChanges, Transaction } from '../../server';
import { listAbsencesFrom } from '../absence/absenceRepository';
import { getPerson, listActivePeople } from '../people/peopleRepository';
import { getPunchState } from '../punch/punchRepository';
import { loadPlan } from '../schedule/loadPlan';
import { deletePresence, listDueUserIds, putPresence, recheckPresence } from './presenceRepository';

/** Few enough that a punch made meanwhile does not wait long for the transaction. */
export const PEOPLE_AT_ONCE = 60;

async function refreshTogether(ctx: Context, tx: Transaction, userIds: string[]) {
  const { now, today, organisation } = ctx;
  const range = { from: addDays(today, -1), to: today };
  const everyonesAbsences = listAbsencesFrom(tx, userIds, range.from);

  async function refresh(userId: string) {
    const [person, punch, allAbsences] = await Promise.all([
      getPerson(tx, userId),
      getPunchState(tx, userId),

      everyonesAbsences,
    ]);
    if (!person?.active) return deletePresence(tx, userId);
    const { expected, holdsUntil } = expectedAt(now, {
      days: await loadPlan({ ...ctx, db: tx }, person, range),
      absences: isEmployedOn(person, today) ? allAbsences.filter((absence) => absence.userId === userId) : [],
      zone: organisation.zone,
      settings: organisation.colleagues,
    });
    putPresence(tx, { userId, name: person.name, expected }, punch, now);
    recheckPresence(tx, userId, nextChange(holdsUntil, punch, now));
  }

  await Promise.all(userIds.map(refresh));
}

/** Works out where each person is now, and notes when that must be done again. */
export async function refreshPresence(ctx: Context, userIds: string[]) {
  for (const some of chunk(userIds, PEOPLE_AT_ONCE)) {
    await ctx.db.transaction((tx) => refreshTogether(ctx, tx, some));
  }
}

export const refreshDuePresence = async (ctx: Context) =>
  refreshPresence(ctx, await listDueUserIds(ctx.db, ctx.now));

export async function refreshAfterImport(ctx: Context, changes: ImportChanges) {
  const [due, everyone] = await Promise.all([
    listDueUserIds(ctx.db, ctx.now),
    changes.settings ? listActivePeople(ctx.db) : [],
  ]);
  await refreshPresence(ctx, [...new Set([...due, ...[...changes.people, ...everyone].map(({ id }) => id)])]);
}
