import { createHash } from 'node:crypto';
import { addDays, instantOf, MIDNIGHT } from '@hourwell/domain/calendar';
import { rangeOver } from '@hourwell/domain/schedule';
import type { OpenShift } from '@hourwell/domain/shifts';
import type { ImportContext } from '../../server';
import { placeOf, shiftOfRow, type ShiftRow } from '../schedule/shiftRows';
import { deleteOpenShift, listOpenShiftsBetween, putOpenShift } from './shiftRepository';
import { denyPendingRequests } from './shiftRequests';

/** An id follows from time and place, so a repeated import finds the same shift. Two equal rows are two shifts. */
function listedShifts(rows: ShiftRow[], zone: string): OpenShift[] {
  const counts = new Map<string, number>();
  return rows
    .flatMap((row) => shiftOfRow(row) ?? [])
    .map((shift) => {
      const { date, start, end, location } = shift;
      const key = createHash('sha256')
        .update([date, start, end, placeOf(location)].join())
        .digest('hex')
        .slice(0, 20);
      counts.set(key, (counts.get(key) ?? 0) + 1);
      return {
        ...shift,
        id: `${key}-${counts.get(key)}`,
        open: true,
        userId: null,
        startsAt: instantOf(date, start, zone),
      };
    });
}

/** Makes the rows all that is on offer at their locations, from their first date to their last. A granted shift stays granted. */
export async function importOpenShifts(ctx: ImportContext, rows: ShiftRow[]) {
  const { zone } = ctx.organisation;
  const { from, to } = rangeOver(rows.map(({ date }) => date));
  const stored = await listOpenShiftsBetween(
    ctx.db,
    instantOf(from, MIDNIGHT, zone),
    instantOf(addDays(to, 1), MIDNIGHT, zone),
  );
  const listed = listedShifts(rows, zone);

  const granted = new Set(stored.flatMap(({ id, userId }) => (userId ? id : [])));
  for (const shift of listed) if (!granted.has(shift.id)) putOpenShift(ctx.db, shift);

  const kept = new Set([...granted, ...listed.map(({ id }) => id)]);
  const places = new Set(rows.map(({ location }) => placeOf(location)));
  const withdrawn = stored.filter(({ id, location }) => !kept.has(id) && places.has(placeOf(location)));
  for (const { id } of withdrawn) deleteOpenShift(ctx.db, id);
  await denyPendingRequests(ctx, ctx.db, withdrawn);
  if (withdrawn.length > 0)
    rows[0]?.warn('date', `${withdrawn.length} open shift(s) that the file no longer lists are withdrawn`);
}
