import type { Instant } from '@hourwell/domain/calendar';
import type { Person } from '@hourwell/domain/people';
import type { Task } from '@hourwell/domain/tasks';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';

export interface StoredTask extends Task {
  /** Null once no reminder is owed. */
  remindAt: Instant | null;
}

const tasks = defineCollection<StoredTask>('tasks');
/** The latest decision on each item. Kept apart, so that every query runs over open tasks alone. */
const decidedTasks = defineCollection<Task>('decidedTasks');
const byAssignee = defineQuery(tasks, { where: ['assigneeId'], orderBy: 'deadline' });
const ownByDeadline = defineQuery(tasks, {
  where: ['assigneeId', 'employeeId'],
  orderBy: 'deadline',
});
const byEmployee = defineQuery(tasks, { where: ['employeeId'] });
const byReminder = defineQuery(tasks, { orderBy: 'remindAt' });

type Assignee = Pick<Person, 'id' | 'role'>;

/** Approvals wait unseen with a manager who is not an admin. */
const openFor = ({ id, role }: Assignee, after?: Instant) =>
  role === 'admin'
    ? byAssignee({ assigneeId: id }, { after })
    : ownByDeadline({ assigneeId: id, employeeId: id }, { after });

export const findOpenTask = (db: Database, id: string) => db.get(tasks, id);

export async function findTask(db: Database, id: string): Promise<Task | null> {
  const [open, decided] = await Promise.all([db.get(tasks, id), db.get(decidedTasks, id)]);
  return open ?? decided;
}

export const pageOpenTasks = (db: Database, assignee: Assignee, cursor: string | null) =>
  db.page(openFor(assignee), cursor);
export const countOpenTasks = (db: Database, assignee: Assignee) => db.count(openFor(assignee));
export const listTasksDueAfter = (db: Database, assignee: Assignee, after: Instant, limit: number) =>
  db.list(openFor(assignee, after), limit);

export const listOpenTasksAbout = (db: Database, employeeIds: readonly string[]) =>
  db.list(byEmployee({ employeeId: employeeIds }));

export const listTasksToRemindOf = (db: Database, now: Instant) => db.list(byReminder({}, { to: now }));

export const putTask = (tx: Transaction, task: StoredTask) => tx.put(tasks, task.id, task);

export function putDecidedTask(tx: Transaction, task: Task) {
  tx.delete(tasks, task.id);
  tx.put(decidedTasks, task.id, task);
}

/** An earlier decision goes too, or it would pass for the answer to what was withdrawn. */
export function deleteTask(tx: Transaction, id: string) {
  tx.delete(tasks, id);
  tx.delete(decidedTasks, id);
}
