import type { InputOf } from '@hourwell/api';
import type { decideTask, TaskDetail } from '@hourwell/api/tasks';
import { decisionMessage, messageIdsOf } from '@hourwell/domain/notifications';
import { mayApprove } from '@hourwell/domain/people';
import { commonRefusal } from '@hourwell/domain/refusal';
import { type Decision, isApproval, lacksComment, type Task, taskRefusal } from '@hourwell/domain/tasks';
import { rememberingGets } from '../../database/rememberingGets';
import type { Bearer, CallContext } from '../../server';
import { markAsRead } from '../notifications/inbox';
import { getNotices } from '../notifications/noticeRepository';
import { getPerson } from '../people/peopleRepository';
import { employeeOf } from './employeeOf';
import { findTask, putDecidedTask } from './taskRepository';

/** A task's id can be guessed, so nobody but its approver and its employee learns that it exists. */
function requireApprover({ caller }: CallContext, task: Task | null) {
  if (!task || !isApproval(task.kind) || !mayApprove(caller, task.employeeId))
    throw commonRefusal(task?.employeeId === caller.id ? 'forbidden' : 'not-found');
  return { ...task, kind: task.kind };
}

function handlerOf({ features }: CallContext, { kind }: Task) {
  const handler = features.flatMap(({ approvals = [] }) => approvals).find((one) => one.kind === kind);
  if (!handler) throw new Error(`No feature handles ${kind}`);
  return handler;
}

export const findApproval = ({ db }: Bearer, { id }: { id: string }) => findTask(db, id);

/** The task is read before its item, so the revision is never newer than what the approver sees. */
export async function describeApproval(ctx: CallContext, found: Task | null): Promise<TaskDetail> {
  const task = requireApprover(ctx, found);
  if (task.done) return { task, detail: null };
  return {
    task,
    detail: await handlerOf(ctx, task).describe({ ...ctx, db: rememberingGets(ctx.db) }, task),
  };
}

export const decideApproval = (
  ctx: CallContext,
  { id, revision, outcome, comment }: InputOf<typeof decideTask>,
) =>
  ctx.db.transaction(async (tx): Promise<TaskDetail> => {
    const { caller, now } = ctx;
    // Most items' ids start with their owner's, who can then be fetched in the task's round trip.
    const likelyOwnerId = caller.managerOf.find((personId) => id.includes(`-${personId}_`));
    const [found, noticesOfIt] = await Promise.all([
      findTask(tx, id),
      getNotices(tx, caller.id, messageIdsOf({ revision })),
      likelyOwnerId && getPerson(tx, likelyOwnerId),
    ]);
    const task = requireApprover(ctx, found);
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
    const employee = await employeeOf(tx, task);
    await handlerOf(ctx, task).decide(ctx, tx, { task, employee, decision });

    const decided = { ...task, done: true, decision };
    putDecidedTask(tx, decided);
    markAsRead(tx, caller.id, noticesOfIt);
    ctx.services.push.send(ctx, tx, employee.id, decisionMessage(task, outcome));
    return { task: decided, detail: null };
  });
