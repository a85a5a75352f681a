import { decideTask, getTask, listTasks } from '@hourwell/api/tasks';
import { taskId } from '@hourwell/domain/tasks';
import type { TestOrganisation } from '../../testing/TestOrganisation';
import { annasApplication } from './absence';
import { type AccessCase, accessCase } from './AccessCase';

export async function mariasTask(org: TestOrganisation) {
  const id = taskId({ kind: 'approve_absence', refId: (await annasApplication(org)).id });
  return (await org.as('maria').call(getTask, { id })).task;
}

export const tasksAccess: AccessCase[] = [
  accessCase(listTasks, {
    as: 'maria',
    others: 'own-data',
    prepare: (org) => mariasTask(org).then(() => ({})),
  }),
  accessCase(getTask, {
    as: 'maria',
    others: 'refused',
    prepare: (org) => mariasTask(org).then(({ id }) => ({ id })),
  }),
  accessCase(decideTask, {
    as: 'maria',
    others: 'refused',
    prepare: (org) =>
      mariasTask(org).then(({ id, revision }) => ({
        id,
        revision,
        outcome: 'approved' as const,
        comment: 'Enjoy',
      })),
  }),
];
