import type { InputOf } from '@hourwell/api';
import type { decideTask, TaskDetail } from '@hourwell/api/tasks';
import { decisionMessage, messageIdsOf } from '@hourwell/domain/notifications';
import { mayApprove } from '@hourwell/domain/people';
import { commonRefusal } from '@hourwell/domain/refusal';
import { type Decision, isApproval, lacksComment, type Task, taskRefusal } from '@hourwell/domain/tasks';
import { rememberingGets } from '../../database/rememberingGets';
import type { CallContext, Database } from '../../server';
import { markAsRead } from '../notifications/inbox';
import { getNotices } from '../notifications/noticeRepository';
import { getPerson } from '../people/peopleRepository';
import { employeeOf } from './employeeOf';
import { findTask, putDecidedTask } from './taskRepository';

/** Most items' ids start with their owner's, who can then be fetched in the task's round trip. */
const likelyOwnerId = ({ caller }: CallContext, id: string) =>
  caller.managerOf.find((personId) => id.includes(`-${personId}_`));

/** A task's id can be guessed, so nobody but its approver and its employee learns that it exists. */
async function loadApproval(ctx: CallContext, db: Database, id: string) {
  const ownerId = likelyOwnerId(ctx, id);
  const [task] = await Promise.all([findTask(db, id), ownerId && getPerson(db, ownerId)]);
  if (!task || !isApproval(task.kind) || !mayApprove(ctx.caller, task.employeeId))
    throw commonRefusal(task?.employeeId === ctx.caller.id ? 'forbidden' : 'not-found');
  return { ...task, kind: task.kind };
}

const handlersOf = ({ features }: CallContext) => features.flatMap(({ approvals = [] }) => approvals);

function handlerOf(ctx: CallContext, { kind }: Task) {
  const handler = handlersOf(ctx).find((one) => one.kind === kind);
  if (!handler) throw new Error(`No feature handles ${kind}`);
  return handler;
}

function readItemAhead(ctx: CallContext, id: string) {
  const handler = handlersOf(ctx).find(({ kind }) => id.startsWith(`${kind}-`));
  return handler?.readAhead?.(ctx, id.slice(handler.kind.length + 1), likelyOwnerId(ctx, id));
}

/** The task is read no later than its item, so the revision is never newer than what the approver sees. */
export async function describeApproval(given: CallContext, { id }: { id: string }): Promise<TaskDetail> {
  const ctx = { ...given, db: rememberingGets(given.db) };
  const [task] = await Promise.all([loadApproval(ctx, ctx.db, id), readItemAhead(ctx, id)]);
  if (task.done) return { task, detail: null };
  return { task, detail: await handlerOf(ctx, task).describe(ctx, { task }) };
}

export const decideApproval = (
  ctx: CallContext,
  { id, revision, outcome, comment }: InputOf<typeof decideTask>,
) =>
  ctx.db.transaction(async (tx): Promise<TaskDetail> => {
    const { caller, now } = ctx;
    const [task, noticesOfIt] = await Promise.all([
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
    const employee = await employeeOf(tx, task);
    await handlerOf(ctx, task).decide(ctx, tx, { task, employee, decision });

    const decided = { ...task, done: true, decision };
    putDecidedTask(tx, decided);
    markAsRead(tx, caller.id, noticesOfIt);
    ctx.services.push.send(ctx, tx, employee.id, decisionMessage(task, outcome));
    return { task: decided, detail: null };
  });
