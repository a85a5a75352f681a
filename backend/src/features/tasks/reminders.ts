import type { Reminder } from '@hourwell/api/notifications';
import { reminderMessage } from '@hourwell/domain/notifications';
import { reminderTime } from '@hourwell/domain/tasks';
import type { CallContext, Context } from '../../server';
import { inTransactions } from './inTransactions';
import { findOpenTask, listTasksDueAfter, listTasksToRemindOf, putTask } from './taskRepository';

/** Well within the 64 that iOS lets an app schedule. */
const MOST_ON_A_PHONE = 25;

/** A reminder is sent and struck off in one transaction, so a second or a late run sends it once. */
export async function sendReminders(ctx: Context) {
  await inTransactions(ctx.db, await listTasksToRemindOf(ctx.db, ctx.now), async (tx, { id }) => {
    const task = await findOpenTask(tx, id);
    if (!task || task.remindAt === null || task.remindAt > ctx.now) return;
    putTask(tx, { ...task, remindAt: null });
    if (task.assigneeId) ctx.services.push.send(ctx, tx, task.assigneeId, reminderMessage(task));
  });
}

export async function upcomingReminders({ db, caller, now }: CallContext): Promise<Reminder[]> {
  return (await listTasksDueAfter(db, caller, now, MOST_ON_A_PHONE)).flatMap((task) => {
    const at = reminderTime(task);
    return at === null ? [] : { at, message: reminderMessage(task) };
  });
}
