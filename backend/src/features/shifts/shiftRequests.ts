import type { ShiftOffer } from '@hourwell/api/shifts';
import type { Page } from '@hourwell/domain/input';
import { commonRefusal } from '@hourwell/domain/refusal';
import {
  type OpenShift,
  shiftOf,
  shiftRefusal,
  type ShiftRequest,
  shiftRequestId,
} from '@hourwell/domain/shifts';
import type { CallContext, Context, Transaction } from '../../server';
import { listAbsencesFrom } from '../absence/absenceRepository';
import { declineTask, openTask, openTaskOf, withdrawTask } from '../tasks/taskWrites';
import { loadObstacles } from './loadObstacles';
import {
  findOpenShift,
  findRequest,
  listPendingRequests,
  pageUngrantedShifts,
  putRequest,
} from './shiftRepository';

const kind = 'approve_shift';

export async function listOffers(
  ctx: CallContext,
  { cursor }: { cursor: string | null },
): Promise<Page<ShiftOffer>> {
  const { db, caller } = ctx;
  const [{ items, next }, absences] = await Promise.all([
    pageUngrantedShifts(db, ctx.now, cursor),
    listAbsencesFrom(db, caller.id, ctx.today),
  ]);
  const [obstacles, requests] = await Promise.all([
    loadObstacles(ctx, caller, items, absences),
    Promise.all(items.map(({ id }) => findRequest(db, shiftRequestId(id, caller.id)))),
  ]);
  const offers = items.map((shift, index) => ({
    shift: shiftOf(shift),
    request: requests[index] ?? null,
    obstacle: obstacles[index]?.toJSON() ?? null,
  }));
  return { items: offers, next };
}

export const askForShift = (ctx: CallContext, { shiftId }: { shiftId: string }) =>
  ctx.db.transaction(async (tx): Promise<ShiftRequest> => {
    const { caller, now } = ctx;
    const id = shiftRequestId(shiftId, caller.id);
    const [shift, earlier] = await Promise.all([findOpenShift(tx, shiftId), findRequest(tx, id)]);
    if (earlier?.status === 'pending' || earlier?.status === 'granted') return earlier;
    if (!shift) throw shiftRefusal('taken');
    const [obstacle] = await loadObstacles({ ...ctx, db: tx }, caller, [shift]);
    if (obstacle) throw obstacle;

    const request: ShiftRequest = {
      id,
      shiftId,
      userId: caller.id,
      status: 'pending',
      createdAt: now,
      comment: null,
    };
    putRequest(tx, request);
    openTask(ctx, tx, {
      kind,
      refId: id,
      employee: caller,
      dates: { from: shift.date, to: shift.date },
      title: `${shift.start}–${shift.end} ${shift.location}`.trim(),
      neededBy: shift.startsAt,
    });
    return request;
  });

export const cancelRequest = (ctx: CallContext, { shiftId }: { shiftId: string }) =>
  ctx.db.transaction(async (tx): Promise<ShiftRequest> => {
    const refId = shiftRequestId(shiftId, ctx.caller.id);
    const [request] = await Promise.all([findRequest(tx, refId), openTaskOf(tx, { kind, refId })]);
    if (request?.userId !== ctx.caller.id) throw commonRefusal('not-found');
    if (request.status === 'cancelled') return request;
    if (request.status !== 'pending') throw shiftRefusal('already-decided');
    const cancelled: ShiftRequest = { ...request, status: 'cancelled' };
    putRequest(tx, cancelled);
    await withdrawTask(tx, { kind, refId });
    return cancelled;
  });

/** Says no to everyone who still waits for one of these shifts. */
export async function denyPendingRequests(ctx: Context, tx: Transaction, shifts: readonly OpenShift[]) {
  const pending = await listPendingRequests(
    tx,
    shifts.map(({ id }) => id),
  );
  for (const request of pending) putRequest(tx, { ...request, status: 'denied' });
  await Promise.all(pending.map(({ id }) => declineTask(ctx, tx, { kind, refId: id })));
}
