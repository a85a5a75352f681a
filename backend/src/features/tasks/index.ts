import { decideTask, getTask, listTasks } from '@hourwell/api/tasks';
import { route, type ServerFeature } from '../../server';
import { decideApproval, describeApproval } from './approvals';
import { askAgainAtNextRun, askForTimeReports } from './askForTimeReports';
import { reassignOpenTasks } from './reassignOpenTasks';
import { sendReminders } from './reminders';
import { pageOpenTasks } from './taskRepository';

export const tasksFeature: ServerFeature = {
  routes: [
    route(listTasks, ({ db, caller }, { cursor }) => pageOpenTasks(db, caller, cursor)),
    route(getTask, describeApproval),
    route(decideTask, decideApproval),
  ],
  async afterImport(ctx, { people }) {
    if (people.length > 0) await Promise.all([reassignOpenTasks(ctx, people), askAgainAtNextRun(ctx)]);
  },
  async scheduled(ctx) {
    await sendReminders(ctx);
    await askForTimeReports(ctx);
  },
};
