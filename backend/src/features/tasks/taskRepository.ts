import type { Instant } from '@hourwell/domain/calendar';
import type { Task } from '@hourwell/domain/tasks';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';

export interface StoredTask extends Task {
  /** Null once no reminder is owed. */
  remindAt: Instant | null;
}

const tasks = defineCollection<StoredTask>('tasks');
const byAssignee = defineQuery(tasks, { where: ['assigneeId', 'done'], orderBy: 'deadline' });
const byEmployee = defineQuery(tasks, { where: ['employeeId', 'done'] });
const byReminder = defineQuery(tasks, { orderBy: 'remindAt' });

const openFor = (assigneeId: string, after?: Instant) => byAssignee({ assigneeId, done: false }, { after });

export const findTask = (db: Database, id: string) => db.get(tasks, id);

export const pageOpenTasks = (db: Database, assigneeId: string, cursor: string | null) =>
  db.page(openFor(assigneeId), cursor);
export const countOpenTasks = (db: Database, assigneeId: string) => db.count(openFor(assigneeId));
export const listTasksDueAfter = (db: Database, assigneeId: string, after: Instant, limit: number) =>
  db.list(openFor(assigneeId, after), limit);

export const listOpenTasksAbout = (db: Database, employeeIds: readonly string[]) =>
  db.list(byEmployee({ employeeId: employeeIds, done: false }));

export const listTasksToRemindOf = (db: Database, now: Instant) => db.list(byReminder({}, { to: now }));

export const putTask = (tx: Transaction, task: StoredTask) => tx.put(tasks, task.id, task);
export const deleteTask = (tx: Transaction, id: string) => tx.delete(tasks, id);
