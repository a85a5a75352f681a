import type { Instant } from '@hourwell/domain/calendar';
import type { Person } from '@hourwell/domain/people';
import type { Task } from '@hourwell/domain/tasks';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';

export interface StoredTask extends Task {
  /** Null once no reminder is owed. */
  remindAt: Instant | null;
}

const tasks = defineCollection<StoredTask>('tasks');
const byAssignee = defineQuery(tasks, { where: ['assigneeId', 'done'], orderBy: 'deadline' });
const ownByDeadline = defineQuery(tasks, {
  where: ['assigneeId', 'employeeId', 'done'],
  orderBy: 'deadline',
});
const byEmployee = defineQuery(tasks, { where: ['employeeId', 'done'] });
const byReminder = defineQuery(tasks, { orderBy: 'remindAt' });

type Assignee = Pick<Person, 'id' | 'role'>;

/** Approvals wait unseen with a manager who is not an admin. */
const openFor = ({ id, role }: Assignee, after?: Instant) =>
  role === 'admin'
    ? byAssignee({ assigneeId: id, done: false }, { after })
    : ownByDeadline({ assigneeId: id, employeeId: id, done: false }, { after });

export const findTask = (db: Database, id: string) => db.get(tasks, id);

export const pageOpenTasks = (db: Database, assignee: Assignee, cursor: string | null) =>
  db.page(openFor(assignee), cursor);
export const countOpenTasks = (db: Database, assignee: Assignee) => db.count(openFor(assignee));
export const listTasksDueAfter = (db: Database, assignee: Assignee, after: Instant, limit: number) =>
  db.list(openFor(assignee, after), limit);

export const listOpenTasksAbout = (db: Database, employeeIds: readonly string[]) =>
  db.list(byEmployee({ employeeId: employeeIds, done: false }));

export const listTasksToRemindOf = (db: Database, now: Instant) => db.list(byReminder({}, { to: now }));

export const putTask = (tx: Transaction, task: StoredTask) => tx.put(tasks, task.id, task);
export const deleteTask = (tx: Transaction, id: string) => tx.delete(tasks, id);
