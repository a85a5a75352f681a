import type { Person } from '@hourwell/domain/people';
import { assigneeOf, type Task } from '@hourwell/domain/tasks';
import type { Context } from '../../server';
import { getPerson } from '../people/peopleRepository';
import { inTransactions } from './inTransactions';
import { findOpenTask, listOpenTasksAbout, putTask } from './taskRepository';
import { assignTask, retractNotices } from './taskWrites';

const isOutOfDate = (task: Task, employee: Person | undefined) =>
  !!employee && (task.employeeName !== employee.name || task.assigneeId !== assigneeOf(task.kind, employee));

/** Brings these people's open tasks in line with their present approver and name. Deadlines stay. */
export async function reassignOpenTasks(ctx: Context, people: readonly Person[]) {
  const byId = new Map(people.map((person) => [person.id, person]));
  const tasks = await listOpenTasksAbout(ctx.db, [...byId.keys()]);
  const outOfDate = tasks.filter((task) => isOutOfDate(task, byId.get(task.employeeId)));
  await inTransactions(ctx.db, outOfDate, async (tx, { id, employeeId }) => {
    const [task, employee] = await Promise.all([findOpenTask(tx, id), getPerson(tx, employeeId)]);
    if (!task || !employee) return;
    const current = { ...task, employeeName: employee.name, assigneeId: assigneeOf(task.kind, employee) };
    if (current.assigneeId === task.assigneeId) return putTask(tx, current);
    retractNotices(tx, task);
    assignTask(ctx, tx, current);
  });
}
