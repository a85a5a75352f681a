import { randomUUID } from 'node:crypto';
import type { DateRange, Instant } from '@hourwell/domain/calendar';
import { decisionMessage, messageIdsOf, taskMessage } from '@hourwell/domain/notifications';
import type { Person } from '@hourwell/domain/people';
import {
  type ApprovalKind,
  assigneeOf,
  reminderTime,
  type Task,
  taskDeadline,
  taskId,
  type TaskRef,
} from '@hourwell/domain/tasks';
import type { Context, Transaction } from '../../server';
import { deleteNotice } from '../notifications/noticeRepository';
import { deleteTask, findOpenTask, putTask } from './taskRepository';

interface NewTask extends TaskRef {
  employee: Person;
  dates: DateRange;
  title?: string | null;
  isChange?: boolean;
  /** Brings the deadline forward, as to the start of the leave or the shift. */
  neededBy?: Instant;
  /** For a task that another notice already tells of. */
  quiet?: boolean;
}

/** Stores an open task with its reminder still to come, and tells its assignee. */
export function assignTask(ctx: Context, tx: Transaction, task: Task, quiet = false) {
  putTask(tx, { ...task, remindAt: reminderTime({ deadline: task.deadline, openedAt: ctx.now }) });
  if (task.assigneeId && !quiet) ctx.services.push.send(ctx, tx, task.assigneeId, taskMessage(task));
}

/** For when its assignee can no longer open it. */
export function retractNotices(tx: Transaction, task: Task) {
  if (task.assigneeId) for (const id of messageIdsOf(task)) deleteNotice(tx, { userId: task.assigneeId, id });
}

/** Opening it again starts a new revision, so that no decision on the earlier one counts. */
export function openTask(
  ctx: Context,
  tx: Transaction,
  { kind, refId, employee, dates, title = null, isChange = false, neededBy, quiet }: NewTask,
) {
  const task: Task = {
    id: taskId({ kind, refId }),
    kind,
    refId,
    revision: randomUUID(),
    employeeId: employee.id,
    employeeName: employee.name,
    assigneeId: assigneeOf(kind, employee),
    // Any record with `from` and `to` passes for a range, and its other fields must stay out of notices.
    dates: { from: dates.from, to: dates.to },
    title,
    isChange,
    openedAt: ctx.now,
    deadline: taskDeadline({ kind, dates, openedAt: ctx.now, neededBy }, ctx.organisation),
    done: false,
    decision: null,
  };
  assignTask(ctx, tx, task, quiet);
}

/** Forgets the decision on an item that is deleted. One that still waits needs `withdrawTask`. */
export const closeTask = (tx: Transaction, ref: TaskRef) => deleteTask(tx, taskId(ref));

/** Asked for beside a transaction's first reads, it spares `withdrawTask` a round trip. */
export const openTaskOf = (tx: Transaction, ref: TaskRef) => findOpenTask(tx, taskId(ref));

/** Ends a task that needs no decision any more, and takes back its notices. There need not be one. */
export async function withdrawTask(tx: Transaction, ref: TaskRef) {
  const task = await openTaskOf(tx, ref);
  if (task) retractNotices(tx, task);
  closeTask(tx, ref);
  return task;
}

/** Ends a task that a decision on another has settled, and tells the employee that the answer is no. */
export async function declineTask(ctx: Context, tx: Transaction, ref: TaskRef & { kind: ApprovalKind }) {
  const task = await withdrawTask(tx, ref);
  if (task)
    ctx.services.push.send(ctx, tx, task.employeeId, decisionMessage({ ...task, ...ref }, 'rejected'));
}
