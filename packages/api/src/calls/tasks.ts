import { cursorSchema, idSchema, type Page } from '@hourwell/domain/input';
import { decisionCommentSchema, OUTCOMES, type Task } from '@hourwell/domain/tasks';
import { z } from 'zod';
import { defineRead, defineWrite } from '../Call';

/** The caller's open tasks, the nearest deadline first. */
export const listTasks = defineRead('tasks/list', z.strictObject({ cursor: cursorSchema })).returns<
  Page<Task>
>();

export interface TaskDetail {
  task: Task;
  /** What the task's feature shows its approver. Null once the task is done, when there is nothing to decide. */
  detail: unknown;
}

/** For the employee's approver alone. */
export const getTask = defineRead('tasks/get', z.strictObject({ id: idSchema })).returns<TaskDetail>();

export const decideTask = defineWrite(
  'tasks/decide',
  z.strictObject({
    id: idSchema,
    revision: idSchema,
    outcome: z.enum(OUTCOMES),
    comment: decisionCommentSchema.default(''),
  }),
).returns<TaskDetail>();
