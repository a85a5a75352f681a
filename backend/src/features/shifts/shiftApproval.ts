import type { ShiftRequestDetail } from '@hourwell/api/shifts';
import { weekAround } from '@hourwell/domain/calendar';
import { commonRefusal } from '@hourwell/domain/refusal';
import { shiftOf } from '@hourwell/domain/shifts';
import type { Database } from '../../server';
import { loadSchedule } from '../schedule/loadPlan';
import { noteRosterChange } from '../schedule/noteRosterChange';
import { readRoster, replaceRoster } from '../schedule/rosterRepository';
import type { ApprovalHandler } from '../tasks/ApprovalHandler';
import { employeeOf } from '../tasks/employeeOf';
import { loadObstacles } from './loadObstacles';
import { findOpenShift, findRequest, listPendingRequests, putOpenShift, putRequest } from './shiftRepository';
import { denyPendingRequests } from './shiftRequests';

async function requestWithShift(db: Database, id: string) {
  const request = await findRequest(db, id);
  const shift = request && (await findOpenShift(db, request.shiftId));
  if (!request || !shift) throw commonRefusal('not-found');
  return { request, shift };
}

export const shiftApproval: ApprovalHandler<ShiftRequestDetail> = {
  kind: 'approve_shift',

  async describe(ctx, task) {
    const [{ request, shift }, employee] = await Promise.all([
      requestWithShift(ctx.db, task.refId),
      employeeOf(ctx.db, task),
    ]);
    const [[obstacle], week, pending] = await Promise.all([
      loadObstacles(ctx, employee, [shift]),
      loadSchedule(ctx, employee, weekAround(shift.date)),
      listPendingRequests(ctx.db, [shift.id]),
    ]);
    const rivals = pending.filter(({ id }) => id !== request.id).length;
    return { shift: shiftOf(shift), obstacle: obstacle?.toJSON() ?? null, week, rivals };
  },

  // Every grant reads and writes the shift's own document, so of two at once only one commits.
  async decide(ctx, tx, { task, employee, decision }) {
    const { request, shift } = await requestWithShift(tx, task.refId);
    if (decision.outcome === 'rejected')
      return putRequest(tx, { ...request, status: 'denied', comment: decision.comment });

    const day = { from: shift.date, to: shift.date };
    const [obstacle] = await loadObstacles({ ...ctx, db: tx }, employee, [shift]);
    if (obstacle) throw obstacle;
    putOpenShift(tx, { ...shift, userId: employee.id });
    putRequest(tx, { ...request, status: 'granted' });
    await replaceRoster(tx, employee.id, day, [...(await readRoster(tx, employee.id, day)), shiftOf(shift)]);
    await denyPendingRequests(ctx, tx, [shift]);
    await noteRosterChange(ctx, tx, employee, [shift.date]);
  },
};
