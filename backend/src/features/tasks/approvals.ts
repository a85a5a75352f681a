import type { InputOf } from '@hourwell/api';
import type { decideTask, TaskDetail } from '@hourwell/api/tasks';
import { decisionMessage, messageIdsOf } from '@hourwell/domain/notifications';
import { mayApprove } from '@hourwell/domain/people';
import { commonRefusal } from '@hourwell/domain/refusal';
import { type Decision, isApproval, lacksComment, type Task, taskRefusal } from '@hourwell/domain/tasks';
import type { CallContext, Database } from '../../server';
import { markAsRead } from '../notifications/inbox';
import { getNotices } from '../notifications/noticeRepository';
import { getPeople, getPerson } from '../people/peopleRepository';
import { findTask, putDecidedTask } from './taskRepository';

/** A task's id can be guessed, so nobody but its approver and its employee learns that it exists. */
async function loadApproval({ caller }: CallContext, db: Database, id: string) {
  // Most items' ids start with their owner's, who can then be fetched in the same round trip.
  const named = caller.managerOf.filter((personId) => id.includes(`-${personId}_`));
  const [task, likelyOwners] = await Promise.all([findTask(db, id), getPeople(db, named)]);
  if (!task || !isApproval(task.kind) || !mayApprove(caller, task.employeeId))
    throw commonRefusal(task?.employeeId === caller.id ? 'forbidden' : 'not-found');

  const employee =
    likelyOwners.find((one) => one.id === task.employeeId) ?? (await getPerson(db, task.employeeId));
  if (!employee) throw commonRefusal('not-found');
  return { task: { ...task, kind: task.kind }, employee };
}

function handlerOf({ features }: CallContext, { kind }: Task) {
  const handler = features.flatMap(({ approvals = [] }) => approvals).find((one) => one.kind === kind);
  if (!handler) throw new Error(`No feature handles ${kind}`);
  return handler;
}

/** The task is read before its item, so the revision is never newer than what the approver sees. */
export async function describeApproval(ctx: CallContext, { id }: { id: string }): Promise<TaskDetail> {
  const { task, employee } = await loadApproval(ctx, ctx.db, id);
  if (task.done) return { task, detail: null };
  return { task, detail: await handlerOf(ctx, task).describe(ctx, { task, employee }) };
}

export const decideApproval = (
  ctx: CallContext,
  { id, revision, outcome, comment }: InputOf<typeof decideTask>,
) =>
  ctx.db.transaction(async (tx): Promise<TaskDetail> => {
    const { caller, now } = ctx;
    const [{ task, employee }, noticesOfIt] = await Promise.all([
      loadApproval(ctx, tx, id),
      getNotices(tx, caller.id, messageIdsOf({ revision })),
    ]);
    if (lacksComment(outcome, comment)) throw taskRefusal('comment-required');
    if (task.revision !== revision) throw taskRefusal('changed');
    const isRepeat = task.decision?.by.id === caller.id && task.decision.outcome === outcome;
    if (isRepeat) return { task, detail: null };
    if (task.done) throw taskRefusal('already-handled');

    const decision: Decision = {
      outcome,
      comment: comment || null,
      by: { id: caller.id, name: caller.name },
      at: now,
    };
    await handlerOf(ctx, task).decide(ctx, tx, { task, employee, decision });

    const decided = { ...task, done: true, decision };
    putDecidedTask(tx, decided);
    markAsRead(tx, caller.id, noticesOfIt);
    ctx.services.push.send(ctx, tx, employee.id, decisionMessage(task, outcome));
    return { task: decided, detail: null };
  });
