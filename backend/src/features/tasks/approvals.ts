import type { InputOf } from '@hourwell/api';
import type { decideTask, TaskDetail } from '@hourwell/api/tasks';
import { decisionMessage, reminderMessage, taskMessage } from '@hourwell/domain/notifications';
import { mayApprove } from '@hourwell/domain/people';
import { commonRefusal } from '@hourwell/domain/refusal';
import { type Decision, isApproval, lacksComment, type Task, taskRefusal } from '@hourwell/domain/tasks';
import type { CallContext, Database } from '../../server';
import { markAsRead } from '../notifications/inbox';
import { getNotices } from '../notifications/noticeRepository';
import { getPerson } from '../people/peopleRepository';
import { findTask, putDecidedTask } from './taskRepository';

/** A task's id can be guessed, so nobody but its approver and its employee learns that it exists. */
async function taskToApprove({ caller }: CallContext, db: Database, id: string) {
  const task = await findTask(db, id);
  if (task && isApproval(task.kind) && mayApprove(caller, task.employeeId))
    return { ...task, kind: task.kind };
  throw commonRefusal(task?.employeeId === caller.id ? 'forbidden' : 'not-found');
}

async function employeeOf(db: Database, { employeeId }: Task) {
  const employee = await getPerson(db, employeeId);
  if (!employee) throw commonRefusal('not-found');
  return employee;
}

function handlerOf({ features }: CallContext, { kind }: Task) {
  const handler = features.flatMap(({ approvals = [] }) => approvals).find((one) => one.kind === kind);
  if (!handler) throw new Error(`No feature handles ${kind}`);
  return handler;
}

/** The task is read before its item, so the revision is never newer than what the approver sees. */
export async function describeApproval(ctx: CallContext, { id }: { id: string }): Promise<TaskDetail> {
  const task = await taskToApprove(ctx, ctx.db, id);
  if (task.done) return { task, detail: null };
  const employee = await employeeOf(ctx.db, task);
  return { task, detail: await handlerOf(ctx, task).describe(ctx, { task, employee }) };
}

export const decideApproval = (
  ctx: CallContext,
  { id, revision, outcome, comment }: InputOf<typeof decideTask>,
) =>
  ctx.db.transaction(async (tx): Promise<TaskDetail> => {
    const { caller, now } = ctx;
    const task = await taskToApprove(ctx, tx, id);
    if (lacksComment(outcome, comment)) throw taskRefusal('comment-required');
    if (task.revision !== revision) throw taskRefusal('changed');
    const isRepeat = task.decision?.by.id === caller.id && task.decision.outcome === outcome;
    if (isRepeat) return { task, detail: null };
    if (task.done) throw taskRefusal('already-handled');

    const [employee, noticesOfIt] = await Promise.all([
      employeeOf(tx, task),
      getNotices(tx, caller.id, [taskMessage(task).id, reminderMessage(task).id]),
    ]);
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
