import type { Person } from '@hourwell/domain/people';
import { assigneeOf } from '@hourwell/domain/tasks';
import type { Context } from '../../server';
import { inTransactions } from './inTransactions';
import { findOpenTask, listOpenTasksAbout, putTask } from './taskRepository';
import { assignTask } from './taskWrites';

/** Brings these people's open tasks in line with their present manager and name. Deadlines stay. */
export async function reassignOpenTasks(ctx: Context, people: readonly Person[]) {
  const byId = new Map(people.map((person) => [person.id, person]));
  await inTransactions(
    ctx.db,
    await listOpenTasksAbout(ctx.db, [...byId.keys()]),
    async (tx, { id, employeeId }) => {
      const [task, employee] = [await findOpenTask(tx, id), byId.get(employeeId)];
      if (!task || !employee) return;
      const current = { ...task, employeeName: employee.name, assigneeId: assigneeOf(task.kind, employee) };
      if (current.assigneeId !== task.assigneeId) assignTask(ctx, tx, current);
      else if (current.employeeName !== task.employeeName) putTask(tx, current);
    },
  );
}
