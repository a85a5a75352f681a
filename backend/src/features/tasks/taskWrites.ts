import { randomUUID } from 'node:crypto';
import type { DateRange, Instant } from '@hourwell/domain/calendar';
import { type DecidedTask, decisionMessage, taskMessage } from '@hourwell/domain/notifications';
import type { Person } from '@hourwell/domain/people';
import {
  assigneeOf,
  reminderTime,
  type Task,
  taskDeadline,
  taskId,
  type TaskRef,
} from '@hourwell/domain/tasks';
import type { Context, Transaction } from '../../server';
import { deleteTask, putTask } from './taskRepository';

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

/** Ends a task that needs no decision any more. There need not be one. */
export const closeTask = (tx: Transaction, ref: TaskRef) => deleteTask(tx, taskId(ref));

/** Ends a task that a decision on another has settled, and tells the employee that the answer is no. */
export function declineTask(
  ctx: Context,
  tx: Transaction,
  { kind, refId, employeeId, dates }: Omit<DecidedTask, 'isChange'> & Pick<Task, 'employeeId'>,
) {
  closeTask(tx, { kind, refId });
  const declined = {
    kind,
    refId,
    isChange: false,
    dates: { from: dates.from, to: dates.to },
    revision: randomUUID(),
  };
  ctx.services.push.send(ctx, tx, employeeId, decisionMessage(declined, 'rejected'));
}
