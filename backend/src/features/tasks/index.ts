import { decideTask, getTask, listTasks } from '@hourwell/api/tasks';
import { queryRoute, route, type ServerFeature } from '../../server';
import { decideApproval, describeApproval, findApproval } from './approvals';
import { reassignOpenTasks } from './reassignOpenTasks';
import { sendReminders } from './reminders';
import { pageOpenTasks } from './taskRepository';
import { makeRoundIfDue, requestRound } from './taskRound';

export const tasksFeature: ServerFeature = {
  routes: [
    route(listTasks, ({ db, caller }, { cursor }) => pageOpenTasks(db, caller, cursor)),
    queryRoute(getTask, findApproval, describeApproval),
    route(decideTask, decideApproval),
  ],
  async afterImport(ctx, { people }) {
    if (people.length > 0) await Promise.all([reassignOpenTasks(ctx, people), requestRound(ctx)]);
  },
  async scheduled(ctx) {
    await sendReminders(ctx);
    await makeRoundIfDue(ctx);
  },
};
